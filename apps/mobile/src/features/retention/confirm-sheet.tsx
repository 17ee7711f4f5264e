import type { RetentionPreview } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { ListRow, Sheet, Stack, Text, useAttempt } from '../../ui';

interface Props {
  preview: RetentionPreview;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmSheet({
  preview: { due, heldShifts },
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const deletesNow = due.some(({ count }) => count > 0);
  return (
    <Sheet
      title={t('retention.confirm.title')}
      onClose={onClose}
      otherAction={{ label: t('common.cancel'), onPress: onClose }}
      mainAction={{
        label: t(deletesNow ? 'retention.confirm.delete' : 'common.save'),
        danger: deletesNow,
        onPress: () => attempt(onConfirm()),
      }}
    >
      <Stack gap="none">
        {due.map(({ kind, before, count }) => (
          <ListRow
            key={kind}
            title={t(`retention.kinds.${kind}.label`)}
            subtitle={t('retention.confirm.before', { date: format.date(before) })}
            trailing={
              count > 0 ? (
                <Text variant="strong" color="danger" align="right">
                  {t(`retention.kinds.${kind}.count`, { count, number: format.number(count) })}
                </Text>
              ) : (
                t('retention.confirm.nothingYet')
              )
            }
          />
        ))}
      </Stack>
      {heldShifts > 0 && <Text>{t('retention.confirm.held', { count: heldShifts })}</Text>}
      <Text>{t('retention.confirm.warning')}</Text>
    </Sheet>
  );
}
