import type { Api } from '@ronde/client';
import type { Me } from '@ronde/contract';
import { hasRole, type Module, type Role } from '@ronde/rules';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './contexts';

export function useApi(): Api {
  return useAccount().api;
}

/** As the phone last heard, so it is there with no network too. */
export function useMe(): Pick<Me, 'user' | 'organisation'> {
  return useStore(
    useAccount().state,
    useShallow(({ user, organisation }) => ({ user, organisation })),
  );
}

export function useModule(module: Module): boolean {
  return useStore(useAccount().state, ({ organisation }) =>
    organisation.enabledModules.includes(module),
  );
}

export function useHasRole(role: Role): boolean {
  return useStore(useAccount().state, ({ user }) => hasRole(user.role, role));
}
