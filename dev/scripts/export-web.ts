import { exportWeb } from '@ronde/production/expo';

await exportWeb('dev');
