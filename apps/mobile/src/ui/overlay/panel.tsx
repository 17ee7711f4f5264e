import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenSlots } from '../screen-slots';
import { useIsDesk, useIsWide, useTheme } from '../theme';
import { deskBarHeight, radius, space, topBarHeight } from '../tokens';
import { Backdrop } from './backdrop';
import { ModalLayer } from './modal-layer';

interface Props {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  /** Another panel lies over it. */
  covered?: boolean;
  /** Drawn over the panel and its backdrop. */
  above?: ReactNode;
  children: ReactNode;
}

/** A surface over the page: at the bottom on a phone, in the middle at a desk. */
export function Panel({ label, onClose, style, covered, above, children }: Props): ReactNode {
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  const { topBar } = useContext(ScreenSlots);
  const bar = {
    top: insets.top,
    right: insets.right + (isDesk ? space.xxl : space.lg),
    height: isDesk ? deskBarHeight : topBarHeight,
  };
  // A wide screen has room for the bar beside the panel.
  const belowBar = !useIsWide() && { paddingTop: bar.top + bar.height + (isDesk ? 0 : space.sm) };
  const surface = {
    backgroundColor: colors.ground,
    borderColor: colors.rule,
    ...(!isDesk && {
      paddingBottom: insets.bottom,
      paddingLeft: insets.left,
      paddingRight: insets.right,
    }),
  };
  return (
    <ModalLayer label={label} covered={covered} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <Backdrop onPress={onClose} />
        <View style={[styles.stage, isDesk && styles.middle, belowBar]}>
          <View style={[styles.panel, isDesk && styles.dialog, surface, style]}>{children}</View>
        </View>
      </KeyboardAvoidingView>
      <View style={[styles.topBar, bar]}>{topBar}</View>
      {above}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // What the shell keeps on every screen stays in its place, one tap away, over the backdrop.
  topBar: { position: 'absolute', justifyContent: 'center' },
  middle: { justifyContent: 'center', alignItems: 'center', padding: space.xl },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
  },
  dialog: { width: 540, borderWidth: 1, borderRadius: radius },
});
