import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../runtime';
import { radius, space, target, Text, Touchable, useIsDesk } from '../../ui';
import { unfoldAlert } from './use-own-alert';

export function SosButton(): ReactNode {
  const { t } = useTranslation();
  const { safety } = useAccount();
  const isDesk = useIsDesk();
  return (
    <Touchable
      fill="danger"
      accessibilityHint={t('safety.sosHint')}
      onPress={() => {
        safety.raiseSos();
        unfoldAlert();
      }}
      style={[styles.button, isDesk && styles.atDesk]}
    >
      <Text variant="lead" weight="heavy" color="onDanger" maxFontSizeMultiplier={1.3}>
        {t('safety.sos')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: target.large,
    paddingHorizontal: space.md,
    borderRadius: radius,
  },
  // Clear of the screen's main action, which sits beside it there.
  atDesk: { minHeight: target.regular, marginLeft: space.lg },
});
