import type { RoomScope } from '@ronde/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useApi } from '../../runtime';
import { useAttempt, useConfirm, useToast } from '../../ui';
import { usePlacesWrite } from './writing';

/** Each reports its outcome in a toast, and resolves to whether it was done. */
interface RoomActions {
  activate: (scope: RoomScope) => Promise<boolean>;
  pause: (scope: RoomScope) => Promise<boolean>;
  remove: (scope: RoomScope, count: number) => Promise<boolean>;
  busy: boolean;
}

/** What can be done at once to a selection of rooms, a floor or a building. */
export function useRoomActions(): RoomActions {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useApi();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const change = usePlacesWrite((work: () => Promise<string>) => work());
  const run = (work: () => Promise<string>): Promise<boolean> =>
    attempt(change.mutateAsync(work).then(toast));
  const rooms = (count: number): { count: number; number: string } => ({
    count,
    number: format.number(count),
  });

  return {
    busy: change.isPending,
    async activate(scope) {
      const isWholeBuilding = !scope.floor && !scope.roomIds;
      const question = {
        title: t('places.activateAllQuestion'),
        message: t('places.activateWarning'),
        confirmLabel: t('places.activate'),
      };
      if (isWholeBuilding && !(await confirm(question))) return false;
      return run(async () => {
        const { changed } = await api.setRollout({ body: { ...scope, rolloutStatus: 'active' } });
        return t('places.activated', rooms(changed));
      });
    },
    async pause(scope) {
      const question = {
        title: t('places.pauseQuestion'),
        message: t('places.pauseWarning'),
        confirmLabel: t('places.pause'),
      };
      if (!scope.roomIds && !(await confirm(question))) return false;
      return run(async () => {
        const { changed } = await api.setRollout({ body: { ...scope, rolloutStatus: 'paused' } });
        return t('places.paused', rooms(changed));
      });
    },
    async remove(scope, count) {
      const question = {
        title: t('places.deleteRoomsQuestion', rooms(count)),
        message: t('places.deleteRoomsWarning'),
        confirmLabel: t('common.delete'),
        danger: true,
      };
      if (!(await confirm(question))) return false;
      return run(async () => {
        const { removed, archived } = await api.deleteRooms({ body: scope });
        const deleted = removed > archived && t('places.roomsDeleted', rooms(removed - archived));
        return [deleted, archived > 0 && t('places.roomsArchived', rooms(archived))]
          .filter(Boolean)
          .join(' · ');
      });
    },
  };
}
