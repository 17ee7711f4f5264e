import type { Alert } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../i18n';
import { Facts, Icon, Row, Stack, Text } from '../../ui';
import { RoomSign } from '../../widgets/room-sign';

export function LastRoom({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { lastRoom, lastRoomAt } = alert;
  if (alert.drill || alert.kind === 'late_start') return null;
  if (!lastRoom) {
    return (
      <Row>
        <Icon name="circle-question-mark" size={24} />
        <Text variant="lead">{t('alerts.roomUnknown')}</Text>
      </Row>
    );
  }
  return (
    <Stack gap="sm">
      <Text variant="strong" color="muted">
        {lastRoomAt
          ? t('alerts.lastRoomAge', { age: format.age(lastRoomAt, now) })
          : t('alerts.lastRoom')}
      </Text>
      <RoomSign room={lastRoom} size="medium" />
    </Stack>
  );
}

/** What else it takes to find the person. */
export function Directions({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastRoom, nextRoom, userPhone } = alert;
  if (alert.drill) return null;
  return (
    <Facts
      items={[
        { label: t('common.route'), value: alert.routeName },
        { label: t('alerts.nextStop'), value: nextRoom && <RoomSign room={nextRoom} /> },
        { label: t('alerts.address'), value: (lastRoom ?? nextRoom)?.address },
        {
          label: t('alerts.phone'),
          value: userPhone ? format.phone(userPhone) : t('alerts.noAddress.sms'),
        },
      ]}
    />
  );
}
