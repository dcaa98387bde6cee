export { expect } from '@playwright/test';
export * from '../../server/test/support/competitions';
export * from '../../server/test/support/league';
export * from '../../server/test/support/records';
export * from '../../server/test/support/seasons';
export * from './doubleTap';
export * from './fixtures';
export * from './pages';
export * from './server';
