export { NewRouteScreen as default } from '../../../features/routes/route-screens';
