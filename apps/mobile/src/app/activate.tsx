export { ActivateScreen as default } from '../features/sign-in/activate-screen';
