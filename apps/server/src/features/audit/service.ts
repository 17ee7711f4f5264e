export { auditAccount } from './recording';
export { actionText } from './text';
