export { archiveDeletedRooms } from './history-queries';
export { findLiveRoom, findRoomLabels, readPlaces } from './queries';
export { newRoom, roomKey, toBuildingRow, toRoomRow } from './rows';
export { inBatches, savePlaces, type PlacesPlan } from './staging';
export { countStagedRooms } from './staging-queries';
