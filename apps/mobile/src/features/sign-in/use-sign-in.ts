import type { Account, Api } from '@ronde/client';
import type { PasswordChoice, SignedIn } from '@ronde/contract';
import { useLocalSearchParams } from 'expo-router';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { Services } from '../../ports/services';
import { useClient, useLanguage, useServices } from '../../runtime';
import { toServerUrl } from './to-server-url';

const DEVICE_KEY = 'device-key';

function deviceKeyOf({ storage, newId }: Services): string | undefined {
  try {
    const key = storage.get(DEVICE_KEY) ?? newId();
    storage.set(DEVICE_KEY, key);
    return key;
  } catch {
    return undefined;
  }
}

/** The server that the link names, or else the one that this phone last used. */
export function useServerUrl(): string | null {
  const { server } = useLocalSearchParams();
  const lastUsed = useStore(useClient().state, (state) => state.serverUrl);
  const linked = Platform.OS !== 'web' && typeof server === 'string' ? toServerUrl(server) : null;
  return linked ?? lastUsed;
}

type Open = (api: Api, device: Omit<PasswordChoice, 'password'>) => Promise<SignedIn>;

/** Opens a session by any call that gives one. Another server is kept only if it does give one. */
export function useSignIn(serverUrl: string | null = null): (open: Open) => Promise<Account> {
  const client = useClient();
  const services = useServices();
  const [language] = useLanguage();
  return async (open) => {
    const before = client.state.getState().serverUrl;
    // English may be no more than the device's default, and must not undo an admin's choice.
    const device = {
      deviceKey: deviceKeyOf(services),
      language: language === 'en' ? undefined : language,
    };
    const isElsewhere = serverUrl !== null && serverUrl !== before;
    if (isElsewhere) client.setServerUrl(serverUrl);
    try {
      return await client.signIn((api) => open(api, device));
    } catch (error) {
      if (isElsewhere && before) client.setServerUrl(before);
      throw error;
    }
  };
}
