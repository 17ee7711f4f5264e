export { RoomHistoryScreen as default } from '../../../features/room-history/room-history';
