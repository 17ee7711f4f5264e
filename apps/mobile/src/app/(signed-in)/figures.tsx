export { FiguresScreen as default } from '../../features/reports/figures-screen';
