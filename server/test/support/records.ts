// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { randomBytes } from 'node:crypto';

export const newId = () => randomBytes(12).toString('hex');

let lastTime = 0;

/** Now, and later than every time given before. */
export const tick = () =>
  new Date((lastTime = Math.max(lastTime + 1, Date.now()))).toISOString();

/** The next version of a record. */
export const edited = (record, changes = {}) => ({
  ...record,
  updatedAt: tick(),
  ...changes,
});

const created = (defaults, fields) =>
  edited({ id: newId(), ...defaults }, fields);

export const aGroup = (fields = {}) =>
  created({ name: 'Sunday League', modality: 'field' }, fields);

export const aTeam = (group, fields = {}) =>
  created(
    { groupId: group.id, name: 'Rovers', shortName: 'ROV', color: '#22C55E' },
    fields,
  );

export const anAthlete = (team, fields = {}) =>
  created({ groupId: team.groupId, teamId: team.id, name: 'Alex' }, fields);

export const aChampionship = (teams, fields = {}) =>
  created(
    {
      groupId: teams[0].groupId,
      name: 'Spring Cup',
      year: 2026,
      seasonLabel: 'Spring',
      format: 'league',
      teamIds: teams.map(team => team.id),
    },
    fields,
  );

export const aMatch = (championship, home, away, fields = {}) =>
  created(
    {
      championshipId: championship.id,
      homeTeamId: home.id,
      awayTeamId: away.id,
      kickoff: '2026-05-03T10:00:00-03:00',
      status: 'scheduled',
      shareToken: newId(),
    },
    fields,
  );

/** `by` is an athlete, or a team for an unknown athlete. */
export const anEvent = (match, type, by, fields = {}) =>
  created(
    {
      matchId: match.id,
      type,
      teamId: by.teamId ?? by.id,
      athleteId: by.teamId ? by.id : null,
    },
    fields,
  );

export const aMark = (match, athlete, present, fields = {}) =>
  edited(
    {
      matchId: match.id,
      athleteId: athlete.id,
      teamId: athlete.teamId,
      present,
    },
    fields,
  );

export const anAdjustment = (championship, team, fields = {}) =>
  created(
    {
      championshipId: championship.id,
      teamId: team.id,
      points: -3,
      reason: 'Ineligible athlete',
    },
    fields,
  );

/** `places` are `[athlete, team]`, with no team for someone who is out. */
export const aDay = (championship, places, fields = {}) =>
  edited(
    {
      championshipId: championship.id,
      day: '2026-05-03',
      places: places.map(([athlete, team]) => ({
        athleteId: athlete.id,
        teamId: team?.id,
        out: !team,
      })),
    },
    fields,
  );
