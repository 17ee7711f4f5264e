import type { Replacement } from '@ronde/contract';
import { useTranslation } from 'react-i18next';
import { useUndoReplacement } from '../../features/replacements/queries';
import { useAttempt, useConfirm, type Action } from '../../ui';

interface ReplacementUndo {
  undo: (replacement: Replacement) => Promise<boolean>;
  /** For a row's menu. It asks first. */
  actionsFor: (replacement: Replacement) => Action[];
}

export function useReplacementUndo(): ReplacementUndo {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { mutateAsync } = useUndoReplacement();
  const undo: ReplacementUndo['undo'] = ({ id }) =>
    attempt(mutateAsync(id), t('replacements.wasUndone'));

  async function askAndUndo(replacement: Replacement): Promise<void> {
    const confirmed = await confirm({
      title: t('replacements.undoTitle'),
      message: t('replacements.undoMessage', {
        route: replacement.routeName,
        absent: replacement.absentName,
      }),
      confirmLabel: t('replacements.undo'),
      cancelLabel: t('replacements.keep'),
    });
    if (confirmed) await undo(replacement);
  }

  return {
    undo,
    actionsFor: (replacement) =>
      replacement.canUndo
        ? [
            {
              label: t('replacements.undo'),
              icon: 'undo-2',
              onPress: () => askAndUndo(replacement),
            },
          ]
        : [],
  };
}
