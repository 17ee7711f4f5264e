export { BuildingScreen as default } from '../../../features/places/building-screen';
