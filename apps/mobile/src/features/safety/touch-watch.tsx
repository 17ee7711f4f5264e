import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useAccount } from '../../runtime';

/** Tells the monitor of every touch and key press inside it, sheets included, and takes none. */
export function TouchWatch({ children }: { children: ReactNode }): ReactNode {
  const { touch } = useAccount().safety;
  function notice(): false {
    touch();
    return false;
  }
  const handlers = Platform.select<object>({
    web: { onPointerDown: notice, onKeyDownCapture: notice },
    default: { onStartShouldSetResponderCapture: notice },
  });
  return (
    <View {...handlers} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
