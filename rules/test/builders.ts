import { deriveMatch, pinLineUp, withDefaults } from '../src';

let clock = Date.parse('2026-03-14T12:00:00Z');
let serial = 0;

export const tick = () => new Date((clock += 1000)).toISOString();

export const POINTS = { ptsWin: 3, ptsDraw: 1, ptsLoss: 0 };

/** `event('goal', 'A9')` is by athlete 9 of team A; `event('goal', 'A')` has no athlete. */
export const event = (type, who, fields = {}) => {
  const at = tick();
  return {
    id: `event${(serial += 1)}`,
    groupId: 'group',
    matchId: 'match',
    type,
    teamId: who[0],
    athleteId: who.length > 1 ? who : null,
    relatedEventId: null,
    minute: null,
    authorId: 'user',
    deviceId: 'phone',
    notDuplicate: false,
    late: false,
    heldFor: null,
    deleted: false,
    createdAt: at,
    updatedAt: at,
    ...fields,
  };
};

export const assist = (who, goal) =>
  event('assist', who, { relatedEventId: goal.id });

export const changed = (record, fields) => ({
  ...record,
  ...fields,
  updatedAt: tick(),
});

export const mark = (who, fields = {}) => {
  const at = tick();
  return {
    groupId: 'group',
    matchId: 'match',
    athleteId: who,
    teamId: who[0],
    present: true,
    deleted: false,
    createdAt: at,
    updatedAt: at,
    ...fields,
  };
};

export const athlete = (id, fields = {}) => ({
  id,
  name: id,
  teamId: id[0],
  archived: false,
  deleted: false,
  ...fields,
});

export const sheet = (
  events = [],
  { attendance = [], lineUp = [], status = 'scheduled', ...fields } = {},
) => {
  const at = tick();
  const match = withDefaults('matches', {
    id: 'match',
    groupId: 'group',
    championshipId: 'season',
    homeTeamId: 'A',
    awayTeamId: 'B',
    kickoff: '2026-03-14T09:30:00-03:00',
    shareToken: 'token',
    status,
    declaredStatus: status,
    lineUpFixed: status === 'finished',
    statusAt: at,
    createdAt: at,
    updatedAt: at,
    ...fields,
  });
  const pinned = pinLineUp({ match, events, attendance }, lineUp);
  const whole = { match, events, attendance: [...attendance, ...pinned] };
  return { ...whole, match: deriveMatch(whole) };
};

export const finished = (events = [], fields = {}) =>
  sheet(events, { status: 'finished', ...fields });
