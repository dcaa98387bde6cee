import mapValues from 'lodash-es/mapValues.js';
import { fingerprint } from '../../../server/src/access/secrets';
import {
  aMark,
  anAthlete,
  anEvent,
} from '../../../server/test/support/records';
import { discardWrite, retryWrites } from '../../src/store/actions/queue';
import { loadAndSave, save } from '../../src/store/actions/save';
import { signOut } from '../../src/store/actions/session';
import {
  selectAthletes,
  selectSessionPhase,
  selectStuckWrites,
} from '../../src/store/selectors';
import { writesOf } from '../../src/sync/queue';
import { DAY } from '../support/phone';

// Each step gets the run, one of its phones, one of its matches, and `pick`, which chooses from a
// list by the step's seeded numbers.

const saveEvent = ({ run, phone, match }, event) => {
  const { id, type, teamId, athleteId, minute, deleted, relatedEventId } =
    event;
  const knewOfFinish = phone.sheet(match).match.declaredStatus === 'finished';
  if (!phone.dispatch(save('events', event))) {
    run.enteredAt[id] ??= Date.now();
    run.noteAction(phone, match, {
      kind: 'event',
      id,
      type,
      teamId,
      athleteId,
      minute,
      knewOfFinish,
      recorder: phone,
      deleted: Boolean(deleted),
      goalId: relatedEventId ?? undefined,
      enteredAt: run.enteredAt[id],
    });
  }
};

const athletesOn = ({ run, phone }) =>
  phone
    .select(selectAthletes, run.league.group.id)
    .filter(({ teamId }) => run.league.championship.teamIds.includes(teamId));

/** Far enough apart that only events of the same minute look alike. */
const nextMinute = ({ run }) => ({ minute: (run.actions.length * 4) % 128 });

const record = (types: string[]) => step => {
  const { match, pick } = step;
  saveEvent(
    step,
    anEvent(match, pick(types), pick(athletesOn(step)), nextMinute(step)),
  );
};

const withEvent = (filter, change) => step => {
  const event = step.pick(step.phone.sheet(step.match).events.filter(filter));
  if (event) {
    const mate = step.pick(
      athletesOn(step).filter(({ teamId }) => teamId === event.teamId),
    );
    saveEvent(
      step,
      change(
        event,
        mate ?? { id: event.athleteId, teamId: event.teamId },
        step.match,
      ),
    );
  }
};

const EDITS = {
  teams: ({ count }) => [{ name: `Team ${count}` }, { shortName: `T${count}` }],
  athletes: ({ count }) => [
    { nickname: `Nick ${count}` },
    { number: count % 100 },
  ],
  championships: ({ count, teamIds }) => [
    { seasonLabel: `Season ${count}` },
    { ptsWin: count % 100 },
    { teamIds },
  ],
};

const DELETIONS = mapValues(EDITS, () => () => [{ deleted: true }]);

/** The recorded matches' championship keeps its teams, and the other one changes freely. */
const changeSetUp =
  changes =>
  async ({ run, phone, pick }) => {
    const { ledger } = phone.store.getState().replica;
    const { kind, id, groupId } = pick(
      Object.keys(changes).flatMap(each =>
        [...ledger[each].values()]
          .filter(
            stored =>
              !stored.deleted && stored.id !== run.league.championship.id,
          )
          .map(stored => ({ ...stored, kind: each })),
      ),
    );
    const count = run.actions.length;
    const teamIds = [...ledger.teams.keys()].sort().slice(count % 3);
    const fields = pick(changes[kind]({ count, teamIds }));
    if (
      !(await phone.dispatch(
        loadAndSave([{ kind, record: { id, groupId, ...fields } }]),
      ))
    ) {
      run.noteAction(phone, null, { kind, id, fields });
    }
  };

const withRequest = act => async step => {
  const { run, phone, pick } = step;
  const request = pick(phone.network.held);
  await (request &&
    (run.cutOff.has(phone) ? request.lose() : act(request, run)));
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
      saveEvent(
        step,
        anEvent(match, pick(['yellow', 'red']), athlete, nextMinute(step)),
      );
    },
  ],
  // What another phone recorded, whether or not this one has heard of it.
  twin: [
    4,
    step => {
      const { run, phone, match, pick } = step;
      const { type, teamId, athleteId, minute } =
        pick(
          run.actions
            .filter(
              action => action.minute !== undefined && action.type !== 'assist',
            )
            .filter(action => action.match === match && action.phone !== phone)
            .slice(-3),
        ) ?? {};
      if (type) {
        saveEvent(
          step,
          anEvent(match, type, { id: athleteId, teamId }, { minute }),
        );
      }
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
      const { match: shown, events } = phone.sheet(match);
      const isKickOff =
        !shown.lineUpFixed &&
        [shown.declaredStatus, status].every(each =>
          ['scheduled', 'in_progress'].includes(each),
        );
      expect(await phone.setStatus(match, status)).toBeNull();
      run.noteAction(phone, match, {
        kind: 'status',
        status,
        isKickOff,
        score: `${shown.homeGoals}–${shown.awayGoals}`,
        seenIds: events
          .filter(event => !event.deleted && !event.heldFor)
          .map(event => event.id),
      });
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
    ({ run, phone }) => {
      const name = `Guest ${run.actions.length}`;
      phone.save('athletes', anAthlete(run.league.teamB, { name }));
      run.noteAction(phone, null, { kind: 'guest' });
    },
  ],
  editSetUp: [6, changeSetUp(EDITS)],
  deleteSetUp: [2, changeSetUp(DELETIONS)],

  backUp: [2, ({ run }) => run.backUp()],
  restore: [1, ({ run }) => run.restore()],
  changeClock: [
    2,
    ({ run, phone, pick }) => {
      if (!run.cutOff.has(phone)) {
        run.cutOff.add(phone);
        phone.clockError += pick([DAY, -DAY]);
      }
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
      run.discarded.push(...writesOf(stuck));
    }),
  ],
};
