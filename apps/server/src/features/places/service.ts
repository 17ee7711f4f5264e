export { archiveDeletedRooms } from './history-queries';
export { findRoomLabels, readPlaces } from './queries';
