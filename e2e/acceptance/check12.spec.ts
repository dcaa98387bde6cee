import { test } from '../editor/fixtures';
import { expect } from '../support';

test('check 12: an assist by the scorer is refused with a message', async ({
  report,
}) => {
  const message = 'The scorer cannot assist their own goal.';
  await report.record('goal', 'Nando', { assist: 'Nando' });
  await expect(report.offer.getByRole('alert')).toHaveText(message);
  await report.addAssist(/Nando/, 'Nando');
  await expect(report.panel.getByRole('alert')).toHaveText(message);
  await report.expectTimeline(['Goal · Nando · 1–0 · Vila Nova']);
});
