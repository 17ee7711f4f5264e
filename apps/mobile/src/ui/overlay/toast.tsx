import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { useIsDesk, useTheme } from '../theme';
import { fonts, radius, space, typeScale } from '../tokens';
import type { ToastMessage } from './notices';

export function Toast({
  toast,
  onDismiss,
}: {
  toast: ToastMessage;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const { text, undo, danger } = toast;
  const ink = danger ? 'onDanger' : 'onSign';
  return (
    <Snackbar
      visible
      elevation={0}
      onDismiss={onDismiss}
      duration={undo || danger ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
      action={
        undo && {
          label: t('common.undo'),
          onPress: () => void undo(),
          textColor: colors[ink],
          labelStyle: styles.undo,
        }
      }
      wrapperStyle={isDesk ? styles.atDesk : styles.onPhone}
      style={[
        styles.toast,
        isDesk && styles.narrow,
        { backgroundColor: danger ? colors.danger : colors.sign },
      ]}
    >
      <Row gap="md">
        <Icon name={danger ? 'triangle-alert' : 'check'} color={ink} />
        <Text variant="strong" color={ink}>
          {text}
        </Text>
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clear of the tabs and the main action.
  onPhone: { bottom: 144 },
  atDesk: { bottom: space.lg, alignItems: 'center' },
  toast: { borderRadius: radius, marginHorizontal: space.lg },
  narrow: { width: 480 },
  undo: { fontFamily: fonts.heavy, fontSize: typeScale.body.size },
});
