import type {
  AthleteTotals,
  Award,
  MatchStatus,
  Side,
  StandingRow,
} from '@league/rules';
import dayjs from 'dayjs';
import compact from 'lodash-es/compact.js';
import { isolated } from './text/direction';

export const APP_NAME = 'League Manager';

export const TOTAL_NAMES: Record<keyof AthleteTotals, string> = {
  played: 'Matches',
  scorers: 'Goals',
  assists: 'Assists',
  saves: 'Saves',
  yellow: 'Yellow cards',
  red: 'Red cards',
  fouls: 'Fouls',
  ownGoals: 'Own goals',
  absences: 'Absences',
};

const status: Record<MatchStatus, string> = {
  scheduled: 'Not started',
  in_progress: 'In progress',
  finished: 'Full time',
  cancelled: 'Cancelled',
};

export const cardTexts = {
  footer: `Made with ${APP_NAME}`,
  status,
  awarded: 'Awarded',
  versus: 'vs',
  unknownAthlete: 'Unknown',
  /** For a text of which nothing can be drawn. */
  undrawable: 'Unnamed',
  ownGoal: '(own goal)',
  yellow: 'Yellow',
  red: 'Red',
  more: (count: number): string => `+${count} more`,
  table: 'Table',
  team: 'Team',
  columns: {
    played: 'P',
    won: 'W',
    drawn: 'D',
    lost: 'L',
    goalsFor: 'GF',
    goalsAgainst: 'GA',
    goalDifference: 'GD',
    points: 'Pts',
  },
  points: (count: number): string => `${count} ${count === 1 ? 'pt' : 'pts'}`,
  athlete: 'Athlete',
  topScorers: 'Top scorers',
  nobodyRanked: 'Nobody is ranked yet',
  firstOf: (shown: number, all: number): string =>
    `Showing the first ${shown} of ${all}`,
  tiedNext: (athletes: number, count: number): string =>
    `${athletes} more with ${count} each`,
  moreAdjustments: (count: number): string =>
    `* And ${count} more points adjustments`,
  career: 'Career',
  shirtNumber: (number: number): string => `Number ${number}`,
};

/** The parts that exist, on one line. */
export const dotted = (
  ...parts: (string | false | null | undefined)[]
): string => compact(parts).map(isolated).join(' · ');

export const resultText = (home: string, score: string, away: string): string =>
  `${isolated(home)} ${score} ${isolated(away)}`;

export const signed = (value: number): string =>
  value > 0 ? `+${value}` : String(value).replace('-', '−');

/** A cell of the table. Only goal difference shows a plus. */
export const figureText = (
  row: StandingRow,
  figure: keyof typeof cardTexts.columns,
): string =>
  figure === 'goalDifference' || row[figure] < 0
    ? signed(row[figure])
    : String(row[figure]);

export const pointsChangeText = (points: number): string =>
  `${signed(points)} ${Math.abs(points) === 1 ? 'point' : 'points'}`;

/** The footnote of a points adjustment, under the table and on its image. */
export const adjustmentText = (
  teamName: string,
  { points, reason }: { points: number; reason: string },
): string => `* ${isolated(teamName)} ${pointsChangeText(points)}: ${reason}`;

export const awardText = (
  { to, goals }: Award,
  teams: Record<Side, { name: string }>,
): string =>
  to === 'neither'
    ? 'Awarded as a loss to both teams'
    : `Awarded ${goals}–0 to ${teams[to].name}`;

/** The day and time on the clock where the match is played, on every device. */
export const kickoffText = (kickoff: string): string =>
  `${dayjs(kickoff.slice(0, 10)).format('ddd D MMM YYYY')}, ${kickoff.slice(11, 16)}`;
