import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

// Kept out of start.tsx, where Fast Refresh would not reach it.
const routes = require.context('./app');

export function Router(): ReactNode {
  return <ExpoRoot context={routes} />;
}
