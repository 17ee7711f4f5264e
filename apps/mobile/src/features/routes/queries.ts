import { allPages } from '@ronde/client';
import {
  MAX_STOPS,
  type RoomDetail,
  type Route,
  type RouteChanges,
  type RouteInput,
  type RouteQuery,
  type RouteSummary,
} from '@ronde/contract';
import { MINUTE, unique } from '@ronde/rules';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi, useModule, useWrite } from '../../runtime';

const AFFECTED = ['routes', 'schedule', 'dashboard'];

export function useRoutes(state: RouteQuery['state'] = 'live'): UseQueryResult<RouteSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['routes', state],
    queryFn: () => allPages((page) => api.listRoutes({ query: { ...page, state } })),
  });
}

/** Never from the cache: an editor that opened on an old copy would save it back. */
export function useRouteToEdit(id: string): UseQueryResult<Route> {
  const api = useApi();
  return useQuery({
    queryKey: ['routes', id],
    queryFn: () => api.getRoute({ params: { id } }),
    gcTime: 0,
  });
}

/** By room id, for the rooms that have enough measured visits. */
export function useTypicalMinutes(rooms: readonly string[]): ReadonlyMap<string, number> {
  const api = useApi();
  const roomIds = unique(rooms).slice(0, MAX_STOPS).sort();
  const { data } = useQuery({
    queryKey: ['typical-times', roomIds],
    queryFn: () => api.findTypicalTimes({ body: { roomIds } }),
    enabled: useModule('time') && roomIds.length > 0,
    placeholderData: keepPreviousData,
    staleTime: 10 * MINUTE,
  });
  return useMemo(
    () => new Map(data?.items.map(({ roomId, minutes }) => [roomId, minutes])),
    [data],
  );
}

/** Reads a floor's rooms when it is chosen. It writes nothing, but runs on a press as writes do. */
export function useReadFloor(buildingId: string): UseMutationResult<RoomDetail[], Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (floor) =>
      allPages((page) => api.listRooms({ query: { ...page, buildingId, floor } })),
  });
}

export function useCreateRoute(): UseMutationResult<Route, Error, RouteInput> {
  const api = useApi();
  return useWrite((body) => api.createRoute({ body }), AFFECTED);
}

export function useUpdateRoute(): UseMutationResult<Route, Error, RouteChanges & { id: string }> {
  const api = useApi();
  return useWrite(({ id, ...body }) => api.updateRoute({ params: { id }, body }), AFFECTED);
}
