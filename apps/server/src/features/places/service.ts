export { findRoomLabels, readPlaces } from './queries';
