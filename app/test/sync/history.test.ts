import { rankAthletes, RANKING_CATEGORIES } from '@league/rules';
import dayjs from 'dayjs';
import times from 'lodash-es/times.js';
import { createLeague } from '../../../server/test/support/league';
import {
  aMark,
  aMatch,
  anAthlete,
  anEvent,
  edited,
} from '../../../server/test/support/records';
import {
  readAthleteTotals,
  readChampionshipCards,
} from '../../src/store/actions/history';
import { save } from '../../src/store/actions/save';
import { readAthleteCareer } from '../../src/store/actions/sheets';
import { selectAthletes, selectChampionship } from '../../src/store/selectors';
import { standInForTests } from '../support/network';
import { Phone } from '../support/phone';

const server = standInForTests();

const NIGHTS = 60;
const GAMES_A_NIGHT = 3;
const GAMES = NIGHTS * GAMES_A_NIGHT;

/** In every game A1 fouls and B1 is absent. Each also has a save by A2 that has not been sent. */
const afterManyNights = async () => {
  const owner = await server.signUp();
  const league = await createLeague(owner);
  const { group, championship, teamA, teamB, a1, a2, b1 } = league;
  const matches = times(GAMES, index =>
    aMatch(championship, teamA, teamB, {
      kickoff: dayjs('2024-01-01T20:00:00Z')
        .add(Math.floor(index / GAMES_A_NIGHT), 'week')
        .toISOString(),
    }),
  );
  const fouls = matches.map(match => anEvent(match, 'foul', a1));
  const unsent = matches.map(match => anEvent(match, 'save', a2));
  await owner.saveAll({
    // Long line-ups, so that the games take several steps to read.
    athletes: times(40, () => anAthlete(teamA)),
    championships: [edited(championship, { redBanMatches: 2 })],
    matches,
    events: fouls,
    attendance: matches.map(match => aMark(match, b1, false)),
  });
  await owner.saveAll({
    matches: matches.map(match => edited(match, { status: 'finished' })),
  });
  const phone = await Phone.of(server, owner);
  const scope = { championshipId: championship.id };
  const totals = () => phone.dispatch(readAthleteTotals(group.id, scope));

  return {
    ...league,
    owner,
    phone,
    matches,
    fouls,
    unsent,
    totals,
    career: () => phone.dispatch(readAthleteCareer(a1.id)),
    cards: () =>
      phone.dispatch(
        readChampionshipCards(
          phone.select(selectChampionship, championship.id),
        ),
      ),
    sheetsReadBy: async work => {
      let count = 0;
      phone.disk.onRead = (table, rows) =>
        (count += table === 'sheets' ? rows.length : 0);
      await work();
      return count;
    },
  };
};

test('rankings that are read a few nights at a time are those of the server', async () => {
  const { owner, phone, group, championship, b1, totals } =
    await afterManyNights();
  const read = await totals();
  expect(read.get(b1.id).absences).toBe(NIGHTS);
  for (const category of RANKING_CATEGORIES) {
    const { rows } = await owner.must(
      'GET',
      `/groups/${group.id}/rankings?category=${category}&championshipId=${championship.id}`,
    );
    expect(rows).toMatchObject(
      rankAthletes(category, read, phone.select(selectAthletes, group.id)),
    );
  }
});

test('two readers share one reading, and a new result reads only the last nights again', async () => {
  const { phone, match, a1, totals, cards, sheetsReadBy } =
    await afterManyNights();
  for (const read of [totals, cards]) {
    expect(await sheetsReadBy(() => Promise.all([read(), read()]))).toBe(GAMES);
  }

  await phone.open(match);
  phone.save('events', anEvent(match, 'red', a1));
  await phone.setStatus(match, 'finished');
  await phone.sync();
  for (const read of [totals, cards]) {
    expect(await sheetsReadBy(read)).toBeLessThan(GAMES / 2);
  }
  expect((await totals()).get(a1.id)).toMatchObject({ red: 1, fouls: GAMES });
  expect((await cards()).get(a1.id).matchesLeft).toBe(2);
});

test('a career is read once, until a match in progress is finished', async () => {
  const { phone, match, a1, career, sheetsReadBy } = await afterManyNights();
  await phone.open(match);
  expect(await sheetsReadBy(career)).toBe(GAMES);

  phone.save('events', anEvent(match, 'goal', a1));
  expect(await sheetsReadBy(career)).toBe(0);
  await phone.sync();
  expect(await sheetsReadBy(career)).toBe(0);

  await phone.setStatus(match, 'finished');
  expect((await career()).totals).toMatchObject({ scorers: 1, fouls: GAMES });
});

test('a late event that leaves its old match as it was still counts', async () => {
  const { owner, phone, a2, unsent, totals } = await afterManyNights();
  expect((await totals()).get(a2.id).saves).toBe(0);
  await owner.save('events', unsent[0]);
  await phone.sync();
  expect((await totals()).get(a2.id).saves).toBe(1);
});

test('a removal that reopens nothing counts before it is sent', async () => {
  const { phone, a1, matches, fouls, totals } = await afterManyNights();
  await phone.open(matches[0]);
  await phone.goOffline();
  expect((await totals()).get(a1.id).fouls).toBe(GAMES);
  phone.dispatch(
    save('events', { ...fouls[0], deleted: true }, { justAfterStored: true }),
  );
  expect((await totals()).get(a1.id)).toMatchObject({
    played: GAMES,
    fouls: GAMES - 1,
  });
});

test('a reading that failed is tried again', async () => {
  const { phone, a1, totals, career } = await afterManyNights();
  phone.disk.onRead = (_table, rows) => rows.push({ body: 'damaged' });
  await expect(totals()).rejects.toThrow();
  await expect(career()).rejects.toThrow();
  phone.disk.onRead = () => undefined;
  expect((await totals()).get(a1.id).fouls).toBe(GAMES);
  expect((await career()).totals.fouls).toBe(GAMES);
});
