import type { Page } from '@playwright/test';
import { afterDoubleTap, anEvent, expect } from '../support';
import { reportPage } from './reportPage';

/** Takes the open editor of a `seedMatch` league through each of its states. */
export const visitEditorStates = async (
  page: Page,
  owner,
  league,
  visit: (name: string) => Promise<void>,
) => {
  const report = reportPage(page);
  const at = async (name: string, shown) => {
    await expect(shown).toBeVisible();
    await afterDoubleTap(page);
    await visit(name);
  };
  const close = () => report.button('Close').click();

  await at('empty', page.getByText('Nothing recorded yet'));
  await report.button('Match length').click();
  await at('length', report.panel);
  await page.getByRole('radio', { name: '2 × 25 min' }).click();
  await report.button('Kick off').click();
  await report.button(/^Set clock/).click();
  await report.minute.fill('25+2');
  await report.button('Set clock').click();
  await at('added-time', report.scoreboard.getByText(/^25\+2/));
  await report.button('Half-time').click();
  await at('half-time', report.button('Second half'));
  await report.button(/^Set clock/).click();
  await report.minute.fill('33');
  await at('clock', report.panel);
  await report.button('Set clock').click();
  await report.record('goal', 'Tico', { minute: 9, assist: 'Caio' });
  await report.record('yellow', 'Beto', { minute: 15 });
  await report.record('own_goal', 'Caio', { minute: 22 });
  await report.record('yellow', 'Duda', { minute: '25+2' });
  await report.record('yellow', 'Beto', { minute: 31 });
  await at('second-yellow', page.getByText('a red card was added'));
  await expect(page.getByText('a red card was added')).toBeHidden();
  await report.chooseType('goal');
  await at('who-scored', report.panel);
  await report.athlete('Nando').click();
  await at('assist-offer', report.offer);
  await report.button('No assist').click();
  await at('timeline', report.row(/Nando/));
  await report.chooseType('red');
  await report.athlete('Beto').click();
  await at('refused', report.panel.getByRole('alert'));
  await close();
  await report.chooseType('own_goal');
  await at('own-goal', report.panel);
  await report.button('Add athlete').click();
  await at('line-ups', report.button('Done'));
  await page.getByRole('textbox').fill('Ca');
  await at('new-guest', page.getByText('New athlete'));
  await report.button('Done').click();
  await close();
  await report.chooseType('assist');
  await at('which-goal', report.panel);
  await report.panel.getByRole('button', { name: /Nando/ }).click();
  await at('who-assisted', report.athlete('Tico'));
  await report.athlete('Tico').click();
  await report.row(/Nando/).click();
  await at('change-event', report.panel);
  await close();
  await report.record('goal', null, { team: league.away.name });
  await report.button('No assist').click();
  await report.row(/Unknown/).click();
  await report.button(/Change athlete/).click();
  await at('name-unknown', report.button('Other team'));
  await close();
  await report.undo.click();
  await report.undo.click();
  await owner.save(
    'events',
    anEvent(league.match, 'goal', league.named.Nando, {
      minute: 35,
      deviceId: 'anotherPhone00001',
    }),
  );
  await at('duplicate', report.button('Remove one'));
  await report.button('Remove one').click();
  await report.tab('Attendance');
  await page.getByRole('checkbox', { name: 'Rafa' }).click();
  await at('attendance', page.getByRole('checkbox', { name: 'Rafa absent' }));
  await report.tab('Table');
  await at('table', page.getByRole('table'));
  await report.tab('Events');
  await report.button('Finish match').click();
  await at('finish', report.panel);
  await report.button('Confirm result').click();
  await expect(page.getByText('Match finished')).toBeVisible();
  await expect(page.getByText('Match finished')).toBeHidden();
  await at('finished', report.button('Share result card'));
  await report.button('Edit').click();
  await at('finished-editing', report.pad);
  await report.button('Match options').click();
  await at('options', report.panel);
  await report.button('Reopen match').click();
  await at('reopened', page.getByText('Out of the table'));
  await report.button('Back').click();
  await at('finish-again', report.panel);
  await close();
  await report.button('Match options').click();
  await report.button('Cancel match').click();
  await at('cancel-question', report.button('Keep it'));
  await report.button('Cancel match').click();
  await at('cancelled', report.button('Restore match'));
};

/** Stands in for a phone's text size setting, which a browser build cannot read. */
export const enlargeText = (page: Page, scale: number) =>
  page.evaluate(factor => {
    const done = new WeakSet();
    const enlarge = () =>
      document
        .querySelectorAll<HTMLElement>('#root [dir=auto], #root input')
        .forEach(text => {
          if (!done.has(text) && !text.closest('[aria-hidden=true]')) {
            done.add(text);
            const { fontSize, lineHeight } = getComputedStyle(text);
            text.style.fontSize = `${parseFloat(fontSize) * factor}px`;
            text.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
          }
        });
    new window.MutationObserver(enlarge).observe(document.body, {
      childList: true,
      subtree: true,
    });
    enlarge();
  }, scale);
