export { RouteScreen as default } from '../../../features/my-route/route-screen';
