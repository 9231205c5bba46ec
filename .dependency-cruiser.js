const HOOK_IMPORTS = ['application', 'stores', 'data/catalog', 'services', 'i18n', 'domain'];
const COMPONENT_IMPORTS = ['hooks', 'ui', 'i18n', 'assets', 'domain'];
const SCREEN_IMPORTS = ['components', ...COMPONENT_IMPORTS];

/** What each directory of src may import besides itself, type imports included. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', ...SCREEN_IMPORTS],
  screens: ['navigation/routes', ...SCREEN_IMPORTS],
  components: COMPONENT_IMPORTS,
  hooks: HOOK_IMPORTS,
  application: ['stores', 'data', 'services', 'domain'],
  data: ['services', 'domain'],
  stores: ['domain'],
  services: ['domain'],
  i18n: ['domain'],
  platform: ['services', 'assets'],
  ui: [],
  assets: [],
  domain: [],
};

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  name: `no-${layer}-import-outside-allow-list`,
  severity: 'error',
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: [layer, ...allowedLayers].map((name) => `^src/${name}[/.]`) },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'no-package-in-domain-except-date-fns',
      severity: 'error',
      from: { path: '^src/domain/' },
      to: { pathNot: ['^src/', '^node_modules/date-fns/'] },
    },
    {
      name: 'no-import-between-screens',
      severity: 'error',
      from: { path: '^src/screens/([^/]+)/' },
      to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    },
    {
      name: 'no-platform-outside-entry-points',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/platform/' },
      to: { path: '^src/platform/' },
    },
    {
      name: 'no-development-code-in-app',
      severity: 'error',
      from: {},
      to: { path: '^(dev|test|tools|e2e)/' },
    },
    { name: 'no-circular-import', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    exclude: '__tests__',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
