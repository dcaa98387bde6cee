import {
  defaultPlaces,
  isPinned,
  readLineUp,
  type Athlete,
  type LineUpEntry,
  type MatchDay,
  type Place,
  type SheetRows,
  type Side,
} from '@league/rules';
import { weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash-es/sortBy.js';
import type { OpenMatch } from './useOpenMatch';

export interface SquadMember {
  athlete: Athlete;
  teamId: string;
  present: boolean;
  isSuspended: boolean;
  /** The worse of their cards. */
  card: 'yellow' | 'red' | null;
}

/** It looks at every athlete of the group, so it is remembered by what an event leaves alone. */
const defaultsFor = weakMapMemoize(
  (
    athletes: OpenMatch['athletes'],
    day: MatchDay,
    attendance: SheetRows['attendance'],
    { home, away }: OpenMatch['teams'],
  ): Place[] =>
    defaultPlaces(
      { match: { homeTeamId: home.id, awayTeamId: away.id }, attendance },
      [...athletes.values()],
      day,
    ),
);

const defaultsOf = ({ athletes, day, sheet, teams }: OpenMatch): Place[] =>
  defaultsFor(athletes, day, sheet.attendance, teams);

type LineUp = ReadonlyMap<string, LineUpEntry>;

export const lineUpOf = weakMapMemoize((open: OpenMatch): LineUp =>
  readLineUp(open.sheet, defaultsOf(open), open.report),
);

/** A finished match that never had a line-up still offers its rosters, for naming the scorers. */
const choicesOf = (open: OpenMatch): LineUp => {
  const { sheet, match, report } = open;
  return match.lineUpFixed && !isPinned(sheet)
    ? readLineUp(
        { ...sheet, match: { ...match, lineUpFixed: false } },
        defaultsOf(open),
        report,
      )
    : lineUpOf(open);
};

/** Each side by shirt number, then by name, so that nobody's place moves during the match. */
export const squadsOf = (
  open: OpenMatch,
  lineUp = choicesOf(open),
): Record<Side, SquadMember[]> => {
  const members: SquadMember[] = [];
  for (const athlete of open.athletes.values()) {
    const entry = lineUp.get(athlete.id);
    if (entry) {
      const tally = open.report.athletes.get(athlete.id)?.tally;
      const card = (tally?.red && 'red') || (tally?.yellow && 'yellow') || null;
      members.push({
        athlete,
        teamId: entry.teamId,
        present: entry.present,
        isSuspended: Boolean(open.cardRecords.get(athlete.id)?.matchesLeft),
        card,
      });
    }
  }
  const ordered = sortBy(members, ({ athlete }) => athlete.number ?? Infinity);
  const squad = (side: Side): SquadMember[] =>
    ordered.filter(({ teamId }) => teamId === open.teams[side].id);
  return { home: squad('home'), away: squad('away') };
};

/** The likely choices first: absent athletes go last, and goalkeepers lead for a save. */
export const inPickingOrder = (
  squad: readonly SquadMember[],
  keepersFirst = false,
): SquadMember[] =>
  sortBy(squad, [
    ({ present }) => !present,
    ({ athlete }) => !(keepersFirst && athlete.position === 'GK'),
  ]);
