import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useAccount } from '../../runtime';

/** Tells the monitor of every touch and key press inside it, sheets included, and takes none. */
export function TouchWatch({ children }: { children: ReactNode }): ReactNode {
  const { touch } = useAccount().safety;
  const webProps: object = Platform.OS === 'web' ? { onKeyDownCapture: touch } : {};
  return (
    <View
      {...webProps}
      style={{ flex: 1 }}
      onStartShouldSetResponderCapture={() => {
        touch();
        return false;
      }}
    >
      {children}
    </View>
  );
}
