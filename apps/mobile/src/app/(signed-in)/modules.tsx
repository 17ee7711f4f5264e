export { ModulesScreen as default } from '../../features/organisation/modules-screen';
