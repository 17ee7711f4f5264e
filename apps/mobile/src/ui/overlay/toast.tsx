import { SECOND } from '@ronde/rules';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { useIsDesk, useTheme } from '../theme';
import { radius, space, target } from '../tokens';
import { Touchable } from '../touchable';
import { useNotices, type ToastMessage } from './notices';

const ABOVE_THE_CONTROLS = 184;

export function Toast({
  toast,
  overSheet,
}: {
  toast: ToastMessage;
  overSheet: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  // A phone's sheet leaves only the top bar free, up to SOS.
  const place =
    overSheet && !isDesk
      ? { top: insets.top + space.sm, right: target.large + space.xxl }
      : { bottom: insets.bottom + (isDesk ? space.xl : ABOVE_THE_CONTROLS) };
  const store = useNotices();
  const { text, undo, danger } = toast;
  const ink = danger ? 'onDanger' : 'ground';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const seconds = toast.undo || toast.danger ? 10 : 4;
    const timer = setTimeout(() => store.setState({ toast: undefined }), seconds * SECOND);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return (
    <View style={[styles.stage, place, overSheet && isDesk && styles.aside]}>
      <Row
        role={danger ? 'alert' : 'status'}
        gap="none"
        style={[styles.toast, { backgroundColor: danger ? colors.danger : colors.ink }]}
      >
        <Row gap="md" style={styles.message}>
          <Icon name={danger ? 'triangle-alert' : 'check'} color={ink} />
          <Text variant="strong" color={ink}>
            {text}
          </Text>
        </Row>
        {undo && (
          <Touchable
            style={styles.undo}
            onPress={() => {
              store.setState({ toast: undefined });
              undo();
            }}
          >
            <Text weight="heavy" color={ink} style={styles.underlined}>
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

// Only Undo takes a press; whatever else lies under the toast stays usable.
const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Clear of a dialog's buttons.
  aside: { alignItems: 'flex-start' },
  toast: { maxWidth: '100%', borderRadius: radius, pointerEvents: 'box-none' },
  message: { flexShrink: 1, maxWidth: 560, padding: space.lg, pointerEvents: 'none' },
  undo: { minHeight: target.large, justifyContent: 'center', paddingHorizontal: space.lg },
  underlined: { textDecorationLine: 'underline' },
});
