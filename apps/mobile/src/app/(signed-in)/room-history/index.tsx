export { RoomSearchScreen as default } from '../../../features/room-history/room-search-screen';
