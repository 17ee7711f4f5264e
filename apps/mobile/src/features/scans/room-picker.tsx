import type { NightState, PlacedRoom, PlaceIndex } from '@ronde/client';
import { roomInHand, unique } from '@ronde/rules';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useAccount } from '../../runtime';
import { PickerSheet } from '../../ui';
import { usePlaces } from '../shifts/queries';

export type PickReason = 'noNfc' | 'stickerMissing' | 'cantClean' | 'problem';

interface Props {
  reason: PickReason;
  onPick: (roomId: string) => unknown;
  onClose: () => void;
}

/** The likeliest rooms come first, so that a normal night needs no typing. */
function byLikelihood(
  places: PlaceIndex,
  { activeShift, nextStop, routes }: NightState,
): PlacedRoom[] {
  const stops = routes.flatMap((route) => route.stops);
  const pending = stops.filter(({ state }) => state === 'pending');
  const expected = [
    roomInHand(activeShift),
    ...[nextStop, ...pending].map((stop) => stop?.roomId),
  ].flatMap((roomId) => places.room(roomId ?? '') ?? []);
  const last = places.room(activeShift?.lastScan?.roomId ?? '');
  const sameFloor = places.rooms.filter(
    ({ buildingId, floor }) => buildingId === last?.buildingId && floor === last.floor,
  );
  return unique([...expected, ...sameFloor, ...places.rooms]).filter(({ archived }) => !archived);
}

/** Picks from the rooms that the phone holds, so it works with no signal. */
export function RoomPicker({ reason, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { night } = useAccount();

  const options = useMemo(() => {
    const floors = new Map(
      unique(places.rooms.map(({ floor }) => floor)).map((floor) => [floor, format.floor(floor)]),
    );
    return byLikelihood(places, night.state.getState()).map(
      ({ id, roomNumber, name, buildingName, floor }) => ({
        value: id,
        plate: roomNumber,
        label: name ?? buildingName,
        detail: name === null ? floors.get(floor) : `${buildingName} · ${floors.get(floor)}`,
      }),
    );
  }, [places, night, format]);

  return (
    <PickerSheet
      title={t('scans.whichRoom')}
      subtitle={t(`scans.pickHint.${reason}`)}
      options={options}
      emptyText={options.length === 0 ? t('scans.noRooms') : undefined}
      onPick={({ value }) => void onPick(value)}
      onClose={onClose}
    />
  );
}
