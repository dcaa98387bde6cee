import { fingerprint } from '../../../server/src/access/secrets';
import {
  aMark,
  anAthlete,
  anEvent,
} from '../../../server/test/support/records';
import { discardWrite, retryWrites } from '../../src/store/actions/queue';
import { save } from '../../src/store/actions/save';
import { signOut } from '../../src/store/actions/session';
import {
  selectAthletes,
  selectSessionPhase,
  selectStuckWrites,
} from '../../src/store/selectors';
import { writesOf } from '../../src/sync/queue';

// Each step gets the run, one of its phones, one of its matches, and `pick`, which chooses from a
// list by the step's seeded numbers.

const saveEvent = ({ run, phone, match }, event) => {
  const { id, type, teamId, athleteId, deleted, relatedEventId } = event;
  if (!phone.dispatch(save('events', event))) {
    run.enteredAt[id] ??= Date.now();
    run.noteAction(phone, match, {
      kind: 'event',
      id,
      type,
      teamId,
      athleteId,
      deleted: Boolean(deleted),
      goalId: relatedEventId ?? undefined,
      enteredAt: run.enteredAt[id],
    });
  }
};

const athletesOn = ({ run, phone }) =>
  phone.select(selectAthletes, run.league.group.id);

const record = (types: string[]) => step => {
  const { match, pick } = step;
  saveEvent(step, anEvent(match, pick(types), pick(athletesOn(step))));
};

const withEvent = (filter, change) => step => {
  const event = step.pick(step.phone.sheet(step.match).events.filter(filter));
  if (event) {
    const mate = step.pick(
      athletesOn(step).filter(({ teamId }) => teamId === event.teamId),
    );
    saveEvent(step, change(event, mate, step.match));
  }
};

const withRequest = act => async step => {
  const request = step.pick(step.phone.network.held);
  await (request && act(request, step.run));
};

const withStuck = act => step => {
  const stuck = step.pick(step.phone.select(selectStuckWrites));
  return stuck && act(stuck, step);
};

/** Name: [weight, step]. */
export const STEPS = {
  goal: [6, record(['goal', 'goal', 'own_goal'])],
  // Few athletes get the cards, so that phones often disagree.
  card: [
    7,
    step => {
      const { run, match, pick } = step;
      const athlete = pick([run.league.a1, run.league.b1]);
      saveEvent(step, anEvent(match, pick(['yellow', 'red']), athlete));
    },
  ],
  assist: [
    4,
    withEvent(
      event => event.type === 'goal',
      (goal, mate, match) =>
        anEvent(match, 'assist', mate, { relatedEventId: goal.id }),
    ),
  ],
  correct: [
    3,
    withEvent(Boolean, (event, mate) => ({ ...event, athleteId: mate.id })),
  ],
  removeOrRestore: [
    3,
    withEvent(Boolean, event => ({ ...event, deleted: !event.deleted })),
  ],
  mark: [
    4,
    step => {
      const { run, phone, match, pick } = step;
      const mark = aMark(
        match,
        pick(athletesOn(step)),
        pick([false, false, true]),
      );
      if (!phone.dispatch(save('attendance', mark))) {
        const { athleteId, present } = mark;
        run.noteAction(phone, match, { kind: 'mark', athleteId, present });
      }
    },
  ],
  status: [
    5,
    async ({ run, phone, match, pick }) => {
      const status = pick([
        'finished',
        'finished',
        'finished',
        'in_progress',
        'cancelled',
        'scheduled',
      ]);
      expect(await phone.setStatus(match, status)).toBeNull();
      run.noteAction(phone, match, { kind: 'status', status });
    },
  ],
  venue: [
    2,
    ({ run, phone, match }) => {
      const venue = `Pitch ${run.actions.length}`;
      phone.edit('matches', match, { venue });
      run.noteAction(phone, match, { kind: 'venue', venue });
    },
  ],
  guest: [
    1,
    ({ run, phone, match }) => {
      const name = `Guest ${run.actions.length}`;
      phone.save('athletes', anAthlete(run.league.teamB, { name }));
      run.noteAction(phone, match, { kind: 'guest' });
    },
  ],

  answer: [
    22,
    withRequest(async (request, run) => {
      await (request.hasArrived || run.deliver(request));
      await request.answer();
    }),
  ],
  deliverSlowly: [5, withRequest((request, run) => run.deliver(request))],
  dropRequest: [3, withRequest(request => request.lose())],
  loseReply: [
    4,
    withRequest(async (request, run) => {
      await run.deliver(request);
      request.lose();
    }),
  ],
  repeatOldRequest: [
    3,
    async ({ run, pick }) => {
      const request = pick(run.delivered);
      await (request && run.deliver(request));
    },
  ],
  catchUp: [8, ({ run, phone }) => run.catchUp(phone)],
  timer: [4, ({ phone }) => phone.fireTimers()],
  returnToApp: [2, ({ phone }) => phone.returnToApp()],

  kill: [4, ({ phone }) => phone.kill()],
  // A tap's own write is spared: it is handed to the database before the screen paints.
  killWhileStoring: [
    3,
    ({ phone }) => {
      phone.disk.onWrite = ([[operation, table]]) => {
        if (operation !== 'create' || table !== 'pending_writes') {
          phone.disk.onWrite = () => {};
          phone.kill();
        }
      };
    },
  ],
  expireSession: [
    2,
    ({ run, phone }) =>
      run.server.database
        .updateTable('sessions')
        .set({ expiresAt: 0 })
        .where('tokenHash', '=', fingerprint(phone.disk.strings.get('token')))
        .execute(),
  ],
  signInAgain: [
    4,
    ({ run, phone }) =>
      phone.select(selectSessionPhase) === 'expired' &&
      phone.signIn(run.accountOn(phone)),
  ],
  signOutAndIn: [
    1,
    async ({ run, phone }) => {
      phone.disk.onWrite = () => {};
      await phone.dispatch(signOut());
      await phone.signIn(run.accountOn(phone));
      await run.openMatches(phone);
    },
  ],
  retry: [
    2,
    withStuck((stuck, { phone }) => {
      phone.dispatch(retryWrites([stuck]));
    }),
  ],
  discard: [
    1,
    withStuck(async (stuck, { run, phone }) => {
      phone.disk.onWrite = () => {};
      await phone.dispatch(discardWrite(stuck));
      writesOf(stuck).forEach(write => run.discardedIds.add(write.id));
    }),
  ],
};
