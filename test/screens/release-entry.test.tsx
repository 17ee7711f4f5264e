// The other screen tests hand in stand-ins. This one starts the release's own entry file, with its
// real adapters. Jest has no native code, so the libraries that can't load without it are replaced.
import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

jest.mock('expo-audio', () => ({}));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));

// Only Metro has `require.context`.
jest.mock('@ronde/mobile/src/router', () => {
  const { ExpoRoot } = jest.requireActual('expo-router');
  const { getMockContext } = jest.requireActual('expo-router/testing-library');
  const routes = getMockContext(`${__dirname}/../../apps/mobile/src/app`);
  return { Router: () => <ExpoRoot context={routes} location="/" /> };
});

test('a fresh install starts on the real adapters, and asks for its server', async () => {
  jest.useFakeTimers();
  // Expo's libraries take Jest for Expo Go, and warn of its limits.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const done = () => Promise.resolve();
  NativeModules.RNBackgroundActions = { stop: done, addListener: done, removeListeners: done };
  globalThis.WebSocket ??= class {};
  const register = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => 'main');
  jest.requireActual('@ronde/mobile/index');

  const App = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<App />);
  expect(await screen.findByLabelText('Server address', {}, { timeout: 15_000 })).toBeOnTheScreen();
});
