import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Stack } from './layout';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScreenSlots } from './screen-slots';
import { useIsDesk, useIsShort, useTheme } from './theme';
import { space } from './tokens';
import { useSystemBack } from './use-system-back';

interface Props extends ScreenHeaderProps {
  /** The body fills the screen and does its own scrolling, as a long list does. */
  fill?: boolean;
  /** Keeps forms and prose to a readable width at a desk. */
  narrow?: boolean;
  /** Stays at the bottom, above the main action. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ fill, narrow, footer, children, ...header }: Props): ReactNode {
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const isShort = useIsShort();
  const insets = useSafeAreaInsets();
  const { banner, aboveTabs, back } = useContext(ScreenSlots);
  useSystemBack(typeof header.back === 'function' ? header.back : undefined);
  const bottomAction = isDesk ? undefined : header.mainAction;
  const body = [isDesk ? styles.deskBody : styles.phoneBody, narrow && isDesk && styles.narrow];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.grow, { backgroundColor: colors.ground }]}
    >
      <View role="main" style={[styles.grow, safeArea]}>
        <View style={{ borderBottomWidth: 1, borderColor: colors.rule }}>
          <ScreenHeader {...header} back={header.back ?? back} />
        </View>
        {banner}
        {fill ? (
          <Stack grow gap="lg" style={body}>
            {children}
          </Stack>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[body, styles.scrolling, isShort && styles.tight]}
          >
            {children}
          </ScrollView>
        )}
        {(footer || bottomAction) && (
          <View style={{ borderTopWidth: 1, borderColor: colors.rule }}>
            <Stack gap="sm" style={[body, styles.footer]}>
              {footer}
              {bottomAction && <Button variant="primary" large {...bottomAction} />}
            </Stack>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  phoneBody: { paddingHorizontal: space.lg, paddingTop: space.lg },
  deskBody: { paddingHorizontal: space.xxl, paddingTop: space.xl },
  narrow: { maxWidth: 760 },
  scrolling: { flexGrow: 1, gap: space.xl, paddingBottom: space.xl },
  tight: { gap: space.lg, paddingTop: space.md, paddingBottom: space.md },
  footer: { paddingTop: space.md, paddingBottom: space.md },
});
