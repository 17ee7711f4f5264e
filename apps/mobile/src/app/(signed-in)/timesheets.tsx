export { TimesheetsScreen as default } from '../../features/timesheets/timesheets-screen';
