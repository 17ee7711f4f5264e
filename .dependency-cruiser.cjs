const SHIPPED = '^(packages|apps|production)/';
const TESTS = '\\.test\\.tsx?$';

const DEVICE_LIBRARIES = [
  'react-native-(nfc-manager|mmkv|background-actions|localize|get-random-values)',
  'expo-(audio|battery|clipboard|document-picker|file-system|haptics|intent-launcher|location)',
  'expo-(network|notifications|print|secure-store|sensors|sharing|task-manager)',
].map((name) => `node_modules/${name}/`);

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('rules-stand-alone', { path: '^packages/rules/' }, { path: '^packages/(?!rules)' }),
    forbid(
      'contract-knows-no-client',
      { path: '^packages/contract/' },
      { path: '^packages/client/' },
    ),
    forbid(
      'packages-run-anywhere',
      { path: '^packages/' },
      { path: ['^(apps|production)/', 'node_modules/(react|expo)'] },
    ),
    forbid(
      'packages-need-no-node',
      { path: '^packages/', pathNot: TESTS },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'server-and-app-stay-apart',
      { path: '^apps/([^/]+)/' },
      { path: '^(apps|production)/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'no-stand-ins-shipped',
      { path: SHIPPED, pathNot: TESTS },
      { path: '^(dev|test|bench)/' },
    ),
    forbid(
      'devices-only-in-adapters',
      { path: '^apps/mobile/', pathNot: '/adapters/' },
      { path: DEVICE_LIBRARIES },
    ),
    forbid(
      'adapters-only-from-entry-points',
      { path: '^apps/', pathNot: ['/adapters/', '^apps/(mobile|server/src)/index\\.ts$'] },
      { path: '^apps/[^/]+/src/adapters/' },
    ),
    forbid(
      'server-features-meet-at-service',
      { path: '^apps/server/src/features/([^/]+)/' },
      { path: '^apps/server/src/features/', pathNot: ['/features/$1/', '/service\\.ts$'] },
    ),
    forbid(
      'app-features-meet-at-queries',
      { path: '^apps/mobile/src/features/([^/]+)/' },
      {
        path: '^apps/mobile/src/(features|shell|app)/',
        pathNot: ['/features/$1/', '/queries\\.ts$'],
      },
    ),
    forbid(
      'widgets-use-only-queries',
      { path: '^apps/mobile/src/widgets/' },
      { path: '^apps/mobile/src/(features|shell|app)/', pathNot: '/queries\\.ts$' },
    ),
    forbid(
      'ui-knows-no-feature',
      { path: '^apps/mobile/src/ui/' },
      { path: '^apps/mobile/src/(features|widgets|shell|app)/' },
    ),
    forbid(
      'sql-only-in-queries',
      { path: '^apps/server/src/', pathNot: ['/db/', 'queries\\.ts$'] },
      { path: 'node_modules/kysely/' },
    ),
    forbid(
      'dialects-only-in-db',
      { path: SHIPPED, pathNot: '^apps/server/src/db/' },
      { path: 'node_modules/(@types/)?(pg|better-sqlite3)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(?!node_modules).*(/\\.expo|/\\.cache|/dist|/test-results)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.cjs', '.mjs', '.json'],
    },
  },
};
