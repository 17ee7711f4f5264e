import { AccountProvider, useClient } from '@ronde/mobile/src/runtime';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MotionSection } from './motion-section';
import { NetworkSection } from './network-section';
import { NfcSection } from './nfc-section';
import { SignInSection } from './sign-in-section';
import { TimeSection } from './time-section';

export function Sections(): ReactNode {
  const account = useStore(useClient().state, (state) => state.account);
  return (
    <>
      <NetworkSection />
      {account && (
        <AccountProvider account={account}>
          <NfcSection />
          <MotionSection />
          <TimeSection />
        </AccountProvider>
      )}
      <SignInSection />
    </>
  );
}
