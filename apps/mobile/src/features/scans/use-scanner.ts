import type { NightState, ReadResult } from '@ronde/client';
import type { ScanFact } from '@ronde/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useServices, useTagReader, type TagReader } from '../../runtime';
import { useNight } from '../shifts/queries';

type Attempt = ReadResult | { outcome: 'failed'; error: unknown };

interface Scanner {
  reader: TagReader;
  /** The latest try on this screen, or else the read of the room that the person is in. */
  attempt: Attempt | null;
  /** A manual scan. Says whether it was saved. */
  pick: (roomId: string) => Promise<boolean>;
}

function readOfOpenRoom({ activeShift: shift }: NightState): ScanFact | undefined {
  const inRoom = shift?.lastScan?.kind === 'arrive';
  return inRoom ? shift.scans.findLast(({ followUpOf }) => !followUpOf) : undefined;
}

export function useScanner(): Scanner {
  const { t } = useTranslation();
  const { night } = useAccount();
  const { haptics, nfc } = useServices();
  const shiftId = useNight(({ activeShift }) => activeShift?.id);
  const [latest, setLatest] = useState<{ attempt: Attempt; shiftId?: string }>();
  const tries = useRef(0);

  async function tell(scan: () => ReadResult | Promise<ReadResult>): Promise<boolean> {
    const turn = ++tries.current;
    let attempt: Attempt;
    try {
      attempt = await scan();
    } catch (error) {
      attempt = { outcome: 'failed', error };
    }
    haptics.buzz(attempt.outcome);
    // An unknown tag waits on the server, and must not take the screen from a later read.
    if (turn === tries.current) setLatest({ attempt, shiftId });
    return attempt.outcome === 'saved';
  }

  const reader = useTagReader({
    // Off shift, an iPhone's sheet would only cover "Start shift first."
    enabled: shiftId !== undefined || nfc.staysArmed,
    prompt: t('scans.prompt'),
    onTag: (tagUid) => tell(() => night.read(tagUid)),
  });

  const tried = latest?.shiftId === shiftId ? latest?.attempt : undefined;
  // Followed only until the first try, or each read would draw the screen twice.
  const lastRead = useNight((state) => (tried ? undefined : readOfOpenRoom(state)));
  const standing: Attempt | null = lastRead ? { outcome: 'saved', scan: lastRead } : null;
  return {
    reader,
    attempt: tried ?? standing,
    pick: (roomId) => tell(() => ({ outcome: 'saved', scan: night.pick(roomId) })),
  };
}
