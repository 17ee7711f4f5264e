import type { ScanItem, ShiftEventItem } from '@ronde/contract';
import {
  correctTime,
  isDuplicateRead,
  kindOfRead,
  MINUTE,
  normaliseTagUid,
  SECOND,
  type OwnShift,
  type ScanFact,
  type SkipReason,
} from '@ronde/rules';
import type { AccountCore, Stamp } from '../account/core';
import { ActionError } from '../action-error';
import type { Readable } from '../support/store';
import type { Reading } from '../time';
import { watchNight, type NightState } from './night-state';
import { toScanFact } from './work';

/** How long someone at a door is kept waiting for the server's latest word. */
const PATIENCE = 3 * SECOND;

/** How far apart two clocks can be while neither is wrong enough to be corrected. */
const UNCORRECTED_GAP = 4 * MINUTE;

export type BreakLength = NonNullable<ShiftEventItem['minutes']>;

export interface ReadResult {
  outcome: 'saved' | 'duplicate';
  /** For a duplicate, the read that it repeats. */
  scan: ScanFact;
}

/** Each action is in the outbox when it returns. One that is not throws an ActionError. */
export interface Night {
  state: Readable<NightState>;
  /** Continues the shift that is running on another phone, if the server knows of one. */
  startShift: () => Promise<void>;
  /** Also answers an auto-close, and works after the session has run out. */
  endShift: () => void;
  startBreak: (minutes: BreakLength) => void;
  endBreak: () => void;
  /** Takes a tag's UID in any spelling, or null for a tag that could not be read. */
  read: (tagUid: string | null) => Promise<ReadResult>;
  /** A manual scan. */
  pick: (roomId: string) => ScanFact;
  /** The other choice on a read's card. It is added once, however often it is pressed. */
  followUp: (readId: string) => ScanFact;
  /** "Can't clean". */
  skip: (roomId: string, reason: SkipReason) => void;
}

type ScanContent = Pick<ScanItem, 'roomId' | 'stickerId' | 'kind' | 'followUpOf'>;

export function createNight(core: AccountCore): Night {
  const { outbox, time } = core;
  const { state, current } = watchNight(core);

  function requireSession(): void {
    if (core.state.getState().expired) throw new ActionError('session_expired');
  }

  function requireShift(): OwnShift {
    const { activeShift } = current();
    if (!activeShift) throw new ActionError('no_shift');
    return activeShift;
  }

  function shiftForScanning(): OwnShift {
    requireSession();
    return requireShift();
  }

  function askServer(): Promise<unknown> {
    return new Promise((resolve) => {
      const cancel = core.scope.after(PATIENCE, () => resolve(false));
      void core.refresh().then(resolve).finally(cancel);
    });
  }

  /** A clock that is slightly behind must not put a scan before its shift, where it is refused. */
  function stampIn(shift: OwnShift | undefined, reading = time.read()): Stamp {
    const { at } = correctTime(reading.phoneTime, reading.clockOffsetMs);
    const behind = (shift?.lastFactAt ?? at) - at;
    const nudge = behind > 0 && behind <= UNCORRECTED_GAP ? behind + 1 : 0;
    return core.stamp({ ...reading, phoneTime: reading.phoneTime + nudge });
  }

  function addEvent(shift: OwnShift, kind: ShiftEventItem['kind'], minutes?: BreakLength): void {
    outbox.add('uploadShiftEvents', { ...stampIn(shift), shiftId: shift.id, kind, minutes });
  }

  function addScan(shift: OwnShift, content: ScanContent, reading?: Reading): ScanFact {
    const { at, ...stamp } = stampIn(shift, reading);
    const item = { ...stamp, ...content, shiftId: shift.id, scannedAt: at };
    outbox.add('uploadScans', item);
    return toScanFact(item, core.state.getState().places);
  }

  return {
    state,
    async startShift() {
      const reading = time.read();
      if (core.state.getState().online) await askServer();
      requireSession();
      const { activeShift, shifts } = current();
      if (activeShift) return;
      const stamp = stampIn(shifts.at(-1), reading);
      outbox.add('uploadShiftEvents', { ...stamp, shiftId: core.newId(), kind: 'start' });
    },
    endShift: () => addEvent(current().autoClosed ?? requireShift(), 'end'),
    startBreak: (minutes) => addEvent(requireShift(), 'break_start', minutes),
    endBreak: () => addEvent(requireShift(), 'break_end'),

    async read(text) {
      const reading = time.read();
      shiftForScanning();
      const tagUid = normaliseTagUid(text ?? '');
      if (!tagUid) throw new ActionError('unreadable');
      const { places, online } = core.state.getState();
      // It may have been registered a minute ago.
      if (online && !places.stickerByTag(tagUid)) await askServer();
      const sticker = core.state.getState().places.stickerByTag(tagUid);
      if (!sticker) throw new ActionError('unknown_tag');

      const shift = shiftForScanning();
      const read = { roomId: sticker.roomId, stickerId: sticker.id };
      const timed = { ...read, ...correctTime(reading.phoneTime, reading.clockOffsetMs) };
      const repeated = current()
        .shifts.flatMap(({ scans }) => scans)
        .find((scan) => isDuplicateRead(timed, [scan]));
      if (repeated) return { outcome: 'duplicate', scan: repeated };
      const kind = kindOfRead(read, shift.scans);
      return { outcome: 'saved', scan: addScan(shift, { ...read, kind }, reading) };
    },
    pick(roomId) {
      const shift = shiftForScanning();
      const read = { roomId, stickerId: null };
      return addScan(shift, { ...read, kind: kindOfRead(read, shift.scans) });
    },
    followUp(readId) {
      const shift = shiftForScanning();
      const read = shift.scans.find(({ id }) => id === readId);
      if (!read) throw new ActionError('no_shift');
      const { roomId, stickerId } = read;
      const kind = read.kind === 'arrive' ? 'done' : 'arrive';
      return (
        shift.scans.find(({ followUpOf }) => followUpOf === readId) ??
        addScan(shift, { roomId, stickerId, kind, followUpOf: readId })
      );
    },
    skip(roomId, reason) {
      const shift = shiftForScanning();
      outbox.add('uploadSkips', { ...stampIn(shift), shiftId: shift.id, roomId, reason });
    },
  };
}
