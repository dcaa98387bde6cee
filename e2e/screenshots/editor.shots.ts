import { test } from '../editor/fixtures';
import { visitEditorStates } from '../editor/states';
import { expect } from '../support';
import { shoot } from './shoot';

test('the match report editor', async ({ page, owner, league, report }) => {
  await expect(report.score).toHaveText('0–0');
  await visitEditorStates(page, owner, league, state =>
    shoot(page, `report-${state}`),
  );
});
