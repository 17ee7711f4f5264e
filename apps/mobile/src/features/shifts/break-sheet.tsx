import { BREAK_MINUTES } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime';
import { Button, Sheet, Stack } from '../../ui';
import { useRecord } from './queries';

export function BreakSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { night } = useAccount();
  const record = useRecord();
  return (
    <Sheet title={t('shifts.break')} subtitle={t('shifts.breakHint')} onClose={onClose}>
      <Stack>
        {BREAK_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            large
            label={t('format.minutes', { minutes })}
            onPress={async () => (await record(() => night.startBreak(minutes))) && onClose()}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
