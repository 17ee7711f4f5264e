export { common } from './common';
export { errors } from './errors';
export { format } from './format';
export { problems } from './problems';
export { ui } from './ui';
export { validation } from './validation';
export { vocabulary } from './vocabulary';
