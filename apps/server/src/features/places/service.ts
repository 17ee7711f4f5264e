export { archiveDeletedRooms } from './history-queries';
export { findLiveRoom, findRoomLabels, readPlaces } from './queries';
