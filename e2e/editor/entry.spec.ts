import { aMatch, anEvent, doubleTap, expect } from '../support';
import { test } from './fixtures';

test('any event takes 2 taps, a goal with its assist or a later assist 3, and undo 1', async ({
  page,
  report,
}) => {
  await page.evaluate(() => {
    (window as any).taps = 0;
    document.addEventListener('click', () => ((window as any).taps += 1), true);
  });
  const tapsFor = async (action: () => Promise<unknown>, newestRow: RegExp) => {
    await page.evaluate(() => ((window as any).taps = 0));
    await action();
    await expect(report.rows.first()).toHaveAccessibleName(newestRow);
    await expect(report.panel).toBeHidden();
    return page.evaluate(() => (window as any).taps);
  };

  expect([
    await tapsFor(
      () => report.record('goal', 'Nando'),
      /^Goal · Nando · 1–0 · Vila Nova$/,
    ),
    // The assist offer is still open, and costs the next event nothing.
    await tapsFor(
      () => report.record('own_goal', 'Rafa'),
      /^Own goal · Rafa · 2–0 · own goal for Vila Nova · Praia FC$/,
    ),
    await tapsFor(() => report.record('save', 'Gato'), /^Save · Gato/),
    await tapsFor(() => report.record('foul', 'Juca'), /^Foul · Juca/),
    await tapsFor(() => report.record('yellow', 'Juca'), /^Yellow card · Juca/),
    await tapsFor(() => report.record('red', 'Duda'), /^Red card · Duda/),
    await tapsFor(
      () => report.record('goal', 'Didi', { assist: 'Nino' }),
      /2–1 · assist Nino/,
    ),
    await tapsFor(() => report.undo.click(), /Didi · 2–1/),
    await tapsFor(() => report.addAssist(/Didi/, 'Kiko'), /2–1 · assist Kiko/),
  ]).toEqual([2, 2, 2, 2, 2, 2, 3, 1, 3]);

  await expect(page.getByRole('group', { name: 'Team totals' }))
    .toMatchAriaSnapshot(`
    - 'img "Goals: Vila Nova 2, Praia FC 1"'
    - 'img "Assists: Vila Nova 0, Praia FC 1"'
    - 'img "Saves: Vila Nova 1, Praia FC 0"'
    - 'img "Yellow: Vila Nova 0, Praia FC 1"'
    - 'img "Red: Vila Nova 1, Praia FC 0"'
    - 'img "Fouls: Vila Nova 0, Praia FC 1"'
  `);
});

test('a bare 3–2 needs no athlete, but a card does', async ({ report }) => {
  for (const team of [
    'Vila Nova',
    'Praia FC',
    'Vila Nova',
    'Praia FC',
    'Vila Nova',
  ]) {
    await report.record('goal', null, { team });
  }
  await expect(report.score).toHaveText('3–2');
  await report.record('yellow', null, { team: 'Praia FC' });
  await expect(report.panel.getByRole('alert')).toHaveText(
    'Cards and assists need an athlete.',
  );
});

test('an event vibrates and its score is announced; a refusal does neither', async ({
  page,
  report,
}) => {
  await page.evaluate(() => {
    (window as any).buzzes = 0;
    navigator.vibrate = () => Boolean(((window as any).buzzes += 1));
  });
  await report.record('goal', 'Didi', { assist: 'Didi' });
  await expect(report.offer.getByRole('alert')).toBeVisible();
  await expect(page.locator('#announcements')).toHaveText(
    'Vila Nova 0, Praia FC 1',
  );
  expect(await page.evaluate(() => (window as any).buzzes)).toBe(1);
});

test('a save lists goalkeepers first', async ({ report }) => {
  const first = report.panel
    .getByRole('group', { name: 'Vila Nova' })
    .getByRole('button')
    .first();
  await report.chooseType('foul');
  await expect(first).toHaveAccessibleName('3 Caio');
  await report.button('Close').click();
  await report.chooseType('save');
  await expect(first).toHaveAccessibleName('12 Gato');
});

