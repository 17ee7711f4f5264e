import { retention, RETENTION_KINDS, type Retention, type RetentionPreview } from '@ronde/contract';
import { MINUTE, unique } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useMe, useWrite } from '../../runtime';
import {
  FormScreen,
  PickerField,
  Text,
  useLeaveGuard,
  useToast,
  useZodForm,
  type Option,
} from '../../ui';
import { ConfirmSheet } from './confirm-sheet';
import { usePeriodText } from './queries';

const USUAL_MONTHS = [1, 3, 6, 12, 24, 36, 60, 72, 84, 120];

export function RetentionScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const periodText = usePeriodText();
  const stored = useMe().organisation.retention;
  const write = useWrite((body: Retention) => api.setRetention({ body }));
  const [preview, setPreview] = useState<RetentionPreview>();

  const form = useZodForm({
    schema: retention,
    defaults: stored,
    async submit(body) {
      if (RETENTION_KINDS.every((kind) => body[kind] === null)) await save(body);
      else setPreview(await api.previewRetention({ body }, { timeoutMs: MINUTE }));
    },
  });
  const chosen = form.watch();
  useLeaveGuard(RETENTION_KINDS.some((kind) => chosen[kind] !== (write.data ?? stored)[kind]));

  async function save(body: Retention): Promise<void> {
    await write.mutateAsync(body);
    setPreview(undefined);
    toast(t('common.saved'));
  }

  const optionsWith = (current: number | null): Option[] =>
    unique(USUAL_MONTHS.concat(current ?? []))
      .sort((a, b) => a - b)
      .map((months) => ({ value: String(months), label: periodText(months) }));

  return (
    <FormScreen form={form} title={t('navigation.retention')} back="/organisation">
      <Text color="muted">{t('retention.intro')}</Text>
      {RETENTION_KINDS.map((kind) => (
        <PickerField
          key={kind}
          label={t(`retention.kinds.${kind}.label`)}
          hint={t(`retention.kinds.${kind}.hint`)}
          noneLabel={periodText(null)}
          options={optionsWith(stored[kind])}
          value={chosen[kind]?.toString() ?? null}
          onChange={(months) => form.setValue(kind, months ? Number(months) : null)}
        />
      ))}
      {preview && (
        <ConfirmSheet
          preview={preview}
          onConfirm={() => save(chosen)}
          onClose={() => setPreview(undefined)}
        />
      )}
    </FormScreen>
  );
}
