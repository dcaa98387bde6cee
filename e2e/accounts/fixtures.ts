import type { Page } from '@playwright/test';
import { startMailbox } from '../../server/test/support/mailbox';
import { plainPicture } from '../../server/test/support/pictures';
import { setupPage } from '../setup/setupPage';
import { test as base } from '../support';

type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** The usual fixtures, with the server's mail going to a real SMTP server. */
export const test = base.extend<{}, { mailbox: Mailbox }>({
  mailbox: [
    async ({}, use) => {
      const mailbox = await startMailbox();
      await use(mailbox);
      await mailbox.stop();
    },
    { scope: 'worker' },
  ],
  serverSettings: [
    ({ mailbox }, use) => use({ SMTP_URL: mailbox.url }),
    { scope: 'worker' },
  ],
  server: [
    ({ server, mailbox }, use) =>
      use({
        ...server,
        signUp: async fields => {
          const account = await server.signUp(fields);
          return { ...account, user: await mailbox.confirm(account) };
        },
      }),
    { scope: 'worker' },
  ],
});

/** Drives the account screens, on top of the set-up screens' driver. */
export const accountPage = (page: Page) => {
  const setup = setupPage(page);
  return {
    ...setup,
    text: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }),
    tier: (name: string) =>
      page.getByRole('radio', { name: new RegExp(`^${name}`) }),

    openMembers: async (group: { id: string }) => {
      await page.goto(`/app/groups/${group.id}`);
      await setup.tab('Members');
    },

    /** Taps a photo field and answers the file chooser, with a red picture unless given bytes. */
    choosePhoto: async (label: string, bytes?: Buffer) => {
      const chooser = page.waitForEvent('filechooser');
      await setup.row(label).click();
      await (
        await chooser
      ).setFiles({
        name: 'picture.png',
        mimeType: 'image/png',
        buffer: bytes ?? (await plainPicture('red').png().toBuffer()),
      });
    },
  };
};