test('after two yellows, a red and a third yellow are dimmed and say why', async ({
  page,
  report,
}) => {
  await report.record('yellow', 'Duda');
  await report.chooseType('yellow');
  await expect(report.athlete('Duda')).toHaveAccessibleName('5 Duda, booked');
  await report.athlete('Duda').click();
  await expect(
    page.getByText('Second yellow for Duda: a red card was added.'),
  ).toBeVisible();
  for (const type of ['red', 'yellow']) {
    await report.record(type, 'Duda');
    await expect(report.athlete('Duda')).toHaveAccessibleName(
      '5 Duda, sent off, not allowed',
    );
    await expect(report.panel.getByRole('alert')).toContainText(
      'already sent off for two yellow cards',
    );
    await report.button('Close').click();
  }
  await report.expectTimeline([
    /^Red card · Duda.*automatic red/,
    /^Yellow card/,
    /^Yellow card/,
  ]);
});

test('after a red and a yellow, another yellow is refused', async ({
  report,
}) => {
  for (const type of ['red', 'yellow', 'yellow']) {
    await report.record(type, 'Duda');
  }
  await expect(report.panel.getByRole('alert')).toContainText(
    'would bring a second red',
  );
  await report.expectTimeline([/^Yellow card/, 'Red card · Duda · Vila Nova']);
});

test('an event after the red asks first, and one before it does not', async ({
  page,
  report,
}) => {
  await report.record('red', 'Duda', { minute: 30 });
  await report.record('foul', 'Duda', { minute: 12 });
  await report.record('goal', 'Duda', { minute: 50 });
  await expect(page.getByText("Duda was sent off at 30'")).toBeVisible();
  await report.button('Cancel').click();
  await expect(report.score).toHaveText('0–0');
  await report.athlete('Duda').click();
  await report.button('Record it').click();
  await report.expectTimeline([/^Goal.*50'/, /^Red card.*30'/, /^Foul.*12'/]);
});

test('an assist is offered only for this match’s goals and from the scoring team', async ({
  owner,
  league,
  report,
}) => {
  const other = await owner.save(
    'matches',
    aMatch(league.championship, league.away, league.home),
  );
  await owner.save('events', anEvent(other, 'goal', league.named.Zeca));
  await report.chooseType('assist');
  await expect(report.panel).toContainText('Record the goal first');
  await report.button('Close').click();
  await report.record('own_goal', 'Rafa');
  await report.record('goal', 'Tico', { assist: 'Caio' });
  await report.record('goal', 'Nando');

  await report.chooseType('assist');
  const goals = report.panel.getByRole('button', { name: /goal ·/i });
  await expect(goals).toHaveCount(3);
  await goals.nth(2).click();
  await expect(report.panel.getByRole('alert')).toHaveText(
    'An own goal cannot have an assist.',
  );
  await goals.nth(1).click();
  await expect(report.panel.getByRole('alert')).toHaveText(
    'That goal already has an assist.',
  );
  await goals.nth(0).click();
  await expect(report.athlete('Tico')).toBeVisible();
  await expect(report.athlete('Rafa')).toHaveCount(0);
});

test('minutes are kept as typed, or refused with a message', async ({
  report,
}) => {
  for (const minute of ['', '0', '130', '45+2']) {
    await report.record('foul', 'Caio', { minute });
  }
  for (const minute of ['131', '-1', '4x']) {
    await report.record('goal', 'Caio', { minute });
    await expect(report.panel.getByRole('alert')).toContainText(
      'from 0 to 130',
    );
    await report.button('Close').click();
  }
  await report.expectTimeline([
    /130'/,
    / 45\+2'/,
    / 0'/,
    'Foul · Caio · foul · Vila Nova',
  ]);
});

test('a double tap records one goal and nothing else, wherever the scorer is', async ({
  report,
}) => {
  const scorers = ['Caio', 'Léo', 'Zeca', 'Gato', 'Didi', 'Muralha'];
  for (const name of scorers) {
    await doubleTap(
      report.pad.getByRole('button', { name: 'Goal', exact: true }),
    );
    await doubleTap(report.athlete(name));
    await expect(report.offer).toContainText(name);
    await expect(report.panel).toBeHidden();
  }
  await report.expectTimeline(
    scorers.map(name => new RegExp(`^Goal · ${name} · \\d`)).reverse(),
  );
  await doubleTap(report.undo);
  await expect(report.score).toHaveText('4–1');
});

test('the goal stays when its assist is dismissed or the app is killed', async ({
  page,
  context,
  report,
}) => {
  await context.route('**/writes', route => route.abort());
  await report.record('goal', 'Nando');
  await report.button('No assist').click();
  await report.record('goal', 'Didi');
  await expect(report.offer).toBeVisible();
  await page.reload();
  await expect(report.score).toHaveText('1–1');
});
