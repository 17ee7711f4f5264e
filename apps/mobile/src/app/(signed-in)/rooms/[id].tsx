export { RoomScreen as default } from '../../../features/places/room-screen';
