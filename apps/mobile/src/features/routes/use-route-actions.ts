import type { RouteSummary } from '@ronde/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAttempt, useConfirm, type Action } from '../../ui';
import { useUpdateRoute } from './queries';

/** Duplicate, and archive or restore: the same in the list and in the editor. */
export function useRouteActions(): (route: RouteSummary) => Action[] {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const update = useUpdateRoute();

  return ({ id, name, archived }) => {
    async function archive(): Promise<void> {
      const confirmed = await confirm({
        title: t('routes.archiveTitle', { name }),
        message: t('routes.archiveMessage'),
        confirmLabel: t('common.archive'),
        danger: true,
      });
      if (confirmed)
        await attempt(update.mutateAsync({ id, archived: true }), t('routes.wasArchived'));
    }
    return [
      {
        label: t('common.duplicate'),
        icon: 'copy',
        onPress: () => router.push({ pathname: '/routes/new', params: { copyOf: id } }),
      },
      archived
        ? {
            label: t('common.restore'),
            icon: 'archive-restore',
            onPress: () =>
              attempt(update.mutateAsync({ id, archived: false }), t('routes.wasRestored')),
          }
        : { label: t('common.archive'), icon: 'archive', onPress: archive },
    ];
  };
}
