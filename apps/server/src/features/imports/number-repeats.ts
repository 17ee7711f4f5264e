import { matchKey } from '@ronde/rules';

/** "Name", "Name (2)", "Name (3)": lets a file or a person point at one of several namesakes. */
export function numberRepeats(names: string[]): string[] {
  const taken = new Set(names.map(matchKey));
  const latest = new Map<string, number>();
  return names.map((name) => {
    const key = matchKey(name);
    let number = (latest.get(key) ?? 0) + 1;
    while (number > 1 && taken.has(`${key} (${number})`)) number++;
    latest.set(key, number);
    return number === 1 ? name : `${name} (${number})`;
  });
}
