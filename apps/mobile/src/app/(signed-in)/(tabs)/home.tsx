export { HomeScreen as default } from '../../../features/shifts/home-screen';
