import type { Athlete, AthleteTotals, PublicTeam } from '@league/rules';
import { lettersBadge, photoFrame } from './badge';
import { AREA, frame, glow, panel, type Card } from './frame';
import { element, type Markup } from './svg';
import { drawable, drawnAthleteName } from './text/names';
import { write, writeFitted } from './text/write';
import { cardTexts, dotted, TOTAL_NAMES } from './texts';
import tokens from './tokens.json';

const { colors } = tokens;

export interface PlayerCardData {
  athlete: Pick<Athlete, 'name' | 'nickname' | 'number' | 'position'>;
  team: Pick<PublicTeam, 'name' | 'color'> | null;
  groupName: string;
  totals: AthleteTotals;
  /** An address that needs no network. Without it the card shows initials. */
  photo: string | null;
  showsFooter: boolean;
}

const LEADING = ['played', 'scorers', 'assists'] as const;
const FURTHER = ['saves', 'yellow', 'red', 'fouls'] as const;
const GAP = 20;

const initialsOf = (name: string): string =>
  name
    .split(' ')
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

const tiles = (
  keys: readonly (keyof AthleteTotals)[],
  totals: AthleteTotals,
  { y, height, fill }: { y: number; height: number; fill: string },
): Markup => {
  const width = (AREA.width - GAP * (keys.length - 1)) / keys.length;
  return keys
    .map((key, index) => {
      const x = AREA.left + (width + GAP) * index;
      const centred = { x: x + width / 2, anchor: 'middle' } as const;
      return (
        panel({ x, y, width, height }, colors.lineStrong) +
        writeFitted(
          String(totals[key]),
          {
            ...centred,
            y: y + height * 0.4,
            face: 'bold',
            size: Math.round(height * 0.44),
            fill,
          },
          { width: width - 32, smallest: 32 },
        ) +
        write(TOTAL_NAMES[key], {
          ...centred,
          y: y + height * 0.78,
          face: 'semibold',
          size: 28,
          fill: colors.muted,
        })
      );
    })
    .join('');
};

const portrait = (
  { athlete, team, photo }: PlayerCardData,
  name: string,
): Markup => {
  const color = team?.color ?? colors.action;
  const circle = { cx: AREA.middle, cy: 300, r: 184 };
  const corner = { y: 150, face: 'bold', fill: colors.gold } as const;
  return [
    glow('team', color, 0.5, { cx: 540, cy: 330, rx: 480, ry: 274 }),
    photo
      ? photoFrame(photo, color, { x: 378, y: 90, width: 324, height: 432 })
      : element('circle', {
          ...circle,
          r: circle.r + 12,
          fill: colors.screen,
        }) + lettersBadge(initialsOf(name), color, circle),
    athlete.number === null
      ? ''
      : write(athlete.number, { ...corner, x: 104, size: 136 }),
    athlete.position
      ? write(athlete.position, { ...corner, x: 976, size: 56, anchor: 'end' })
      : '',
  ].join('');
};

export const drawPlayerCard = (data: PlayerCardData): Card => {
  const { athlete, totals } = data;
  const centred = { x: AREA.middle, anchor: 'middle' } as const;
  const width = AREA.width - 80;
  const nickname = drawable(athlete.nickname ?? '');
  const name = drawable(athlete.name) || nickname || drawnAthleteName(athlete);
  const about = dotted(
    nickname && nickname !== name && `“${nickname}”`,
    drawable(data.team?.name ?? ''),
  );
  return {
    title: athlete.name,
    description: dotted(
      athlete.number === null ? null : cardTexts.shirtNumber(athlete.number),
      about,
      ...[...LEADING, ...FURTHER].map(
        key => `${TOTAL_NAMES[key]} ${totals[key]}`,
      ),
    ),
    svg: frame(
      data.showsFooter,
      panel({ y: 56, height: 690 }, colors.gold),
      portrait(data, name),
      writeFitted(
        name,
        { ...centred, y: about ? 588 : 620, face: 'bold', size: 84 },
        { width, smallest: 36 },
      ),
      writeFitted(
        about,
        { ...centred, y: 678, face: 'semibold', size: 36, fill: colors.gold },
        { width, smallest: 24 },
      ),
      writeFitted(
        dotted(cardTexts.career, data.groupName),
        { ...centred, y: 800, face: 'semibold', size: 30, fill: colors.muted },
        { width, smallest: 24 },
      ),
      tiles(LEADING, totals, { y: 848, height: 224, fill: colors.amber }),
      tiles(FURTHER, totals, { y: 1092, height: 170, fill: colors.ink }),
    ),
  };
};
