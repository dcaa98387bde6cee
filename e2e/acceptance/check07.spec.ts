import { seedMatch } from '../editor/fixtures';
import { reportPage } from '../editor/reportPage';
import { expectRanking } from '../setup/championshipPage';
import { expect, signIn, test } from '../support';

test('check 7: two of a roster of ten marked absent each show one absence', async ({
  page,
  owner,
}) => {
  const homeNames = [
    'Ana',
    'Bia',
    'Cris',
    'Dani',
    'Eva',
    'Fabi',
    'Gabi',
    'Hana',
    'Isa',
    'Ju',
  ];
  const { match, championship } = await seedMatch(owner, { homeNames });
  const report = reportPage(page);
  await signIn(page, owner);
  await report.open(match);
  await report.tab('Attendance');
  await page.getByRole('checkbox', { name: 'Cris' }).click();
  await page.getByRole('checkbox', { name: 'Hana' }).click();
  await expect(page.getByText('8 of 10 present')).toBeVisible();
  await report.finish();

  await page.goto(`/app/championships/${championship.id}`);
  await expectRanking(page, 'Absences', ['1. Cris, 1', '1. Hana, 1']);
});
