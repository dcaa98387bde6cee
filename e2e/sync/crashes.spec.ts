import { test } from '../editor/fixtures';
import { anEvent, aMatch, createLeague, expect, startServer } from '../support';

const REPEATS = Number(process.env.FAULT_REPEATS ?? 5);

test.setTimeout(60_000 + REPEATS * 20_000);

test(`${REPEATS} reloads straight after a tap lose no event`, async ({
  page,
  owner,
  report,
}) => {
  // With the server out of the way, only the browser's own storage can keep a goal.
  await page.route('**/writes', route => route.abort());
  for (let goals = 1; goals <= REPEATS; goals++) {
    await report.chooseType('goal');
    // Sooner than a finger could: in the very task that puts the new score on the page.
    await report.score.evaluate(score =>
      new MutationObserver(() => location.reload()).observe(score, {
        childList: true,
        characterData: true,
        subtree: true,
      }),
    );
    await Promise.all([
      page.waitForEvent('load'),
      report.athlete('Nando').click(),
    ]);
    await expect(report.score).toHaveText(`${goals}–0`);
  }
  await page.unroute('**/writes');
  await page.reload();
  await expect
    .poll(async () => (await owner.pull()).events.length)
    .toBe(REPEATS);
});

test(`${REPEATS} kills of the server in mid-write lose no acknowledged write`, async () => {
  const server = await startServer();
  const owner = await server.signUp();
  const { championship, teamA, teamB, a1 } = await createLeague(owner);
  const acknowledged = [];

  try {
    for (let kill = 0; kill < REPEATS; kill++) {
      const match = await owner.save(
        'matches',
        aMatch(championship, teamA, teamB),
      );
      const killAt = acknowledged.length + 20 + kill * 7;
      let killed;
      // Several writers, so that the others are in mid-request when one has the server killed.
      const write = async batchSize => {
        for (;;) {
          const events = Array.from({ length: batchSize }, () =>
            anEvent(match, 'goal', a1),
          );
          await owner.saveAll({ events });
          acknowledged.push(...events.map(event => event.id));
          if (acknowledged.length >= killAt) {
            killed ??= server.halt('SIGKILL');
          }
        }
      };
      await Promise.allSettled([1, 1, 3, 8].map(write));
      expect(killed).toBeDefined();
      await killed;
      await server.resume();
    }

    const { events, matches } = await owner.pull();
    const stored = new Set(events.map(event => event.id));
    expect(acknowledged.filter(id => !stored.has(id))).toEqual([]);
    for (const { id, homeGoals } of matches) {
      expect(homeGoals).toBe(
        events.filter(event => event.matchId === id).length,
      );
    }
  } finally {
    await server.stop();
  }
});
