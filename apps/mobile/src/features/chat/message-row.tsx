import type { UnsentMessage } from '@ronde/client';
import type { Message } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import { useAccount } from '../../runtime';
import { Button, radius, Row, space, Status, Text, useTheme, type ColorName } from '../../ui';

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

function Slip({
  own,
  fill,
  children,
}: {
  own: boolean;
  fill: ColorName;
  children: ReactNode;
}): ReactNode {
  const backgroundColor = useTheme().colors[fill];
  return <View style={[styles.slip, own && styles.own, { backgroundColor }]}>{children}</View>;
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
      <Slip own={isOwn} fill={isOwn ? 'accentSoft' : 'band'}>
        <Row justify="space-between">
          <Text variant="label">{isOwn ? t('chat.you') : message.senderName}</Text>
          <Text variant="caption" color="muted" tabular>
            {format.time(message.sentAt)}
          </Text>
        </Row>
        <Text selectable>{message.body}</Text>
      </Slip>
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
    <Slip own fill={failed ? 'waitSoft' : 'accentSoft'}>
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
    </Slip>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.md },
  rule: { flex: 1, height: 1 },
  slip: {
    alignSelf: 'flex-start',
    maxWidth: '86%',
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius,
  },
  own: { alignSelf: 'flex-end' },
  remedies: { paddingTop: space.sm, paddingBottom: space.xs },
});
