import {
  otherSide,
  nameShortener,
  readReport,
  writeMinute,
  type SharedMatch,
  type Side,
} from '@league/rules';
import { isolated } from '../text/direction';
import { drawnAthleteName } from '../text/names';
import { cardTexts, TOTAL_NAMES } from '../texts';

/** One athlete's part in one kind of event. */
export interface Credit {
  name: string;
  /** For a crowded card. */
  shortName: string;
  number: number | null;
  isOwnGoal: boolean;
  /** One per event, such as 45+3; empty where no minute was entered. */
  minutes: string[];
}

export type CreditKind = 'goal' | 'assist' | 'save' | 'yellow' | 'red';

export interface CreditSection extends Record<Side, Credit[]> {
  kind: CreditKind;
  label: string;
}

const LABELS: [CreditKind, string][] = [
  ['goal', TOTAL_NAMES.scorers],
  ['assist', TOTAL_NAMES.assists],
  ['save', TOTAL_NAMES.saves],
  ['yellow', cardTexts.yellow],
  ['red', cardTexts.red],
];

/** Who did what, without the empty sections. An own goal is under the team that it counts for. */
export const readCredits = (shared: SharedMatch): CreditSection[] => {
  const athletes = new Map(shared.athletes.map(each => [each.id, each]));
  const shorten = nameShortener(
    shared.athletes.map(drawnAthleteName),
    'initial',
  );
  const { timeline } = readReport(shared.match, shared.events);

  const creditsOf = (kind: CreditKind, side: Side): Credit[] => {
    const credits = new Map<string, Credit>();
    for (const entry of timeline) {
      const isOwnGoal = entry.type === 'own_goal';
      const isOfKind = (isOwnGoal ? 'goal' : entry.type) === kind;
      const event = kind === 'assist' ? entry.assist : isOfKind && entry.event;
      if (event && (isOwnGoal ? otherSide(entry.side) : entry.side) === side) {
        const key = `${entry.type} ${event.athleteId}`;
        const athlete = athletes.get(event.athleteId ?? '');
        const credit = credits.get(key) ?? {
          name: athlete?.name ?? cardTexts.unknownAthlete,
          shortName: athlete
            ? shorten(drawnAthleteName(athlete))
            : cardTexts.unknownAthlete,
          number: athlete?.number ?? null,
          isOwnGoal,
          minutes: [],
        };
        credit.minutes.push(writeMinute(entry.event));
        credits.set(key, credit);
      }
    }
    return [...credits.values()];
  };

  // An awarded match's goals and assists count for nobody.
  const shown = LABELS.filter(
    ([kind]) => !shared.match.award || (kind !== 'goal' && kind !== 'assist'),
  );
  return shown
    .map(([kind, label]) => ({
      kind,
      label,
      home: creditsOf(kind, 'home'),
      away: creditsOf(kind, 'away'),
    }))
    .filter(({ home, away }) => home.length + away.length > 0);
};

/** What follows a name: the minutes where all are known and wanted, or else how many times. */
export const creditFigures = (
  kind: CreditKind,
  { minutes }: Credit,
  withMinutes: boolean,
): string[] => {
  const isTimed = kind !== 'assist' && kind !== 'save';
  if (withMinutes && isTimed && !minutes.includes('')) {
    return minutes.map(minute => `${minute}’`);
  }
  return minutes.length > 1 || kind === 'save' ? [`×${minutes.length}`] : [];
};

/** One side of a section as plain text, a line per athlete. */
export const creditLines = (section: CreditSection, side: Side): string[] =>
  section[side].map(credit =>
    [
      isolated(credit.name),
      ...creditFigures(section.kind, credit, true),
      ...(credit.isOwnGoal ? [cardTexts.ownGoal] : []),
    ].join(' '),
  );
