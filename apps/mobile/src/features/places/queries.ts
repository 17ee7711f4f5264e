import { allPages } from '@ronde/client';
import type { Building, BuildingDetail, RoomDetail, RoomQuery } from '@ronde/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, usePages, type Pages } from '../../runtime';
import { useAfterTyping } from '../../ui';

const PAGE_SIZE = 100;

export function useBuildings(): UseQueryResult<Building[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['places', 'buildings'],
    queryFn: () => allPages((query) => api.listBuildings({ query })),
  });
}

/** With its floors, from the lowest up. */
export function useBuilding(id: string): UseQueryResult<BuildingDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['places', 'building', id],
    queryFn: () => api.getBuilding({ params: { id } }),
  });
}

export function useRoom(id: string): UseQueryResult<RoomDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['places', 'room', id],
    queryFn: () => api.getRoom({ params: { id } }),
  });
}

/** Searched by the server and read a page at a time, so that 30,000 rooms cost no more than 100. */
export function useRooms({
  search: typed = '',
  ...scope
}: Pick<RoomQuery, 'buildingId' | 'floor' | 'search'>): Pages<RoomDetail> {
  const api = useApi();
  const search = useAfterTyping(typed.trim());
  const place = `${scope.buildingId}/${scope.floor}`;
  return usePages({
    queryKey: ['places', 'rooms', place, search],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listRooms({ query: { ...scope, search, cursor, limit: PAGE_SIZE } }, { signal }),
    // The last matches stay while the next ones load, but never another floor's rooms.
    placeholderData: (data, previous) => (previous?.queryKey[2] === place ? data : undefined),
  });
}

/** With one building, nobody needs to be asked which. */
export function useOnlyBuildingId(): string | undefined {
  const [first, second] = useBuildings().data ?? [];
  return second ? undefined : first?.id;
}
