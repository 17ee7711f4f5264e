import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../overlay/notices';

/** Asks whether what was typed may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('ui.discardTitle'),
        message: t('ui.discardMessage'),
        confirmLabel: t('ui.discard'),
        cancelLabel: t('ui.keepEditing'),
        danger: true,
      }),
    [confirm, t],
  );
}
