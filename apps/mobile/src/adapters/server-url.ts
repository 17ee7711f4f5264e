import { Platform } from 'react-native';

/** A browser talks to the server that it came from. A phone asks, unless its build names one. */
export const defaultServerUrl: string | null =
  process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === 'web' ? location.origin : null);
