import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import type { ColorName } from '../tokens';
import { ModalLayer } from './modal-layer';

interface Props {
  label: string;
  fill?: ColorName;
  children: ReactNode;
}

/** Covers everything, open sheets included, for as long as it is mounted. Back does not close it. */
export function Takeover({ label, fill = 'ground', children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <ModalLayer label={label}>
      <View
        // It takes the focus itself, so that a key meant for the page below presses nothing here.
        tabIndex={-1}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors[fill], outlineStyle: 'solid', outlineWidth: 0 },
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        {children}
      </View>
    </ModalLayer>
  );
}
