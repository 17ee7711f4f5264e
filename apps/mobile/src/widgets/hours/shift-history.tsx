import type { Hours, ShiftHistoryEntry } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Icon, Row, Section, Stack, Text, type IconName } from '../../ui';
import { useHoursWords } from './use-hours-words';

const ICONS: Record<ShiftHistoryEntry['kind'], IconName> = {
  added: 'plus',
  corrected: 'pencil',
  approved: 'circle-check',
  sent_back: 'undo-2',
  disputed: 'hand',
  answered: 'message-square',
};

function Entry({ entry }: { entry: ShiftHistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useHoursWords();
  const { kind, before, after, note } = entry;
  const spell = (hours: Hours): string =>
    [
      words.summary(hours),
      hours.paidMinutes === null
        ? t('hours.noEnd')
        : t('hours.paidFor', { duration: format.duration(hours.paidMinutes) }),
    ].join(' · ');

  return (
    <Row gap="md" align="flex-start">
      <Icon name={ICONS[kind]} color={kind === 'approved' ? 'good' : 'muted'} />
      <Stack grow gap="none">
        <Text variant="strong">
          {t(`hours.history.${kind}`, { name: entry.authorName ?? t('common.unknown') })}
        </Text>
        <Text variant="caption" color="muted">
          {format.dateTime(entry.at)}
        </Text>
        {note !== null && <Text>{t('hours.quoted', { note })}</Text>}
        {before && (
          <Text variant="caption" color="muted">
            {t('hours.before', { hours: spell(before) })}
          </Text>
        )}
        {after && (
          <Text variant="caption">
            {before ? t('hours.after', { hours: spell(after) }) : spell(after)}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

export function ShiftHistory({ history }: { history: ShiftHistoryEntry[] }): ReactNode {
  const { t } = useTranslation();
  if (history.length === 0) return null;
  return (
    <Section gap="lg" title={t('hours.history.title')}>
      {history.map((entry) => (
        <Entry key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
