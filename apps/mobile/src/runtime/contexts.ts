import type { Account, Client } from '@ronde/client';
import { createContext, use, type Context } from 'react';
import type { Services } from '../ports/services';

export const ServicesContext = createContext<Services | null>(null);
export const ClientContext = createContext<Client | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useProvided<T>(context: Context<T | null>, provider: string): T {
  const value = use(context);
  if (!value) throw new Error(`This component needs ${provider} around it.`);
  return value;
}

export function useServices(): Services {
  return useProvided(ServicesContext, 'RuntimeProvider');
}

export function useClient(): Client {
  return useProvided(ClientContext, 'RuntimeProvider');
}

/** The signed-in person's account, for the screens behind sign-in. */
export function useAccount(): Account {
  return useProvided(AccountContext, 'AccountProvider');
}
