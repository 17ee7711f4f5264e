import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NoRoute } from '../../widgets/no-route';
import { RouteProgress } from '../../widgets/route-progress';
import { useNight } from './queries';

export function RouteSummary(): ReactNode {
  const hasRoute = useNight(({ routes }) => routes.length > 0);
  return hasRoute ? (
    <RouteProgress onPress={() => router.navigate('/route')} />
  ) : (
    <NoRoute compact />
  );
}
