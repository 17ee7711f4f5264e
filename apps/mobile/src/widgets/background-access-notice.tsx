import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useBackgroundAccess } from '../features/safety/queries';
import { useAccount } from '../runtime';
import { Banner, Icon, Row, Text } from '../ui';

const ASKED = 'asked-for-background';

/** Says what would stop the watch on a locked screen. The first time, it also asks the system. */
export function BackgroundAccessNotice(): ReactNode {
  const { t } = useTranslation();
  const { storage } = useAccount();
  const [access, request] = useBackgroundAccess();

  useEffect(() => {
    if (access !== 'restricted' || storage.read(ASKED)) return;
    storage.tryWrite(ASKED, true);
    void request();
  }, [access, request, storage]);

  if (access === 'impossible') {
    return (
      <Row>
        <Icon name="globe" color="muted" size={22} />
        <Text variant="caption" color="muted">
          {t('safety.access.impossible')}
        </Text>
      </Row>
    );
  }
  if (access !== 'restricted') return null;
  return (
    <Banner
      tone="wait"
      icon="shield-alert"
      title={t('safety.access.restricted')}
      message={t(Platform.OS === 'ios' ? 'safety.access.ios' : 'safety.access.android')}
      action={{ label: t('safety.access.allow'), onPress: request }}
    />
  );
}
