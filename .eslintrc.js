const TESTS = ['*/test/**', 'e2e/**', 'packaging/**'];

/** Each layer may import only the layers listed for it. */
const LAYERS = {
  rules: [],
  cards: ['rules'],
  server: ['rules', 'cards'],
  app: ['rules', 'cards'],
};

/** Inside the app, a folder may not import those before it. */
const APP_FOLDERS = [
  ['shell'],
  ['screens'],
  ['components'],
  ['navigation', 'billing'],
  ['store'],
  ['sync'],
  ['database'],
  ['device'],
  ['texts', 'theme'],
];

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./${layer}/src`,
  from: [...Object.keys(LAYERS), 'e2e', 'bench', 'demo', 'packaging', 'scripts']
    .filter(other => other !== layer && !allowed.includes(other))
    .map(other => `./${other}`),
}));

const appPaths = folders => folders.map(folder => `./app/src/${folder}`);
const appZones = APP_FOLDERS.slice(1).map((folders, above) => ({
  target: appPaths(folders),
  from: appPaths(APP_FOLDERS.slice(0, above + 1).flat()),
}));
const screensZone = {
  target: appPaths(['shell', 'screens', 'components', 'navigation']),
  from: appPaths(['database']),
  message: 'Screens read and write through the store.',
};

const notOnHermes = 'The phone engine, Hermes, lacks this.';
const barrels = ['lodash-es', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import by file: Metro would bundle the whole package.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'test-results/', 'app/android/', 'app/ios/'],
  env: { es2022: true },
  settings: {
    'import/resolver': {
      // A workspace imported by name must resolve to its real folder for the zones to see it.
      node: { extensions: ['.ts', '.tsx', '.js'], preserveSymlinks: false },
    },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [...layerZones, ...appZones, screensZone],
      },
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      // Playwright's fixtures take `{}` and call a function named `use`.
      files: ['e2e/**', 'packaging/bundles/*.ts'],
      rules: {
        'no-empty-pattern': 'off',
        'react-hooks/rules-of-hooks': 'off',
      },
    },
    {
      files: ['{rules,cards,app}/src/**', 'app/App.tsx'],
      excludedFiles: ['*.web.ts', '*.web.tsx'],
      rules: {
        'import/no-nodejs-modules': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: barrels },
        ],
        'no-restricted-globals': [
          'error',
          ...['crypto', 'structuredClone', 'Buffer'].map(name => ({
            name,
            message: notOnHermes,
          })),
          { name: 'URL', message: 'On a phone it parses only http(s).' },
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: notOnHermes },
          { object: 'Object', property: 'groupBy', message: notOnHermes },
          { object: 'Map', property: 'groupBy', message: notOnHermes },
          {
            property: 'localeCompare',
            message: 'It differs by phone. Use the name order in rules.',
          },
        ],
      },
    },
  ],
};
