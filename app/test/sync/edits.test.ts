import { createLeague } from '../../../server/test/support/league';
import {
  aChampionship,
  aMark,
  aMatch,
  anEvent,
  aTeam,
  tick,
} from '../../../server/test/support/records';
import { loadAndSave, save, saveAll } from '../../src/store/actions/save';
import {
  selectAthlete,
  selectDayMatches,
  selectMatch,
  selectMatches,
  selectStandings,
  selectTeam,
} from '../../src/store/selectors';
import { holdTheClock, letTimePass } from '../support/clock';
import { standInForTests } from '../support/network';
import { Phone } from '../support/phone';
import { everywhere, twoPhones } from './twoPhones';

holdTheClock();
const server = standInForTests();

const CREST = 'https://example.com/crest.png';

describe.each(['first', 'second'])(
  'two edits of one record, when the %s made arrives last,',
  last => {
    const editBoth = async (scene, kind, record, ...edits) => {
      const phones = [scene.first, scene.second];
      await scene.bothOffline();
      letTimePass();
      for (const phone of last === 'first' ? phones.reverse() : phones) {
        phone.edit(kind, record, edits.shift());
        letTimePass(1000);
      }
      await scene.bothOnline();
      return phones;
    };

    test('keep both a crest and a name', async () => {
      const scene = await twoPhones(server);
      const { teamA } = scene;
      for (const phone of await editBoth(
        scene,
        'teams',
        teamA,
        { name: 'Lions' },
        { crestUrl: CREST },
      )) {
        expect(phone.select(selectTeam, teamA.id)).toMatchObject({
          name: 'Lions',
          crestUrl: CREST,
        });
      }
    });

    test('keep both a transfer and a number, and the later of two nicknames', async () => {
      const scene = await twoPhones(server);
      const { a1, teamB } = scene;
      for (const phone of await editBoth(
        scene,
        'athletes',
        a1,
        { teamId: teamB.id, nickname: 'Early' },
        { number: 10, nickname: 'Late' },
      )) {
        expect(phone.select(selectAthlete, a1.id)).toMatchObject({
          teamId: teamB.id,
          number: 10,
          nickname: 'Late',
        });
      }
    });
  },
);

test('through the API a field left out keeps its value, and null clears it', async () => {
  const owner = await server.signUp();
  const { group, a1, match, championship } = await createLeague(owner);
  const athlete = { id: a1.id, groupId: group.id };
  await owner.saveAll({
    athletes: [
      { ...athlete, updatedAt: tick(), nickname: 'Nando' },
      { ...athlete, updatedAt: tick(), number: null },
    ],
    matches: [{ status: 'finished' }, { venue: 'North pitch' }].map(fields => ({
      id: match.id,
      championshipId: championship.id,
      updatedAt: tick(),
      ...fields,
    })),
  });
  const { athletes, matches } = await owner.pull();
  expect(athletes.find(({ id }) => id === a1.id)).toMatchObject({
    name: 'A1',
    nickname: 'Nando',
    number: null,
    teamId: a1.teamId,
  });
  expect(matches).toMatchObject([{ status: 'finished', venue: 'North pitch' }]);
  expect(
    await owner.post('/athletes', {
      ...athlete,
      updatedAt: tick(),
      name: null,
    }),
  ).toMatchObject({ status: 400, body: { message: 'Name is required.' } });
});

