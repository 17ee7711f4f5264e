import { useClient } from '@ronde/mobile/src/runtime';
import { ListRow, Section, SwitchField } from '@ronde/mobile/src/ui';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { standIns } from './stand-ins';

export function NetworkSection(): ReactNode {
  const online = useStore(standIns.network.online);
  const serverUrl = useStore(useClient().state, (state) => state.serverUrl);
  return (
    <Section title="Network">
      <SwitchField
        label="Airplane mode"
        icon="wifi-off"
        value={!online}
        onChange={(cut) => standIns.network.online.setState(!cut)}
      />
      <ListRow
        title="Mail and SMS"
        icon="inbox"
        onPress={() => Linking.openURL(`${serverUrl}/dev/inbox`)}
      />
    </Section>
  );
}
