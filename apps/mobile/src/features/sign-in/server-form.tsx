import { ApiError, createApi } from '@ronde/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useClient, useServices } from '../../runtime';
import { SubmitButton, TextField, useZodForm } from '../../ui';
import { Entrance } from './entrance';
import { toServerUrl } from './to-server-url';

const schema = z.object({ address: z.string().trim().min(1) });

/** One build of the app serves any installation, so a phone has to be told which is its own. */
export function ServerForm({ onDone }: { onDone?: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { fetch } = useServices();
  const current = client.state.getState().serverUrl;
  const form = useZodForm({
    schema,
    defaults: { address: current ?? '' },
    describeError: () => t('signIn.noServerThere'),
    async submit({ address }) {
      const serverUrl = toServerUrl(address);
      if (!serverUrl) throw new Error('This is not an address.');
      if (serverUrl !== current) {
        await createApi({ serverUrl, fetch })
          .getHealth()
          .catch((error: unknown) => {
            // A server that says it is unwell is still the right server.
            if (!(error instanceof ApiError)) throw error;
          });
        client.setServerUrl(serverUrl);
      }
      onDone?.();
    },
  });
  return (
    <Entrance title={t('signIn.serverTitle')} intro={t('signIn.serverIntro')}>
      <TextField form={form} name="address" kind="url" label={t('signIn.serverAddress')} />
      <SubmitButton form={form} label={t('common.continue')} />
    </Entrance>
  );
}
