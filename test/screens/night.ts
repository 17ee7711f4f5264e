import { HOUR } from '@ronde/rules';
import { act } from '@testing-library/react-native';
import { v7 as newId } from 'uuid';
import { aRoom, aSession } from './records';
import { pass, renderApp } from './render-app';

/** A cleaner's app, with tonight's route through two floors. Room 203 is not in service. */
export async function renderNight(path, { onShift = true, handlers, session = aSession() } = {}) {
  const rooms = {
    101: aRoom('101', { name: 'Kitchen', instructions: 'Empty the dishwasher.' }),
    102: aRoom('102'),
    201: aRoom('201', { floor: '2' }),
    203: aRoom('203', { floor: '2', rolloutStatus: 'paused' }),
  };
  const assignment = {
    id: newId(),
    routeId: newId(),
    routeName: 'East wing',
    date: '2026-02-02',
    userId: session.user.id,
    formerHolders: [],
    coveringFor: null,
    plannedStartAt: Date.now(),
    plannedEndAt: Date.now() + 8 * HOUR,
    closesAt: Date.now() + 8 * HOUR,
    lateAfterMinutes: 0,
    stops: Object.values(rooms).map(({ id, buildingId, rolloutStatus }) => ({
      roomId: id,
      buildingId,
      expectedMinutes: 10,
      plan: rolloutStatus === 'active' ? 'planned' : 'not_in_service',
    })),
  };
  const snapshot = { rooms: Object.values(rooms), work: { assignments: [assignment] } };
  const app = await renderApp(path, { session, snapshot, handlers });
  if (onShift) await act(() => app.account.night.startShift());
  await pass();
  return {
    ...app,
    rooms,
    /** Takes a room number, any other UID, or null for a failed read. */
    async tap(tag) {
      act(() => app.nfc.tap(rooms[tag]?.sticker.tagUid ?? tag));
      await pass();
    },
    uploaded: (call) => app.api.callsTo(call).flatMap(({ body }) => body.items),
  };
}
