// Stands in for the server's bundled worker. A new thread inherits no TypeScript loader.
import { register } from 'tsx/esm/api';

register();
const { default: answer } = await import('../../apps/server/src/worker.ts');
export default answer;
