import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface DockProps {
  panel: ReactNode;
  /** At the app's left. Otherwise under it. */
  beside: boolean;
  size: number;
  children: ReactNode;
}

export function Dock({ panel, beside, size, children }: DockProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, flexDirection: beside ? 'row-reverse' : 'column' }}>
      <View style={{ flex: 1 }}>{children}</View>
      <View
        style={beside ? { width: size, marginTop: top } : { height: size, marginBottom: bottom }}
      >
        {panel}
      </View>
    </View>
  );
}