describe('a team', () => {
  test('is deleted once its only match is cancelled and its championship deleted', async () => {
    const { first, owner, teamA, championship, match } =
      await twoPhones(server);
    await first.setStatus(match, 'cancelled');
    first.edit('championships', championship, { deleted: true });
    first.edit('teams', teamA, { deleted: true });
    await first.sync();
    expect(first.status).toMatchObject({ pending: 0, attention: 0 });
    expect((await owner.pull()).teams).toContainEqual(
      expect.objectContaining({ id: teamA.id, deleted: true }),
    );
  });

  test('leaves the table when its only fixture is cancelled, which then cannot be restored', async () => {
    const { first, group, teamA, teamB, championship } =
      await twoPhones(server);
    const third = first.save('teams', aTeam(group));
    first.edit('championships', championship, {
      teamIds: [teamA.id, teamB.id, third.id],
    });
    const fixture = first.save('matches', aMatch(championship, teamA, third));
    await first.setStatus(fixture, 'cancelled');
    first.edit('championships', championship, {
      teamIds: [teamA.id, teamB.id],
    });
    await first.sync();
    expect(first.status).toMatchObject({ pending: 0, attention: 0 });
    expect(first.select(selectStandings, championship.id)).toHaveLength(2);
    expect(await first.setStatus(fixture, 'scheduled')).toMatchObject({
      code: 'team_not_in_championship',
    });
  });

  test('that a championship of two needs is kept, in words that name it', async () => {
    const { first, group, teamA } = await twoPhones(server);
    const third = first.save('teams', aTeam(group));
    first.save(
      'championships',
      aChampionship([teamA, third], { name: 'Derby' }),
    );
    const deletion = { id: third.id, groupId: group.id, deleted: true };
    expect(first.dispatch(save('teams', deletion)).message).toMatch(
      /^Derby needs at least 2 teams/,
    );
  });
});

describe('several writes are saved as one', () => {
  test('for a new match with its goal and its finish', async () => {
    const { first, owner, championship, teamA, teamB, a1 } =
      await twoPhones(server);
    const match = aMatch(championship, teamA, teamB);
    const finish = {
      id: match.id,
      championshipId: championship.id,
      status: 'finished',
    };
    expect(
      first.dispatch(
        saveAll([
          { kind: 'matches', record: match },
          { kind: 'events', record: anEvent(match, 'goal', a1) },
          { kind: 'matches', record: finish },
        ]),
      ),
    ).toBeNull();
    expect(first.result(match)).toBe('1–0 finished');
    await first.sync();
    expect((await owner.pull()).matches).toContainEqual(
      first.select(selectMatch, match.id),
    );
  });

  test('for a match that is not open, against the cards that it has', async () => {
    const { owner, match, a1, b1, results, ...both } = await twoPhones(server);
    await owner.save('events', anEvent(match, 'red', a1));
    const phone = await Phone.of(server, owner);
    const record = (...events) =>
      phone.dispatch(
        loadAndSave(events.map(event => ({ kind: 'events', record: event }))),
      );
    expect(
      await record(anEvent(match, 'goal', b1), anEvent(match, 'red', a1)),
    ).toMatchObject({ code: 'second_red' });
    expect(await record(anEvent(match, 'goal', b1))).toBeNull();
    await phone.sync();
    await both.bothOnline();
    expect(await results()).toEqual(everywhere('0–1 in_progress'));
  });
});

test('an athlete with history in a match that is not open is archived on the phone at once', async () => {
  const { owner, match, a1 } = await twoPhones(server);
  await owner.save('attendance', aMark(match, a1, false));
  const phone = await Phone.of(server, owner);
  await phone.goOffline();
  const record = { id: a1.id, groupId: a1.groupId, deleted: true };
  await phone.dispatch(loadAndSave([{ kind: 'athletes', record }]));
  await phone.start();
  expect(phone.select(selectAthlete, a1.id)).toMatchObject({ archived: true });
});

test('a match that is moved to another year is listed once, in its new place, on both phones', async () => {
  const { first, second, championship, teamA, teamB, match, bothOnline } =
    await twoPhones(server);
  const other = first.save('matches', aMatch(championship, teamB, teamA));
  const listedOn = phone =>
    [
      phone.select(selectMatches, championship.id),
      phone.select(selectDayMatches, championship.id, '2025-12-28'),
      phone.select(selectDayMatches, championship.id, '2026-05-03'),
    ].map(matches => matches.map(({ id }) => id));
  await bothOnline();

  first.edit('matches', other, { kickoff: '2025-12-28T10:00:00-03:00' });
  const moved = [[other.id, match.id], [other.id], [match.id]];
  expect(listedOn(first)).toEqual(moved);
  await bothOnline();
  expect([first, second].map(listedOn)).toEqual([moved, moved]);
});
