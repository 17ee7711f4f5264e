import type { HeldSticker } from '@ronde/client';
import { useNight, usePlaces } from '@ronde/mobile/src/features/shifts/queries';
import {
  Button,
  SearchField,
  Section,
  Segmented,
  Status,
  SwitchField,
  useSearch,
} from '@ronde/mobile/src/ui';
import { openingScan } from '@ronde/rules';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { standIns } from './stand-ins';

const STATUSES = [
  { value: 'ready', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'missing', label: 'Missing' },
] as const;

const UNKNOWN_TAG = '04:00:00:00:00:00:ff';
const MATCHES_SHOWN = 4;

/** Spelt as Web NFC spells it. */
function blankTag(): string {
  const bytes = [4, ...crypto.getRandomValues(new Uint8Array(6))];
  return bytes.map((byte) => byte.toString(16).padStart(2, '0')).join(':');
}

export function NfcSection(): ReactNode {
  const { reader, tap } = standIns.nfc;
  const { status, likeIphone, onTag } = useStore(reader);
  const places = usePlaces();
  const opening = useNight(({ activeShift }) => openingScan(activeShift?.scans ?? []));
  const nextId = useNight(({ nextStop }) => nextStop?.roomId);
  const [search, setSearch] = useState('');

  const here = places.sticker(opening?.stickerId ?? '');
  const next = places.stickers.find(({ roomId }) => roomId === nextId);
  const numberOf = (roomId: string): string => places.room(roomId)?.roomNumber ?? '';
  const nameOf = useCallback(
    ({ roomId, label }: HeldSticker) => {
      const room = places.room(roomId);
      return [room?.roomNumber, room?.buildingName, label].filter(Boolean).join(', ');
    },
    [places],
  );
  const found = useSearch(places.stickers, search, nameOf);
  const matches = search || !next ? found.slice(0, MATCHES_SHOWN) : [];

  const tag = (label: string, uid: string | null): ReactNode => (
    <Button key={`${label} ${uid}`} label={label} disabled={!onTag} onPress={() => tap(uid)} />
  );

  return (
    <Section title="NFC" gap="sm">
      {!onTag && <Status label="Tags can be tapped while a screen is reading, such as Scan." />}
      {next && tag(`Tap next on route: ${numberOf(next.roomId)}`, next.tagUid)}
      {here && tag(`Tap ${numberOf(here.roomId)} again`, here.tagUid)}
      <SearchField label="Find a known tag by room" value={search} onChange={setSearch} />
      {matches.map((sticker) => tag(`Tap ${nameOf(sticker)}`, sticker.tagUid))}
      <Button label="Tap a blank tag" disabled={!onTag} onPress={() => tap(blankTag())} />
      {tag('Unknown tag', UNKNOWN_TAG)}
      {tag('Failed read', null)}
      <Segmented
        label="NFC"
        options={STATUSES}
        value={status}
        onChange={(chosen) => reader.setState({ status: chosen })}
      />
      <SwitchField
        label="One tag at a time, like an iPhone"
        value={likeIphone}
        onChange={(on) => reader.setState({ likeIphone: on })}
      />
    </Section>
  );
}
