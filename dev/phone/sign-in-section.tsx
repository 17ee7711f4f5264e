import { useClient } from '@ronde/mobile/src/runtime';
import { ListRow, Section, useAttempt } from '@ronde/mobile/src/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from '../server/demo-people';

export function SignInSection(): ReactNode {
  const client = useClient();
  const attempt = useAttempt();
  return (
    <Section title="Demo accounts">
      {DEMO_SIGN_INS.map(({ description, name }) => (
        <ListRow
          key={description}
          title={description}
          subtitle={Object.values(name).join(' · ')}
          onPress={async () => {
            const body = { ...name, password: DEMO_PASSWORD };
            if (await attempt(client.signIn((api) => api.login({ body })))) router.replace('/');
          }}
        />
      ))}
    </Section>
  );
}
