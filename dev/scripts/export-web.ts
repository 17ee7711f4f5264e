import { exportWeb } from '@ronde/production/expo';

// Minifying would double the build's time, and take the names out of a failed test's stack.
await exportWeb('dev', '--no-minify');
