import { AccountProvider, useClient } from '@ronde/mobile/src/runtime';
import type { ComponentType, ReactNode } from 'react';
import { useStore } from 'zustand';
import { MotionSection } from './motion-section';
import { NetworkSection } from './network-section';
import { NfcSection } from './nfc-section';
import { SignInSection } from './sign-in-section';
import { TimeSection } from './time-section';

/** These may use the account's hooks. */
const SIGNED_IN_SECTIONS: ComponentType[] = [NfcSection, MotionSection, TimeSection];

export function Sections(): ReactNode {
  const account = useStore(useClient().state, (state) => state.account);
  return (
    <>
      <NetworkSection />
      {account && (
        <AccountProvider account={account}>
          {SIGNED_IN_SECTIONS.map((Section, place) => (
            <Section key={place} />
          ))}
        </AccountProvider>
      )}
      <SignInSection />
    </>
  );
}
