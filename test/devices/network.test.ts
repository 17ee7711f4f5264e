import { network } from '@ronde/mobile/src/adapters/network';
import { addNetworkStateListener } from 'expo-network';
import { expect, it, vi } from 'vitest';

vi.mock('expo-network', () => ({ addNetworkStateListener: vi.fn() }));

it('tells of each change of network once, however often Android repeats it', () => {
  const told = [];
  network.subscribe((connected) => told.push(connected));
  const [report] = addNetworkStateListener.mock.lastCall;

  const loginPage = { type: 'WIFI', isConnected: true, isInternetReachable: false };
  const wifi = { ...loginPage, isInternetReachable: true };
  const none = { type: 'NONE', isConnected: false, isInternetReachable: false };
  for (const state of [loginPage, wifi, wifi, wifi, none, none, wifi]) report(state);
  expect(told).toEqual([true, true, false, true]);
});
