import { HOUR, MINUTE } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useNow } from '../../i18n';
import { useAccount, useModule } from '../../runtime';
import {
  Button,
  Icon,
  Row,
  space,
  Stack,
  target,
  Text,
  useConfirm,
  useHasLargeText,
} from '../../ui';
import { useNight, useRecord } from './queries';

const RECENT = 12 * HOUR;

/** On shift or off. End shift sits here, at the top, as far as can be from Scan. */
export function ShiftState(): ReactNode {
  const { t } = useTranslation();
  const onShift = useNight(({ activeShift }) => activeShift !== null);
  const detail = useShiftDetail();
  return (
    <Row gap="md">
      <Stack grow gap="xs">
        <Row>
          <Icon
            name={onShift ? 'circle-dot' : 'moon'}
            size={22}
            color={onShift ? 'good' : 'muted'}
          />
          <Text level={2} variant="heading">
            {t(onShift ? 'shifts.on' : 'shifts.off')}
          </Text>
        </Row>
        <Text color="muted">{detail}</Text>
      </Stack>
      {onShift && <EndShiftButton />}
    </Row>
  );
}

function useShiftDetail(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const showsTime = useModule('time');
  const hasRoom = !useHasLargeText();
  const latest = useNight(({ shifts }) => shifts.at(-1));
  if (!latest || now - (latest.endAt ?? now) > RECENT) return t('shifts.startHint');
  const start = format.time(latest.startAt);
  if (latest.endAt !== null) return t('shifts.last', { start, end: format.time(latest.endAt) });
  const minutes = Math.floor((now - latest.startAt) / MINUTE);
  const since = t('shifts.since', { time: start });
  return showsTime && hasRoom && minutes > 0 ? `${since} · ${format.duration(minutes)}` : since;
}

function EndShiftButton(): ReactNode {
  const { t } = useTranslation();
  const { night } = useAccount();
  const left = useNight(
    ({ routes }) =>
      routes.flatMap(({ stops }) => stops).filter(({ state, skip }) => state === 'pending' && !skip)
        .length,
  );
  const confirm = useConfirm();
  const record = useRecord();

  async function end(): Promise<void> {
    const sure = await confirm({
      title: t('shifts.endQuestion'),
      message: left > 0 ? t('shifts.stopsLeft', { count: left }) : undefined,
      confirmLabel: t('shifts.end'),
    });
    if (sure) await record(night.endShift);
  }

  return <Button label={t('shifts.end')} onPress={end} style={styles.end} />;
}

const styles = StyleSheet.create({
  end: {
    maxWidth: '36%',
    minHeight: target.large,
    paddingVertical: 0,
    paddingHorizontal: space.md,
  },
});
