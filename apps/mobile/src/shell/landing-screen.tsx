import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSetup } from '../features/organisation/queries';
import { useMe } from '../runtime';
import { Loading } from '../ui';

/** Sends each role to its own first screen. */
export function LandingScreen(): ReactNode {
  const { role } = useMe().user;
  if (role === 'admin') return <AdminLanding />;
  return <Redirect href={role === 'employee' ? '/home' : '/dashboard'} />;
}

/** A dashboard has nothing to show until there are rooms, and people to clean them. */
function AdminLanding(): ReactNode {
  const { data: done, isPending, failureCount } = useSetup();
  if (isPending && failureCount === 0) return <Loading />;
  return <Redirect href={done && !(done.rooms && done.employees) ? '/setup' : '/dashboard'} />;
}
