export { TargetsScreen as default } from '../../features/reports/targets-screen';
