import { allPages } from '@ronde/client';
import type { RoomDetail, Sticker } from '@ronde/contract';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '../../runtime';
import { useAttempt } from '../../ui';
import { useRefreshPlaces } from './writing';
import { useRegistration, type Registration } from './use-registration';

/** A room that was passed: tagged if it has a sticker, and otherwise skipped. */
interface Step {
  room: RoomDetail;
  sticker?: Sticker;
}

export interface Walking {
  query: UseQueryResult<RoomDetail[]>;
  registration: Registration;
  /** The untagged rooms still ahead, the current one first. */
  ahead: RoomDetail[];
  lastStep?: Step;
  skip: () => void;
  undo: () => unknown;
  undoing: boolean;
  revisitSkipped: () => void;
}

export function useWalk(buildingId: string, floor: string): Walking {
  const api = useApi();
  const cache = useQueryClient();
  const attempt = useAttempt();
  const [steps, setSteps] = useState<Step[]>([]);
  const queryKey = ['places', 'floor', buildingId, floor];
  const query = useQuery({
    queryKey,
    queryFn: () => allPages((page) => api.listRooms({ query: { ...page, buildingId, floor } })),
  });
  const passed = new Set(steps.map(({ room }) => room.id));
  const ahead = (query.data ?? []).filter(
    ({ id, stickers }) => stickers.length === 0 && !passed.has(id),
  );
  const [room] = ahead;
  const lastStep = steps.at(-1);

  // Reading every place again after each door would slow the walk, so that waits until its end.
  const refresh = useRefreshPlaces();
  useEffect(() => () => void refresh(), [refresh]);

  function showStickers(roomId: string, stickers: Sticker[]): void {
    cache.setQueryData<RoomDetail[]>(queryKey, (rooms) =>
      rooms?.map((one) => (one.id === roomId ? { ...one, stickers } : one)),
    );
  }

  function pass(sticker?: Sticker): void {
    if (!room) return;
    if (sticker) showStickers(room.id, [sticker]);
    setSteps((before) => [...before, { room, sticker }]);
  }

  const undoing = useMutation({
    async mutationFn(step: Step) {
      if (step.sticker) {
        await api.deleteSticker({ params: step.sticker });
        showStickers(step.room.id, []);
      }
      setSteps((before) => before.filter((other) => other !== step));
    },
  });

  return {
    query,
    ahead,
    lastStep,
    // A lost answer may hide a sticker that was registered after all.
    registration: useRegistration({ room, onRegistered: pass, onFailed: query.refetch }),
    skip: () => pass(),
    undo: () => lastStep && attempt(undoing.mutateAsync(lastStep)),
    undoing: undoing.isPending,
    revisitSkipped: () => setSteps([]),
  };
}
