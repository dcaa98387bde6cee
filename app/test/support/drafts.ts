import { EVENT_TYPES, MATCH_STATUSES, RECORD_KINDS } from '@league/rules';
import { newId } from '../../../server/test/support/records';

/** Each kind's records as a list, deleted ones too. Events and marks only of loaded sheets. */
export const recordsIn = ({ matches, sheets, ...flat }) => {
  const all = (maps, read) => [...maps.values()].flatMap(read);
  return {
    ...Object.fromEntries(
      RECORD_KINDS.map(kind => [kind, [...(flat[kind]?.values() ?? [])]]),
    ),
    matches: all(matches, season => [...season.values()]),
    events: all(sheets, rows => rows.events),
    attendance: all(sheets, rows => rows.attendance),
  };
};

/** A new record, or one of `edits` to a stored one. */
const createOrEdit = (pick, stored, parentField, created, edits) => {
  const record = pick([null, ...stored, ...stored]);
  return record
    ? { id: record.id, [parentField]: record[parentField], ...pick(edits) }
    : { id: newId(), ...created };
};

const RETIRING = [{ deleted: true }, { deleted: true }, { archived: true }];

/** For each kind, a write that a user might make, allowed or not. `pick` chooses from a list. */
export const DRAFTS = {
  groups: ({ groups: [{ id }] }, pick) => ({
    id,
    ...pick([{ name: pick(['Mondays', 'Fridays']) }, { modality: 'society' }]),
  }),

  teams: ({ groups: [group], teams }, pick) =>
    createOrEdit(
      pick,
      teams,
      'groupId',
      { groupId: group.id, name: 'Bears', shortName: 'BEA', color: '#123456' },
      [
        ...RETIRING,
        { name: pick(['Lions', 'Tigers']) },
        { shortName: pick(['LIO', 'TIG']) },
        { crestUrl: pick([null, 'https://example.com/crest.png']) },
      ],
    ),

  athletes: ({ groups: [group], teams, athletes }, pick) =>
    createOrEdit(
      pick,
      athletes,
      'groupId',
      { groupId: group.id, name: 'Guest', teamId: pick(teams).id },
      [...RETIRING, { teamId: pick(teams).id }, { number: pick([7, 9, null]) }],
    ),

  championships: ({ groups: [group], teams, championships }, pick) => {
    const ids = teams.map(team => team.id);
    const teamIds = pick([ids, ids.slice(0, 2), ids.slice(-2)]);
    return createOrEdit(
      pick,
      championships,
      'groupId',
      { groupId: group.id, name: 'Cup', year: 2026, format: 'league', teamIds },
      [{ deleted: true }, { teamIds }, { teamIds }, { ptsWin: pick([2, 3]) }],
    );
  },

  dayTeams: ({ teams, athletes, championships }, pick) => ({
    championshipId: pick(championships).id,
    day: pick(['2026-05-03', '2026-05-10']),
    places: [pick(athletes), pick(athletes)].map(({ id }) => ({
      athleteId: id,
      ...pick([{ out: true }, { teamId: pick(teams).id }]),
    })),
  }),

  matches: ({ teams, championships, matches }, pick) => {
    const sides = { homeTeamId: pick(teams).id, awayTeamId: pick(teams).id };
    return createOrEdit(
      pick,
      matches,
      'championshipId',
      {
        championshipId: pick(championships).id,
        kickoff: '2026-05-10T10:00:00-03:00',
        shareToken: newId(),
        ...sides,
      },
      [
        sides,
        sides,
        { venue: pick(['North pitch', null]) },
        { award: pick([null, { to: 'away', goals: 3 }]) },
        { status: 'cancelled' },
        ...MATCH_STATUSES.map(status => ({ status })),
      ],
    );
  },

  attendance: ({ matches, athletes }, pick) => {
    const match = pick(matches);
    return {
      matchId: match.id,
      athleteId: pick(athletes).id,
      teamId: pick([match.homeTeamId, match.awayTeamId]),
      ...pick([
        { present: true },
        { present: false },
        { present: true, deleted: true },
      ]),
    };
  },

  events: ({ matches, athletes, events }, pick) => {
    const match = pick(matches);
    const stored = pick([null, ...events]);
    if (stored && pick([true, false])) {
      return { ...stored, deleted: !stored.deleted };
    }
    return {
      id: newId(),
      matchId: match.id,
      type: pick(EVENT_TYPES),
      teamId: pick([match.homeTeamId, match.awayTeamId]),
      athleteId: pick(athletes).id,
      relatedEventId: stored?.id,
    };
  },

  adjustments: ({ teams, championships, adjustments }, pick) =>
    createOrEdit(
      pick,
      adjustments,
      'championshipId',
      {
        championshipId: pick(championships).id,
        teamId: pick(teams).id,
        points: -3,
        reason: 'Fielded a suspended athlete',
      },
      [{ deleted: true }, { points: 1 }],
    ),
};
