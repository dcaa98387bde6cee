const phonePreset = require('@react-native/jest-preset');

const nodeTransform = [
  'babel-jest',
  {
    configFile: false,
    presets: [
      ['@babel/preset-env', { targets: { node: 'current' } }],
      '@babel/preset-typescript',
    ],
  },
];
const phoneTransform = [
  'babel-jest',
  { configFile: require.resolve('./app/babel.config.js') },
];

// Packages that ship only ES modules, Flow or JSX, which Jest must compile.
const nodeSources = 'lodash-es|jose';
const phoneSources = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'immer',
  'react-redux',
  '@reduxjs',
  '@invertase',
  '@sayem314',
  '@dr.pogodin',
].join('|');

const project = name => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testRegex: '/test/.*\\.test\\.tsx?$',
  modulePathIgnorePatterns: ['<rootDir>/[^/]+/(dist|android|ios)/'],
});

const nodeProject = name => ({
  ...project(name),
  transform: { '\\.(m?js|ts)$': nodeTransform },
  transformIgnorePatterns: [`/node_modules/(?!(${nodeSources})/)`],
});

// The app runs with its phone modules. A test may start the real server in the same process.
const appProject = {
  ...project('app'),
  preset: '@react-native/jest-preset',
  testEnvironment: 'node',
  testEnvironmentOptions: {
    customExportConditions: ['react-native', 'node', 'node-addons'],
  },
  transform: {
    [`/(server/(src|test)|(rules|cards)/(src|test)|node_modules/(${nodeSources}))/.*\\.(js|ts)$`]:
      nodeTransform,
    '\\.(m?js|tsx?)$': phoneTransform,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${nodeSources}|${phoneSources})/)`,
  ],
  moduleNameMapper: {
    ...phonePreset.moduleNameMapper,
    // WatermelonDB's SQLite adapter runs on better-sqlite3, and axios on Node's HTTP client.
    '^\\./makeDispatcher$':
      '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
    '^axios$': require.resolve('axios'),
    '^nativewind$': '<rootDir>/app/src/theme/classNames.tsx',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/app/test/support/nativeModules.ts'],
};

module.exports = {
  projects: [...['rules', 'cards', 'server'].map(nodeProject), appProject],
  testTimeout: 60_000,
};
