import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(tests, {
  testDir: '..',
  testMatch: '*.shots.ts',
  outputDir: `../../${tests.outputDir}`,
  globalSetup: '../support/buildApp.ts',
  projects: SIZES.map(viewport => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport, deviceScaleFactor: 2 },
  })),
});
