import fc from 'fast-check';
import escapeRegExp from 'lodash-es/escapeRegExp.js';
import {
  competitionFiles,
  readCompetition,
} from '../../server/test/support/competitions';
import { expect, signIn, test } from '../support';
import { seedMatch } from './fixtures';
import { reportPage, TYPE_KEYS } from './reportPage';

const busiest = competitionFiles
  .map(readCompetition)
  .flatMap(file =>
    file.championships.flatMap(({ matches }) =>
      matches.map(match => ({ file, ...match })),
    ),
  )
  .sort((a, b) => b.events.length - a.events.length)
  .slice(0, 5);

test('there are real matches to enter', () => {
  test.skip(competitionFiles.length === 0, 'The real competitions are absent.');
  expect(busiest).toHaveLength(5);
});

for (const { file, key, home, away, events, expected } of busiest) {
  for (const order of ['in order', 'shuffled']) {
    test(`${key}, entered ${order} with slips, ends in the right report`, async ({
      page,
      owner,
    }) => {
      test.slow();
      const nameOf = athlete =>
        file.athletes.find(each => each.key === athlete).name;
      const teamOf = team => file.teams.find(each => each.key === team).name;
      const squadOf = team =>
        [
          ...new Set([
            ...file.athletes
              .filter(athlete => athlete.team === team)
              .map(athlete => athlete.key),
            ...events
              .filter(event => event.team === team)
              .map(event => event.athlete),
          ]),
        ].map(nameOf);
      const league = await seedMatch(owner, {
        homeTeam: { name: teamOf(home) },
        awayTeam: { name: teamOf(away) },
        homeNames: squadOf(home),
        awayNames: squadOf(away),
      });
      const report = reportPage(page);
      await signIn(page, owner);
      await report.open(league.match);

      const lineOf = (event, name = nameOf(event.athlete)) =>
        new RegExp(
          `^${TYPE_KEYS[event.type]} · ${escapeRegExp(name)} ·.* ${event.minute}'`,
        );
      const assistOf = goal => events.find(event => event.goal === goal.key);
      const played = events.filter(event => event.type !== 'assist');
      const [entered] =
        order === 'shuffled'
          ? fc.sample(
              fc.shuffledSubarray<any>(played, { minLength: played.length }),
              { seed: 17, numRuns: 1 },
            )
          : [played];
      const openRow = async (line: RegExp) => {
        const list = page.getByRole('group', { name: 'Events' });
        await expect(async () => {
          await list.evaluate(element =>
            element.scrollTo(0, element.scrollHeight),
          );
          await report.row(line).last().click({ timeout: 2000 });
        }).toPass();
      };

      for (const [index, event] of entered.entries()) {
        const { type, minute } = event;
        const team = teamOf(event.team);
        const name = nameOf(event.athlete);
        if (index === 1) {
          await report.record('own_goal', name, { team, minute });
          await report.undo.click();
        }
        if (index === 3) {
          const bystander = squadOf(event.team).find(
            other => !events.some(each => nameOf(each.athlete) === other),
          );
          await report.record(type, bystander, { team, minute: 1 });
          await openRow(lineOf({ ...event, minute: 1 }, bystander));
          await report.minute.fill(String(minute));
          await report.button(/Change athlete/).click();
          await report.athlete(name, team).click();
        } else {
          await report.record(type, name, { team, minute });
        }
        if (index === 5) {
          await openRow(lineOf(event));
          await report.button('Remove').click();
          await report.undo.click();
        }
        const assist = assistOf(event);
        if (assist && order === 'in order' && index !== 3 && index !== 5) {
          await report.assister(nameOf(assist.athlete)).click();
        } else if (assist) {
          await report.addAssist(lineOf(event), nameOf(assist.athlete));
        }
      }
      await report.finish();

      await expect(report.score).toHaveText(
        `${expected.homeGoals}–${expected.awayGoals}`,
      );
      await expect
        .poll(async () => (await owner.pull()).matches[0])
        .toMatchObject({ ...expected, status: 'finished' });
      const stored = await owner.pull();
      const storedName = id =>
        stored.athletes.find(athlete => athlete.id === id).name;
      const storedLine = ({ type, athleteId, minute, relatedEventId }) =>
        `${type} ${storedName(athleteId)} ${
          relatedEventId
            ? `for ${storedLine(stored.events.find(({ id }) => id === relatedEventId))}`
            : minute
        }`;
      const sourceLine = ({ type, athlete, minute, goal }) =>
        `${type} ${nameOf(athlete)} ${goal ? `for ${sourceLine(events.find(each => each.key === goal))}` : minute}`;
      expect(
        stored.events
          .filter(event => !event.deleted)
          .map(storedLine)
          .sort(),
      ).toEqual(events.map(sourceLine).sort());

      await page.setViewportSize({ width: 390, height: 2000 });
      await expect
        .poll(() =>
          report.rows
            .evaluateAll(rows =>
              rows.map(row => row.getAttribute('aria-label')),
            )
            .then(lines =>
              lines
                .filter(line => !line.includes('automatic red'))
                .map(line => Number(/(\d+)'/.exec(line)[1])),
            ),
        )
        .toEqual(played.map(event => event.minute).sort((a, b) => b - a));
    });
  }
}
