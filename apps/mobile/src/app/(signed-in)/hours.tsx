export { MyHoursScreen as default } from '../../features/timesheets/my-hours-screen';
