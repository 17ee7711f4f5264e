export { noteContact } from './queries';
