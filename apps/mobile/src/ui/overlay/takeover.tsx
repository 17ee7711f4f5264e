import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../theme';
import type { ColorName } from '../tokens';

interface Props {
  label: string;
  fill?: ColorName;
  children: ReactNode;
}

/** Covers everything, open sheets included, for as long as it is mounted. Back does not close it. */
export function Takeover({ label, fill = 'ground', children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const page = (
    <View
      // It takes the focus itself, so that a key meant for the page below presses nothing here.
      tabIndex={-1}
      style={[
        StyleSheet.absoluteFill,
        { outlineStyle: 'solid', outlineWidth: 0 },
        { backgroundColor: colors[fill], paddingTop: top, paddingBottom: bottom },
      ]}
    >
      {children}
    </View>
  );
  // iOS refuses to present a modal beside one that is already open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{page}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => undefined}
    >
      {page}
    </Modal>
  );
}
