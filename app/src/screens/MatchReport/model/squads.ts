import {
  readLineUp,
  type Athlete,
  type LineUpEntry,
  type Side,
} from '@league/rules';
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

export const lineUpOf = ({
  sheet,
  athletes,
  report,
}: OpenMatch): Map<string, LineUpEntry> =>
  readLineUp(sheet, [...athletes.values()], report);

/** Each side by shirt number, then by name, so that nobody's place moves during the match. */
export const squadsOf = (open: OpenMatch): Record<Side, SquadMember[]> => {
  const lineUp = lineUpOf(open);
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
