import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { MODELS } from './harness/models';

// Playwright only runs the tests here. No browser is started.
export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/bundles',
  globalSetup: './setUp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 3),
  // Under QEMU the app runs ten times slower.
  timeout: 600_000,
  reporter: 'list',
  projects: Object.entries(MODELS).map(([name, { fontScale }]) => ({
    name,
    testIgnore: fontScale > 1 ? 'system.spec.ts' : [],
  })),
});
