export { RetentionScreen as default } from '../../features/retention/retention-screen';
