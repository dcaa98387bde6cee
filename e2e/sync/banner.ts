import type { Page } from '@playwright/test';

export const offlineBanner = (page: Page) =>
  page.getByRole('status').filter({ hasText: /^Offline/, visible: true });

export const attentionBanner = (page: Page) =>
  page.getByRole('button', { name: /attention$/ });
