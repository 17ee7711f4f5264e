export { EditRouteScreen as default } from '../../../features/routes/route-screens';
