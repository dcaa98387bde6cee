const tests = 'test/**/*.test.{ts,tsx}';

module.exports = {
  ignoreExportsUsedInFile: true,
  // The root's tools run on the app's packages, and Babel loads the presets that jest.config.js names.
  ignoreUnresolved: ['react-native-gesture-handler/jestSetup'],
  workspaces: {
    '.': {
      entry: [
        'packaging/**/*.test.ts',
        'packaging/bundles/{*.spec.ts,setUp.ts,harness/inside/main.ts,release/metro.config.js}',
        'e2e/**/*.{spec,shots}.ts',
        'e2e/sync/writeBrowser.ts',
        'bench/phone/counter.tsx',
        'bench/server/{tableRounds.ts,leaguesort.d.ts}',
      ],
      ignoreDependencies: [
        '@babel/preset-(env|typescript)',
        '@league/rules',
        '@nozbe/watermelondb',
        '@react-native/jest-preset',
        '@react-native/metro-config',
        'axios',
        'hermes-engine-cli',
        'react',
        'react-native',
      ],
    },
    rules: { entry: [tests] },
    cards: { entry: [tests] },
    server: { entry: ['src/main.ts', 'test/fixtures/writeServer.ts', tests] },
    app: {
      entry: [
        'web/{main.ts,sw.js}',
        'src/**/*.web.{ts,tsx}',
        'src/theme/classNames.tsx',
        'test/fixtures/writePhone.ts',
        '*.config.{js,mjs}',
        tests,
      ],
      ignore: ['web/page.css', 'web/*.d.ts'],
      // Compiled code imports these, by way of Babel's helpers and Vite's alias.
      ignoreDependencies: [
        '@babel/runtime',
        'lucide-react',
        'react-dom',
        'react-native-web',
      ],
    },
  },
};
