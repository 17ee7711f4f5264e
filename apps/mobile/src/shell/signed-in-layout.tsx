import { useQueryClient } from '@tanstack/react-query';
import { Redirect, Stack, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TouchWatch } from '../features/safety/touch-watch';
import { AccountProvider, useClient } from '../runtime';
import { QuestionOutlet, ScreenSlots, useIsDesk } from '../ui';
import { ScreenCrash } from './crash';
import { guarded } from './guard';
import { Sidebar } from './sidebar';
import { Banners, Overlays, TopBar } from './slots';

const deskSlots = { topBar: <TopBar />, banner: <Banners /> };
const phoneSlots = { ...deskSlots, back: '/more' };

export function SignedInLayout(): ReactNode {
  const account = useStore(useClient().state, (state) => state.account);
  // After a sign-out, the phone's next user should not land where the last one left off.
  const [cameByLink] = useState(account === null);
  if (!account) return <ToSignIn andBack={cameByLink} />;
  return (
    <AccountProvider account={account}>
      <TouchWatch>
        <Frame />
      </TouchWatch>
    </AccountProvider>
  );
}

function ToSignIn({ andBack }: { andBack: boolean }): ReactNode {
  const next = useUnstableGlobalHref();
  return (
    <Redirect href={{ pathname: '/sign-in', params: andBack && next !== '/' ? { next } : {} }} />
  );
}

/** Screens stay mounted behind tabs and in the stack, so coming back to one would not reread it. */
function useFreshOnArrival(): void {
  const cache = useQueryClient();
  const pathname = usePathname();
  useEffect(() => {
    void cache.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [cache, pathname]);
}

function Frame(): ReactNode {
  useFreshOnArrival();
  const isDesk = useIsDesk();
  return (
    <ScreenSlots value={isDesk ? deskSlots : phoneSlots}>
      <View style={styles.frame}>
        {isDesk && <Sidebar />}
        <View style={styles.screens}>
          <Stack
            screenOptions={{ headerShown: false, animation: isDesk ? 'none' : 'default' }}
            screenLayout={guarded}
            unstable_screenErrorBoundary={ScreenCrash}
          >
            <Stack.Screen name="index" />
            <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
          </Stack>
        </View>
      </View>
      <QuestionOutlet />
      <Overlays />
    </ScreenSlots>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
