import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

// Fast Refresh needs this in another file than the one that registers the root.
const routes = require.context('./app');

export function Router(): ReactNode {
  return <ExpoRoot context={routes} />;
}
