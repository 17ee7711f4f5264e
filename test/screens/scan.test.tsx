import { expect, test } from '@jest/globals';
import { MINUTE } from '@ronde/rules';
import { act, screen } from '@testing-library/react-native';
import { renderNight } from './night';
import { pass, press } from './render-app';

test('a room is entered and left with no tap on the screen, and each outcome has its vibration', async () => {
  const { tap, uploaded, haptics } = await renderNight('/scan');
  await tap(101);
  expect(screen.getByText('Arrived 22:00')).toBeVisible();
  expect(screen.getByText('Empty the dishwasher.')).toBeVisible();
  await tap(101);
  expect(screen.getByText('Already scanned a moment ago')).toBeVisible();
  await pass(MINUTE);
  await tap(101);
  expect(screen.getByRole('radio', { name: 'Task done' })).toBeChecked();

  await tap('04FFFFFFFFFFFF');
  expect(screen.getByText('Sticker not registered.')).toBeVisible();
  expect(screen.queryByText('Done 22:01')).toBeNull();
  expect(uploaded('uploadScans')).toMatchObject([{ kind: 'arrive' }, { kind: 'done' }]);
  expect(haptics.given).toEqual(['saved', 'duplicate', 'saved', 'failed']);
});

test('the other choice is added once, and a room out of service says so', async () => {
  const { tap, uploaded } = await renderNight('/scan');
  await tap(203);
  expect(screen.getByText(/not in service/)).toBeVisible();
  for (const choice of ['Arrive', 'Task done', 'Arrive', 'Task done']) await press(choice, 'radio');
  const [read, ...followUps] = uploaded('uploadScans');
  expect(followUps).toMatchObject([{ kind: 'done', followUpOf: read.id }]);
});

test('an iPhone reads one tag, then waits for a press', async () => {
  const { tap, nfc, uploaded } = await renderNight('/scan');
  act(() => nfc.reader.setState({ likeIphone: true }));
  await tap(101);
  await tap(102);
  expect(uploaded('uploadScans')).toHaveLength(1);
  await press('Scan a sticker');
  await tap(102);
  expect(uploaded('uploadScans')).toHaveLength(2);
});

test('with NFC off, a room is picked by hand, and reading resumes once it is on', async () => {
  const { tap, nfc, rooms, uploaded } = await renderNight('/scan');
  act(() => nfc.reader.setState({ status: 'off' }));
  await press('Pick a room');
  await press(/102/, 'radio');
  expect(screen.getByText('Manual scan')).toBeVisible();
  await press(/^NFC is off/);
  await tap(201);
  expect(uploaded('uploadScans')).toMatchObject([
    { roomId: rooms[102].id, stickerId: null },
    { stickerId: rooms[201].sticker.id },
  ]);
});

test('two taps say that the next room can’t be cleaned, and the route moves on', async () => {
  const { rooms, uploaded } = await renderNight('/scan');
  await press("Can't clean");
  await press('Occupied');
  expect(uploaded('uploadSkips')).toMatchObject([{ roomId: rooms[101].id, reason: 'occupied' }]);
  expect(screen.getByText('102')).toBeVisible();
  expect(screen.getByText('0 / 3')).toBeVisible();
});

test('a scanned room that can’t be cleaned stops counting, until it is cleaned after all', async () => {
  const { tap } = await renderNight('/scan');
  await tap(101);
  await press("Can't clean");
  await press('Occupied');
  expect(screen.getByText('Not cleaned: occupied')).toBeVisible();
  expect(screen.getByText('0 / 3')).toBeVisible();
  await pass(1000);
  await press('Cleaned after all');
  expect(screen.queryByText('Not cleaned: occupied')).toBeNull();
  expect(screen.getByText('1 / 3')).toBeVisible();
});

test('after one locked door, Can’t clean is about the next room', async () => {
  const { tap, rooms, uploaded } = await renderNight('/scan');
  await tap(101);
  for (const reason of ['Locked', 'Occupied', 'Other']) {
    await press("Can't clean");
    await press(reason);
  }
  expect(uploaded('uploadSkips')).toMatchObject(
    [101, 102, 201].map((n) => ({ roomId: rooms[n].id })),
  );
  expect(screen.getByText('Worth another try')).toBeVisible();
});

test('a problem can be reported in a room that was not scanned', async () => {
  const { rooms, account, network } = await renderNight('/scan');
  act(() => network.setConnected(false));
  await press('Report a problem');
  await press(/^102/, 'radio');
  await press('Leak', 'radio');
  await press('Send report');
  expect(account.outbox.state.getState().pending).toMatchObject([
    { item: { roomId: rooms[102].id, problem: 'leak' } },
  ]);
});

test('a scan that could not be saved is never shown as saved', async () => {
  const { tap, storage, haptics, uploaded } = await renderNight('/scan');
  storage.capacity = 0;
  await tap(101);
  expect(screen.getByText('This scan was not saved')).toBeVisible();
  expect(haptics.given).toEqual(['failed']);
  expect(uploaded('uploadScans')).toEqual([]);
});

test('a refused scan is announced, with its reason one tap away', async () => {
  const uploadScans = ({ body }) => ({
    results: body.items.map(({ id }) => ({ id, outcome: 'refused', reason: 'outside_shift' })),
  });
  const { tap } = await renderNight('/scan', { handlers: { uploadScans } });
  await tap(101);
  expect(screen.getByText('1 action was refused')).toBeVisible();
  await press('See why');
  expect(screen.getByText('This is timed outside its shift.')).toBeVisible();
  await press('Clear');
  expect(screen.getByText('Everything has been sent')).toBeVisible();
});
