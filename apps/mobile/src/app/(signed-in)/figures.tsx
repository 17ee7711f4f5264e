export { FiguresScreen as default } from '../../features/reports/reports-screen';
