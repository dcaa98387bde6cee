import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { reportPage } from '../editor/reportPage';
import { nightPage } from '../matchDay/nightPage';
import { expect, signIn, test } from '../support';
import { repository } from '../support/buildApp';
import { setupPage } from './setupPage';

/** Runs the demo until `use` is done, with what it printed about signing in. */
const withDemo = async use => {
  const { PATH, WEB_DIR } = process.env;
  const demo = spawn(process.execPath, ['--import', 'tsx', 'demo/main.ts'], {
    cwd: repository,
    env: { PATH, WEB_DIR, PORT: '0', DEMO_DIR: test.info().outputPath('data') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  let printed = '';
  demo.stdout.on('data', text => (printed += text));
  try {
    await expect.poll(() => printed, { timeout: 60_000 }).toContain('Password');
    const [, url, email, password] =
      /Open (\S+).*\n +E-mail +(.+)\n +Password +(.+)/.exec(printed);
    return await use({ url, email, password });
  } finally {
    demo.kill();
    await exited;
  }
};

test('the demo has a match ready for a goal, and is seeded only once', async ({
  newPhone,
}) => {
  await withDemo(async ({ url, ...account }) => {
    const page = await newPhone({ baseURL: url });
    const report = reportPage(page);
    await signIn(page, account);
    await setupPage(page)
      .row(/City Cup/)
      .filter({ hasText: 'In progress' })
      .click();
    const [home, away] = (await report.score.innerText()).split('–');

    await report.record('goal', null, { team: 'Bairro Alto' });

    await expect(report.score).toHaveText(`${Number(home) + 1}–${away}`);
  });

  await withDemo(async ({ url, ...account }) => {
    const page = await newPhone({ baseURL: url });
    await signIn(page, account);
    await expect(setupPage(page).row('Sunday League')).toHaveCount(1);
  });
});

test('the demo has a pickup night under way, which goes on with the day’s teams', async ({
  newPhone,
}) => {
  await withDemo(async ({ url, ...account }) => {
    const page = await newPhone({ baseURL: url });
    const night = nightPage(page);
    await signIn(page, account);
    await night.setup.row('Winner Stays On').click();

    await night.report.finish();
    await night.next('Blue', 'Orange');

    await page.getByRole('tab', { name: 'Attendance' }).click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(10);
  });
});
