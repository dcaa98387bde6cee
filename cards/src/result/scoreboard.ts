import type { SharedMatch, Side } from '@league/rules';
import { crestPlate, lettersBadge } from '../badge';
import { AREA, panel } from '../frame';
import { element, type Markup } from '../svg';
import { textWidth } from '../text/measure';
import { drawnTeamName } from '../text/names';
import { write, writeFitted } from '../text/write';
import { cardTexts } from '../texts';
import tokens from '../tokens.json';

const { colors } = tokens;

/** Addresses that need no network. A team without one shows its short name. */
export type Crests = Partial<Record<Side, string | null>>;

export const SCOREBOARD_HEIGHT = { least: 360, most: 680 } as const;

interface Board {
  y: number;
  height: number;
}

const TEAM_X: Record<Side, number> = { home: 222, away: 858 };

/** A match that has not started has no score, rather than 0–0. */
export const scoreText = ({ match }: SharedMatch): string =>
  match.status === 'scheduled'
    ? cardTexts.versus
    : `${match.homeGoals}–${match.awayGoals}`;

/** Each team's colour, fading from its end of the pitch to the halfway line. */
const teamColorWash = (
  { homeTeam, awayTeam }: SharedMatch,
  { y, height }: Board,
): Markup => {
  const stops = [
    { offset: 0, stopColor: homeTeam.color, stopOpacity: 0.4 },
    { offset: 0.42, stopColor: homeTeam.color, stopOpacity: 0 },
    { offset: 0.58, stopColor: awayTeam.color, stopOpacity: 0 },
    { offset: 1, stopColor: awayTeam.color, stopOpacity: 0.4 },
  ].map(stop => element('stop', stop));
  return (
    element('defs', {}, element('linearGradient', { id: 'wash' }, ...stops)) +
    element('rect', {
      x: AREA.left + 1.5,
      y: y + 1.5,
      width: AREA.width - 3,
      height: height - 3,
      rx: 34.5,
      fill: 'url(#wash)',
    })
  );
};

const pitchMarkings = ({ y, height }: Board): Markup => {
  const r = Math.min(height / 2 - 28, 196);
  const middle = y + height / 2;
  return element(
    'g',
    { fill: 'none', stroke: colors.lineStrong, strokeWidth: 2 },
    element('circle', { cx: AREA.middle, cy: middle, r }),
    element('path', {
      d: `M${AREA.middle} ${y + 2}V${middle - r}M${AREA.middle} ${middle + r}V${y + height - 2}`,
    }),
  );
};

/** Anything but a final score from the pitch is filled amber, so that nobody takes it for one. */
const statusPill = ({ match }: SharedMatch, y: number): Markup => {
  const label = (
    match.award ? cardTexts.awarded : cardTexts.status[match.status]
  ).toUpperCase();
  const font = { face: 'bold', size: 24 } as const;
  const width = textWidth(label, font) + 48;
  const isFinal = match.status === 'finished' && !match.award;
  return (
    element('rect', {
      x: AREA.middle - width / 2,
      y: y - 25,
      width,
      height: 50,
      rx: 25,
      fill: isFinal ? colors.card : colors.amber,
      stroke: isFinal ? colors.gold : colors.amber,
      strokeWidth: 2,
    }) +
    write(label, {
      ...font,
      x: AREA.middle,
      y,
      anchor: 'middle',
      fill: isFinal ? colors.gold : colors.inkDark,
    })
  );
};

export const drawScoreboard = (
  shared: SharedMatch,
  crests: Crests,
  board: Board,
): Markup => {
  const middle = board.y + board.height / 2;
  const r = Math.min(104, board.height * 0.21);
  const badgeY = middle - 56;
  const drawTeam = (side: Side): Markup => {
    const team = shared[`${side}Team`];
    const name = drawnTeamName(team);
    const crest = crests[side];
    const circle = { cx: TEAM_X[side], cy: badgeY, r };
    return (
      (crest
        ? crestPlate(crest, team.color, circle)
        : lettersBadge(team.shortName, team.color, circle)) +
      writeFitted(
        name,
        {
          x: circle.cx,
          y: badgeY + r + 76,
          anchor: 'middle',
          face: 'bold',
          size: 38,
        },
        { width: 280, lines: name.length > 26 ? 3 : 2, smallest: 28 },
      )
    );
  };
  return [
    panel(board, colors.gold),
    teamColorWash(shared, board),
    pitchMarkings(board),
    drawTeam('home'),
    drawTeam('away'),
    writeFitted(
      scoreText(shared),
      {
        x: AREA.middle,
        y: middle - 30,
        anchor: 'middle',
        face: 'bold',
        size: Math.round(Math.min(176, board.height * 0.4)),
      },
      { width: Math.min(332, board.height - 92), smallest: 48 },
    ),
    statusPill(shared, middle + Math.min(96, board.height * 0.21)),
  ].join('');
};
