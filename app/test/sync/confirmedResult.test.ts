import { heldEvents, isToCheck, restoredStatus } from '@league/rules';
import { anEvent, aTeam } from '../../../server/test/support/records';
import { placeReport } from '../../src/store/actions/placeReport';
import { save } from '../../src/store/actions/save';
import {
  selectMatch,
  selectMatches,
  selectStuckWrites,
} from '../../src/store/selectors';
import { holdTheClock, letTimePass } from '../support/clock';
import { standInForTests } from '../support/network';
import { Phone, resultOf } from '../support/phone';
import { everywhere, twoPhones } from './twoPhones';

holdTheClock();
const server = standInForTests();

/** Both phones offline, with a second between any two actions. */
const apart = async () => {
  const scene = await twoPhones(server);
  const { first, second, match, owner } = scene;
  await scene.bothOffline();
  return {
    ...scene,
    record: (phone, type, by, minute) => {
      letTimePass(1000);
      return phone.save('events', anEvent(match, type, by, { minute }));
    },
    set: async (phone, status) => {
      letTimePass(1000);
      expect(await phone.setStatus(match, status)).toBeNull();
    },
    /** `phone`'s changes arrive first. */
    meet: async (phone = first) => {
      const other = phone === first ? second : first;
      await phone.goOnline();
      await other.goOnline();
      await phone.sync();
    },
    marked: async () =>
      [
        first.select(selectMatch, match.id),
        second.select(selectMatch, match.id),
        (await owner.pull()).matches[0],
      ].map(isToCheck),
  };
};

describe.each(['first', 'second'])(
  'when the %s phone reconnects first',
  leader => {
    const recordedTwice = async () => {
      const scene = await apart();
      const { first, second, a1, b1, record } = scene;
      record(first, 'goal', b1, 10);
      for (const phone of [first, second]) {
        record(phone, 'goal', a1, 30);
        record(phone, 'yellow', b1, 40);
      }
      await scene.set(first, 'finished');
      await scene.meet(scene[leader]);
      return scene;
    };

    test('late twins are held, in the link and the rankings too, and the result is marked', async () => {
      const { first, owner, match, group, championship, results, marked } =
        await recordedTwice();
      expect(await results()).toEqual(everywhere('1–1 finished'));
      expect(await marked()).toEqual(everywhere(true));
      expect(heldEvents(first.sheet(match))).toHaveLength(2);
      const link = await server.nobody.get(`/m/${match.shareToken}`, {
        accept: 'application/json',
      });
      expect(link.body.events).toHaveLength(3);
      const reds = `/groups/${group.id}/rankings?category=red&championshipId=${championship.id}`;
      expect((await owner.get(reds)).body.rows).toEqual([]);
    });

    test('confirming again clears the mark, and keeping both counts the twin and marks it anew', async () => {
      const { first, match, set, meet, results, marked } =
        await recordedTwice();
      await set(first, 'finished');
      await meet();
      expect([await results(), await marked()]).toEqual([
        everywhere('1–1 finished'),
        everywhere(false),
      ]);

      const twin = heldEvents(first.sheet(match)).find(
        ({ type }) => type === 'goal',
      );
      first.dispatch(
        save(
          'events',
          { ...twin, notDuplicate: true },
          { justAfterStored: true },
        ),
      );
      await meet();
      expect([await results(), await marked()]).toEqual([
        everywhere('2–1 finished'),
        everywhere(true),
      ]);
    });

    test.each([
      ['goal', '1–1', true],
      ['yellow', '1–0', true],
      ['foul', '1–0', false],
    ])(
      'a late %s that is no twin counts: %s, marked %s',
      async (type, score, isMarked) => {
        const scene = await apart();
        const { first, second, a1, b1, record } = scene;
        record(first, 'goal', a1, 30);
        record(second, type, b1, 31);
        await scene.set(first, 'finished');
        await scene.meet(scene[leader]);
        expect(await scene.results()).toEqual(everywhere(`${score} finished`));
        expect(await scene.marked()).toEqual(everywhere(isMarked));
      },
    );

    test('a twin entered just after a finish that its phone had not heard of is held too, with its assist', async () => {
      const scene = await apart();
      scene.record(scene.first, 'goal', scene.a1, 90);
      await scene.set(scene.first, 'finished');
      const twin = scene.record(scene.second, 'goal', scene.a1, 90);
      scene.second.save(
        'events',
        anEvent(scene.match, 'assist', scene.a2, { relatedEventId: twin.id }),
      );
      await scene.meet(scene[leader]);
      expect(await scene.results()).toEqual(everywhere('1–0 finished'));
      expect(await scene.marked()).toEqual(everywhere(true));
    });

    test('two whole reports of one match give the score of the fuller one', async () => {
      const scene = await apart();
      const { first, second, a1, record, set } = scene;
      record(first, 'goal', a1, 30);
      record(second, 'goal', a1, 30);
      record(second, 'goal', a1, 31);
      await set(first, 'finished');
      await set(second, 'finished');
      await scene.meet(scene[leader]);
      expect(await scene.results()).toEqual(everywhere('2–0 finished'));
      expect(await scene.marked()).toEqual(everywhere(true));
    });

    test.each(['finished', 'cancelled'])(
      'starting the clock later leaves the match %s',
      async status => {
        const scene = await apart();
        await scene.set(scene.first, status);
        await scene.set(scene.second, 'in_progress');
        await scene.meet(scene[leader]);
        expect(await scene.results()).toEqual(everywhere(`0–0 ${status}`));
      },
    );
  },
);

