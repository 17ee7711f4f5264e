import { exportWeb, precompress } from './expo';

await precompress(await exportWeb('apps/mobile'));
