export { PayRulesScreen as default } from '../../features/timesheets/pay-rules-screen';
