export { BatchPacker } from './batches';
export { archiveDeletedRooms } from './history-queries';
export { placesAsJson } from './phone-copy';
export { findLiveRoom, findRoomLabels } from './queries';
export { newRoom, roomKey, toBuildingRow, toRoomRow } from './rows';
export { savePlaces, type PlacesPlan } from './staging';
export { countStagedRooms } from './staging-queries';
