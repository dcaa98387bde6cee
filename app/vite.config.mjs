import path from 'node:path';
import { defineConfig } from 'vite';
import { nativewind } from './web/nativewindPlugin.mjs';
import { offlineCopy } from './web/offlinePlugin.mjs';

const extensions = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, 'web'),
  plugins: [nativewind(), offlineCopy()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      'lucide-react-native': 'lucide-react',
      nativewind: path.join(import.meta.dirname, 'src/theme/classNames.tsx'),
    },
    extensions: [
      ...extensions.map(extension => `.web${extension}`),
      ...extensions,
      '.json',
    ],
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    // Safe to serve under a content security policy that allows only our own address.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {
      // React Native libraries ship JSX in .js files, and a 'use client' that means nothing here.
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
}));
