import { clientOf, register } from './support/client';
import { createLeague } from './support/league';
import { addCoorganizer } from './support/members';
import { launch } from './support/process';
import { aGroup, anEvent, edited } from './support/records';
import { isPostgres, storesForTests } from './support/storage';

(isPostgres ? describe : describe.skip)(
  'two processes on one PostgreSQL',
  () => {
    let processes = [];
    afterAll(() => Promise.all(processes.map(each => each.halt())));
    const newStore = storesForTests();

    beforeAll(async () => {
      const environment = await newStore();
      // Both meet an empty database, so they also race to migrate it.
      processes = await Promise.all([launch(environment), launch(environment)]);
    });

    /** One account, signed in on each process. */
    const signUpOnBoth = async tier => {
      const { token } = await register(processes[0].url, { tier });
      return processes.map(({ url }) => clientOf(url, token));
    };

    /** Sends all at once, to each process in turn, and gives those that were accepted. */
    const race = async (clients, kind, records, refusedWith) => {
      const replies = await Promise.all(
        records.map((record, index) =>
          clients[index % 2].post(`/${kind}`, record),
        ),
      );
      expect([200, refusedWith]).toEqual(
        expect.arrayContaining(replies.map(reply => reply.status)),
      );
      return records.filter((_, index) => replies[index].status === 200);
    };

    test('a phone that pulls while both write to one match misses nothing', async () => {
      const clients = await signUpOnBoth('premium');
      const { match, a1, b1 } = await createLeague(clients[0]);
      const written = [];
      const record = async (client, scorer) => {
        for (let count = 0; count < 25; count += 1) {
          written.push(
            await client.save('events', anEvent(match, 'goal', scorer)),
          );
        }
      };
      let writing = true;
      const writers = Promise.all(
        clients.flatMap(client =>
          [a1, a1, b1].map(scorer => record(client, scorer)),
        ),
      ).finally(() => {
        writing = false;
      });

      const received = [];
      let shown;
      let cursor;
      for (let turn = 0, isLast = false; !isLast; turn += 1) {
        isLast = !writing;
        const reply = await clients[turn % 2].pull(cursor);
        cursor = reply.cursor;
        received.push(...reply.events);
        shown = reply.matches.at(-1) ?? shown;
        expect(shown.homeGoals + shown.awayGoals).toBe(received.length);
      }
      await writers;

      const ids = events => events.map(event => event.id).sort();
      expect(ids(received)).toEqual(ids(written));
      expect(shown).toMatchObject({ homeGoals: 100, awayGoals: 50 });
    });

    test('no rule is bypassed by sending to both at once', async () => {
      const clients = await signUpOnBoth('premium');
      const { match, a1, a2, a3, b1, b2, b3 } = await createLeague(clients[0]);
      const six = (...event) =>
        Array.from({ length: 6 }, () => anEvent(match, ...event));

      for (const athlete of [a1, a2, a3]) {
        expect(
          await race(clients, 'events', six('red', athlete), 422),
        ).toHaveLength(1);
      }
      for (const athlete of [b1, b2, b3]) {
        expect(
          await race(clients, 'events', six('yellow', athlete), 422),
        ).toHaveLength(2);
      }
      const goal = await clients[0].save('events', anEvent(match, 'goal', a1));
      expect(
        await race(
          clients,
          'events',
          six('assist', a2, { relatedEventId: goal.id }),
          422,
        ),
      ).toHaveLength(1);

      const versions = [1, 2, 3, 4, 5, 6].map(minute =>
        edited(goal, { minute }),
      );
      await race(clients, 'events', versions.reverse(), 200);
      expect((await clients[1].pull()).events).toContainEqual(
        expect.objectContaining({ id: goal.id, minute: 6 }),
      );
    });

    test('a member who is removed on one is refused at once on the other', async () => {
      const [owner] = await signUpOnBoth('premium');
      const member = await register(processes[1].url);
      const { group, match, a1 } = await createLeague(owner);
      const removal = await addCoorganizer(owner, group, member);
      const score = () => member.post('/events', anEvent(match, 'goal', a1));
      expect((await score()).status).toBe(200);
      await owner.must('DELETE', removal);
      expect((await score()).status).toBe(404);
    });

    test('no tier limit is bypassed either', async () => {
      const clients = await signUpOnBoth('basic');
      const groups = Array.from({ length: 12 }, () => aGroup());
      expect(await race(clients, 'groups', groups, 402)).toHaveLength(3);
    });
  },
);
