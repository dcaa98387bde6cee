import { currentMarks } from '../match/lineUp';
import { readReport, sideOf, type MatchReport } from '../match/report';
import { sortByName } from '../names';
import type {
  Athlete,
  Attendance,
  Championship,
  DayPlace,
  DayTeams,
  Match,
  MatchSheet,
} from '../records/types';
import { byKickoff, isLater, kickoffDay, type Timed } from '../time';
import { readAppearances } from './appearances';

export type BanRules = Pick<Championship, 'redBanMatches' | 'yellowsPerBan'>;

/** Where an athlete who has had a card stands in one championship. */
export interface CardRecord {
  athleteId: string;
  /** The team that they were last listed for. */
  teamId: string;
  /** Towards the next ban. */
  yellows: number;
  /** Above zero while they are suspended. */
  matchesLeft: number;
}

export type CardRecords = ReadonlyMap<string, CardRecord>;

/** What one match's cards bring an athlete. */
export interface Ban {
  athleteId: string;
  matches: number;
  forRed: boolean;
  forYellows: boolean;
}

export const hasSuspensions = (rules: BanRules): boolean =>
  Boolean(rules.redBanMatches || rules.yellowsPerBan);

/** Everyone with a card in `report`: their ban, which may be of no matches, and their yellows after it. */
const judge = (
  report: MatchReport,
  before: CardRecords,
  rules: BanRules,
): (Ban & Omit<CardRecord, 'matchesLeft'>)[] =>
  [...report.athletes]
    .filter(([, { tally }]) => tally.yellow + tally.red > 0)
    .map(([athleteId, { teamId, tally }]) => {
      // The two yellows of a sending-off are punished as the red alone.
      const yellows =
        (before.get(athleteId)?.yellows ?? 0) + Number(tally.yellow === 1);
      const forYellows = yellows === rules.yellowsPerBan;
      const redMatches = tally.red * (rules.redBanMatches ?? 0);
      return {
        athleteId,
        teamId,
        yellows: forYellows ? 0 : yellows,
        matches: redMatches + Number(forYellows),
        forRed: redMatches > 0,
        forYellows,
      };
    });

/** The bans that a match brings, given the records from before it. */
export const bansEarned = (
  report: MatchReport,
  before: CardRecords,
  rules: BanRules,
): Ban[] => judge(report, before, rules).filter(ban => ban.matches > 0);

/** A team that is not in the championship has no matches to serve a ban in. */
const registeredIn = (
  { teamIds }: Pick<Championship, 'teamIds'>,
  { teamId }: Pick<Athlete, 'teamId'>,
): string | undefined => teamIds.find(id => id === teamId);

/**
 * Transfers have no date, so the line-ups tell when one happened: an athlete is with the team
 * that last listed them, until it fields a line-up without them and they are registered elsewhere.
 * The day's teams overrule that for their day, in the games finished since the draw.
 */
const teamAt = (
  match: Match,
  marks: ReadonlyMap<string, Attendance>,
  { athleteId, teamId }: CardRecord,
  registeredTeamId: string | undefined,
  drawn: DayPlace | undefined,
): { teamId: string; isInMatch: boolean } => {
  const own = marks.get(athleteId);
  if (own) {
    return { teamId: own.teamId, isInMatch: true };
  }
  if (drawn?.teamId && !drawn.out) {
    const isInMatch =
      sideOf(match, drawn.teamId) !== null &&
      !isLater(drawn.at, match.statusAt);
    return { teamId, isInMatch };
  }
  const isInMatch = sideOf(match, teamId) !== null;
  return isInMatch &&
    registeredTeamId &&
    registeredTeamId !== teamId &&
    [...marks.values()].some(mark => mark.teamId === teamId)
    ? { teamId: registeredTeamId, isInMatch: false }
    : { teamId, isInMatch };
};

/** In the order given, the finished matches whose cards bear on the match `until`, or else all. */
export const playedBefore = (
  matches: readonly Match[],
  until?: Timed,
): Match[] =>
  matches.filter(
    match =>
      match.status === 'finished' && (!until || byKickoff(match, until) < 0),
  );

/** From the championship's finished matches among `sheets`, carrying on from the `earlier` ones' records. */
export const readCardRecords = (
  championship: BanRules & Pick<Championship, 'id' | 'teamIds'>,
  sheets: Iterable<MatchSheet>,
  athletes: readonly Pick<Athlete, 'id' | 'teamId'>[],
  dayTeams: readonly DayTeams[] = [],
  earlier: CardRecords = new Map(),
): CardRecords => {
  const records = new Map(
    [...earlier].map(([id, record]) => [id, { ...record }]),
  );
  const registered = new Map(
    athletes.map(athlete => [athlete.id, registeredIn(championship, athlete)]),
  );
  const draws = new Map(
    dayTeams
      .filter(({ championshipId }) => championshipId === championship.id)
      .map(({ day, places }) => [day, places]),
  );
  const counted = [...sheets]
    .filter(
      ({ match }) =>
        match.championshipId === championship.id && match.status === 'finished',
    )
    .sort((a, b) => byKickoff(a.match, b.match));

  const banned = new Set(
    [...records.values()].filter(record => record.matchesLeft > 0),
  );
  for (const sheet of counted) {
    const report = readReport(sheet.match, sheet.events);
    const played = new Set<string>();
    for (const { athleteId, teamId, present } of readAppearances(
      sheet,
      report,
    )) {
      const record = records.get(athleteId);
      if (record && present) {
        record.teamId = teamId;
        played.add(athleteId);
      }
    }

    const marks = new Map(
      currentMarks(sheet).map(mark => [mark.athleteId, mark]),
    );
    for (const record of banned) {
      if (!played.has(record.athleteId)) {
        const team = teamAt(
          sheet.match,
          marks,
          record,
          registered.get(record.athleteId),
          draws
            .get(kickoffDay(sheet.match.kickoff))
            ?.find(place => place.athleteId === record.athleteId),
        );
        record.teamId = team.teamId;
        record.matchesLeft -= Number(team.isInMatch);
        if (record.matchesLeft === 0) {
          banned.delete(record);
        }
      }
    }

    for (const { athleteId, teamId, yellows, matches } of judge(
      report,
      records,
      championship,
    )) {
      const record = records.get(athleteId) ?? {
        athleteId,
        teamId,
        yellows,
        matchesLeft: 0,
      };
      record.yellows = yellows;
      record.matchesLeft += matches;
      records.set(athleteId, record);
      if (matches > 0) {
        banned.add(record);
      }
    }
  }
  return records;
};

/** Who is suspended or one card away, by name, each under their registered team. */
export const listCardRecords = (
  championship: BanRules & Pick<Championship, 'teamIds'>,
  records: CardRecords,
  athletes: readonly Athlete[],
): CardRecord[] =>
  sortByName(
    athletes.filter(({ id, archived }) => records.has(id) && !archived),
  )
    .flatMap(athlete => {
      const record = records.get(athlete.id);
      return record
        ? {
            ...record,
            teamId: registeredIn(championship, athlete) ?? record.teamId,
          }
        : [];
    })
    .filter(
      ({ matchesLeft, yellows }) =>
        matchesLeft > 0 || yellows + 1 === championship.yellowsPerBan,
    );
