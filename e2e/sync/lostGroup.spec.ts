import { addCoorganizer } from '../../server/test/support/members';
import { test as base } from '../editor/fixtures';
import { reportPage } from '../editor/reportPage';
import { expect, expectAccessible, signIn, reloadAt } from '../support';
import { attentionBanner } from './banner';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** A co-organizer whose phone cannot send a report of three events. */
const test = base.extend<{ recorded: void }>({
  recorded: [
    async ({ page, server, owner, league }, use) => {
      const member = await server.signUp();
      await addCoorganizer(owner, league.group, member);
      await signIn(page, member);
      const report = reportPage(page);
      await report.open(league.match);
      await page.route('**/writes', route => route.abort());
      await report.record('goal', 'Nando', { minute: 4, assist: 'Tico' });
      await report.record('yellow', 'Beto', { minute: 31 });
      await page.goto(`/app/groups/${league.group.id}`);
      await page.getByRole('tab', { name: 'Members' }).click();
      await use();
    },
    { auto: true },
  ],
});

test('leaving a group warns of unsent changes, until they are sent', async ({
  page,
  owner,
}) => {
  const dialog = page.getByRole('dialog');
  await button(page, 'Leave group').click();
  await expect(dialog).toContainText('3 changes have not been sent');
  await expect(dialog).not.toContainText('What you recorded stays');
  await button(dialog, 'Stay in the group').click();

  await page.unroute('**/writes');
  await page.reload();
  await expect.poll(async () => (await owner.pull()).events.length).toBe(3);
  await page.getByRole('tab', { name: 'Members' }).click();
  await button(page, 'Leave group').click();
  await expect(dialog).toContainText('What you recorded stays');
});

test('a report stranded by a lost group can still be read out, also after a restart', async ({
  page,
}) => {
  await button(page, 'Leave group').click();
  await button(page, 'Leave anyway').click();
  await expect(
    page.getByRole('heading', { name: 'Groups', exact: true }),
  ).toBeVisible();
  await page.unroute('**/writes');
  await reloadAt(page, 'groups');
  await expect(page.getByText('Create your first group')).toBeVisible();
  await page.reload();

  await attentionBanner(page).click();
  const card = page.getByRole('group', {
    name: "Goal · Nando · Vila Nova · 4'",
  });
  await expect(card).toContainText(/Vila Nova v Praia FC · .*20\d\d/);
  await expect(card).toContainText('Assist · Tico · Vila Nova');
  await expect(card).toContainText("Yellow card · Beto · Praia FC · 31'");
  await expectAccessible(page);
});
