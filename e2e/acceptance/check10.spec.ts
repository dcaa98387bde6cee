import { reportPage } from '../editor/reportPage';
import { addSystemShare, playedLeague } from '../share/sharePage';
import { expect, signIn, test } from '../support';

test('check 10: a shared result link opens the match report read-only', async ({
  page,
  owner,
  server,
  newPhone,
}) => {
  const { played } = await playedLeague(owner);
  const nextShared = await addSystemShare(page);
  const editor = reportPage(page);
  await signIn(page, owner);
  await editor.open(played);
  await editor.button('Share result card').click();
  await editor.button('Share').click();
  const { link } = await nextShared();

  const friend = await newPhone();
  await signIn(friend, await server.signUp({ tier: 'free' }));
  await friend.goto(link);
  await friend.getByRole('link', { name: 'Open in the browser' }).click();

  const report = reportPage(friend);
  await expect(report.score).toHaveText('2–1');
  await expect(report.rows).toHaveCount(3);
  await expect(friend.getByText('Read-only')).toBeVisible();
  await expect(friend.getByRole('button')).toHaveCount(1);
  await expect(friend.getByRole('tab')).toHaveCount(0);
  await report.button('Back').click();
  await expect(friend.getByRole('heading', { name: 'Groups' })).toBeVisible();
});
