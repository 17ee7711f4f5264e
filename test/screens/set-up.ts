import { jest } from '@jest/globals';

// FlashList draws only what it has measured, and nothing has a size here.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native sets this as it starts, and echarts tells from it that there is no DOM.
globalThis.self ??= globalThis;
