// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  aChampionship,
  aGroup,
  aMatch,
  anAthlete,
  anEvent,
  aTeam,
  edited,
} from './records';

const folder = join(__dirname, '../../../../shared/competitions');

/** Empty where the folder of real competitions is absent. */
export const competitionFiles = existsSync(folder)
  ? readdirSync(folder).filter(name => name.endsWith('.json'))
  : [];

export const readCompetition = name =>
  JSON.parse(readFileSync(join(folder, name), 'utf8'));

const byKey = (items, build) =>
  Object.fromEntries(items.map(item => [item.key, build(item)]));

/** Enters a file as a person would: one request for each event. */
export const replayCompetition = async (owner, file) => {
  const group = await owner.save('groups', aGroup());
  const teams = byKey(file.teams, ({ name, shortName }) =>
    aTeam(group, { name, shortName }),
  );
  const athletes = byKey(file.athletes, ({ name, team }) =>
    anAthlete(teams[team], { name }),
  );
  await owner.saveAll({
    teams: Object.values(teams),
    athletes: Object.values(athletes),
  });

  const championships = [];
  for (const source of file.championships) {
    const { name, year, points } = source;
    const championship = await owner.save(
      'championships',
      aChampionship(
        source.teams.map(key => teams[key]),
        {
          name,
          year,
          ptsWin: points.win,
          ptsDraw: points.draw,
          ptsLoss: points.loss,
        },
      ),
    );
    const scores = {};
    for (const { home, away, kickoff, events, expected } of source.matches) {
      const match = await owner.save(
        'matches',
        aMatch(championship, teams[home], teams[away], { kickoff }),
      );
      const ids = {};
      for (const { key, type, team, athlete, minute, goal } of events) {
        const event = anEvent(match, type, teams[team], {
          athleteId: athletes[athlete]?.id,
          minute,
          relatedEventId: ids[goal],
        });
        ids[key] = (await owner.save('events', event)).id;
      }
      await owner.save('matches', edited(match, { status: 'finished' }));
      scores[match.id] = { ...expected, status: 'finished' };
    }
    championships.push({ id: championship.id, source, scores });
  }
  return { group, teams, athletes, championships };
};
