import type { UnsentMessage } from '@ronde/client';
import type { Message } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import { useAccount } from '../../runtime';
import { Band, Button, Row, space, Status, Text, useTheme } from '../../ui';

function DayRule({ day }: { day: string }): ReactNode {
  const rule = [styles.rule, { backgroundColor: useTheme().colors.rule }];
  return (
    <Row gap="md" style={styles.day}>
      <View style={rule} />
      <Text variant="label" color="muted">
        {day}
      </Text>
      <View style={rule} />
    </Row>
  );
}

export function MessageRow({
  message,
  previous,
}: {
  message: Message;
  previous?: Message;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useAccount().userId === message.senderId;
  const opensDay = !previous || format.date(previous.sentAt) !== format.date(message.sentAt);
  return (
    <View>
      {opensDay && <DayRule day={format.day(message.sentAt)} />}
      <Band
        gap="none"
        tone={isOwn ? 'accent' : 'neutral'}
        style={[styles.message, isOwn && styles.own]}
      >
        <Row justify="space-between">
          <Text variant="label">{isOwn ? t('chat.you') : message.senderName}</Text>
          <Text variant="caption" color="muted" tabular>
            {format.time(message.sentAt)}
          </Text>
        </Row>
        <Text selectable>{message.body}</Text>
      </Band>
    </View>
  );
}

export function UnsentRow({
  message: { id, body, failed },
}: {
  message: UnsentMessage;
}): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  return (
    <Band gap="none" tone={failed ? 'wait' : 'accent'} style={[styles.message, styles.own]}>
      <View aria-live="polite">
        {failed ? (
          <Status tone="wait" label={t('chat.notSent')} />
        ) : (
          <Status icon="clock" label={t('chat.sending')} />
        )}
      </View>
      <Text selectable>{body}</Text>
      {failed && (
        <Row wrap justify="flex-end" style={styles.remedies}>
          <Button variant="quiet" label={t('common.delete')} onPress={() => chat.discard(id)} />
          <Button icon="refresh-cw" label={t('common.retry')} onPress={() => chat.retry(id)} />
        </Row>
      )}
    </Band>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.md },
  rule: { flex: 1, height: 1 },
  message: {
    alignSelf: 'flex-start',
    maxWidth: '86%',
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  own: { alignSelf: 'flex-end' },
  remedies: { paddingTop: space.sm, paddingBottom: space.xs },
});
