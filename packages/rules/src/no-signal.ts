const MARGIN_MINUTES = 10;
const LONGEST_PRUDENT_MINUTES = 60;

/** How long a phone may stay silent for this much work where there is no signal. */
export function excusedSilence(noSignalMinutes: number): number {
  return noSignalMinutes > 0 ? noSignalMinutes + MARGIN_MINUTES : 0;
}

interface Stretch {
  /** Indexes of stops; both are included. */
  first: number;
  last: number;
  minutes: number;
}

/** The runs of "no signal" stops that would excuse more than an hour of silence. */
export function longSilences(
  stops: readonly { noSignal: boolean; expectedMinutes: number }[],
): Stretch[] {
  const runs: Stretch[] = [];
  for (const [index, { noSignal, expectedMinutes }] of stops.entries()) {
    if (!noSignal) continue;
    const run = runs.at(-1);
    if (run?.last === index - 1) {
      run.last = index;
      run.minutes += expectedMinutes;
    } else {
      runs.push({ first: index, last: index, minutes: expectedMinutes });
    }
  }
  return runs
    .map((run) => ({ ...run, minutes: excusedSilence(run.minutes) }))
    .filter(({ minutes }) => minutes > LONGEST_PRUDENT_MINUTES);
}
