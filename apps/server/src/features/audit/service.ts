export { actionText } from './text';
