import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
} from 'react-native';
import { boxedTextScale, radius, space, target, Text, useTheme } from '../../ui';

const HOLD_MS = 1500;

const lettering = {
  align: 'center',
  selectable: false,
  maxFontSizeMultiplier: boxedTextScale,
} as const;

/** A browser counts no clicks for a press made by a key or a screen reader. */
function isPointerless(event: GestureResponderEvent): boolean {
  return Platform.OS === 'web' && 'detail' in event && event.detail === 0;
}

/** A pocket can't press it. A keyboard, a switch or a screen reader needs only a plain press. */
export function HoldButton({ label, onHeld }: { label: string; onHeld: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));
  const [wasTapped, setWasTapped] = useState(false);
  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  const fill = { toValue: 1, duration: HOLD_MS, easing: Easing.linear, useNativeDriver: false };

  return (
    <Pressable
      role="button"
      delayLongPress={HOLD_MS}
      onPressIn={() => Animated.timing(progress, fill).start()}
      onPressOut={() => progress.setValue(0)}
      onLongPress={() => onHeld()}
      onPress={(event) => (isPointerless(event) ? onHeld() : setWasTapped(true))}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onHeld()}
      onAccessibilityTap={onHeld}
      style={[styles.button, { borderColor: colors.ink, outlineColor: colors.accent }]}
    >
      <Animated.View style={[styles.bar, { width, backgroundColor: colors.accent }]} />
      <Text variant="heading" {...lettering}>
        {label}
      </Text>
      <Text color={wasTapped ? 'accent' : 'muted'} {...lettering}>
        {t(wasTapped ? 'safety.alert.keepHolding' : 'safety.alert.hold')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: target.large,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius,
  },
  bar: { position: 'absolute', left: 0, bottom: 0, height: space.sm },
});
