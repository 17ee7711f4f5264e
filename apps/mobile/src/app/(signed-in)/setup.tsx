export { SetupScreen as default } from '../../features/organisation/setup-screen';