test('one goal on three phones is one goal', async () => {
  const { first, second, owner, match, a1, record, set, meet, results } =
    await apart();
  const third = await Phone.of(server, owner);
  await third.open(match);
  await third.goOffline();
  [first, second, third].forEach(phone => record(phone, 'goal', a1, 30));
  await set(first, 'finished');
  await meet();
  await third.goOnline();
  await meet();
  expect(await results()).toEqual(everywhere('1–0 finished'));
});

test('a goal that arrives while a finished match is cancelled marks it once it is restored', async () => {
  const { first, second, match, a1, record, set, meet, results, marked } =
    await apart();
  record(second, 'goal', a1, 5);
  await set(first, 'finished');
  await set(first, 'cancelled');
  await meet();
  await set(first, restoredStatus(first.select(selectMatch, match.id)));
  await meet();
  expect([await results(), await marked()]).toEqual([
    everywhere('1–0 finished'),
    everywhere(true),
  ]);
});

describe('a report whose fixture got another team meanwhile', () => {
  const displaced = async (meanwhile = _scene => {}) => {
    const scene = await apart();
    const { first, second, group, championship, match, a1, b1, record } = scene;
    record(second, 'goal', a1, 5);
    record(second, 'goal', b1, 50);
    record(second, 'goal', b1, 80);
    await scene.set(second, 'finished');
    const bears = first.save('teams', aTeam(group, { name: 'Bears' }));
    first.edit('championships', championship, {
      teamIds: [...championship.teamIds, bears.id],
    });
    first.edit('matches', match, { awayTeamId: bears.id });
    meanwhile(scene);
    await scene.meet();
    const place = async () => {
      const [stuck] = second.select(selectStuckWrites);
      expect(await second.dispatch(placeReport(stuck))).toBeNull();
      await scene.meet(second);
      expect(second.status).toMatchObject({ pending: 0, attention: 0 });
      return first
        .select(selectMatches, championship.id)
        .map(
          each =>
            `${each.awayTeamId === bears.id ? 'Bears' : 'B'} ${resultOf(each)} ${each.needsCheck}`,
        )
        .sort();
    };
    return { ...scene, place };
  };

  test('is published in no part, and one action puts it all in place', async () => {
    const { second, owner, results, place } = await displaced();
    expect(await results()).toEqual(everywhere('0–0 scheduled'));
    expect((await owner.pull()).events).toEqual([]);
    expect(second.select(selectStuckWrites)).toMatchObject([
      { dependents: { length: 3 } },
    ]);
    expect(await place()).toEqual(['B 1–2 finished false']);
  });

  test('becomes a match of its own if the new fixture has begun', async () => {
    const { place } = await displaced(({ first, a2, record }) =>
      record(first, 'goal', a2, 1),
    );
    expect(await place()).toEqual([
      'B 1–2 finished false',
      'Bears 1–0 in_progress false',
    ]);
  });
});
