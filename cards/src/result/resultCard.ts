import type { SharedMatch } from '@league/rules';
import clamp from 'lodash-es/clamp.js';
import { AREA, divider, frame, heading, panel, type Card } from '../frame';
import type { Markup } from '../svg';
import { isolated } from '../text/direction';
import { write, writeRuns, type Run } from '../text/write';
import { awardText, cardTexts, dotted, kickoffText } from '../texts';
import tokens from '../tokens.json';
import { layOutCredits, type CreditLayout } from './creditLayout';
import { creditLines, readCredits, type CreditSection } from './credits';
import { creditIcon } from './icons';
import {
  drawScoreboard,
  SCOREBOARD_HEIGHT,
  scoreText,
  type Crests,
} from './scoreboard';

const TOP = 196;
const GAP = 20;
/** From the middle of the card to each side's names. */
const SPINE = 66;

const drawCredits = (layout: CreditLayout, top: number): Markup => {
  const { font, lineHeight, sections, height } = layout;
  let sectionTop = top;
  const drawn = sections.map(section => {
    const middle = sectionTop + section.height / 2;
    const column = (lines: Run[][], direction: -1 | 1): Markup[] =>
      lines.map((runs, index) =>
        writeRuns(runs, {
          ...font,
          x: AREA.middle + SPINE * direction,
          y: middle + (index - (lines.length - 1) / 2) * lineHeight,
          anchor: direction < 0 ? 'end' : 'start',
        }),
      );
    const line = sectionTop > top ? divider(sectionTop) : '';
    sectionTop += section.height;
    return [
      line,
      creditIcon(section.kind, AREA.middle, middle - 13),
      write(section.label, {
        x: AREA.middle,
        y: middle + 24,
        anchor: 'middle',
        face: 'semibold',
        size: 22,
        fill: tokens.colors.muted,
      }),
      ...column(section.home, -1),
      ...column(section.away, 1),
    ].join('');
  });
  return sections.length ? panel({ y: top, height }) + drawn.join('') : '';
};

const scorersText = (
  shared: SharedMatch,
  sections: readonly CreditSection[],
): string[] =>
  sections
    .filter(section => section.kind === 'goal')
    .flatMap(goals =>
      (['home', 'away'] as const)
        .filter(side => goals[side].length)
        .map(
          side =>
            `${isolated(shared[`${side}Team`].name)}: ${creditLines(goals, side).join(', ')}`,
        ),
    );

/** The title in the parts between which a line may break. */
export const resultTitleParts = (shared: SharedMatch): string[] => [
  isolated(shared.homeTeam.name),
  scoreText(shared),
  isolated(shared.awayTeam.name),
  ...(shared.match.award ? [`(${cardTexts.awarded})`] : []),
];

/** The scoreboard takes whatever height the names below it leave. */
export const drawResultCard = (
  shared: SharedMatch,
  crests: Crests = {},
): Card => {
  const { match, homeTeam, awayTeam, championshipName } = shared;
  const sections = readCredits(shared);
  const room = AREA.bottom - TOP - GAP;
  const layout = layOutCredits(sections, room - SCOREBOARD_HEIGHT.least);
  const height = clamp(
    room - layout.height,
    SCOREBOARD_HEIGHT.least,
    SCOREBOARD_HEIGHT.most,
  );
  const y = TOP + (room - layout.height - height) * 0.4;
  const whenAndWhere = dotted(kickoffText(match.kickoff), match.venue);
  return {
    title: resultTitleParts(shared).join(' '),
    description: dotted(
      match.award
        ? awardText(match.award, { home: homeTeam, away: awayTeam })
        : cardTexts.status[match.status],
      championshipName,
      whenAndWhere,
      ...scorersText(shared, sections),
    ),
    svg: frame(
      shared.showsFooter,
      heading(championshipName, whenAndWhere),
      drawScoreboard(shared, crests, { y, height }),
      drawCredits(layout, y + height + GAP),
    ),
  };
};
