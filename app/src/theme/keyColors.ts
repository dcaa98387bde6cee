import { contrast } from '@league/cards';
import { colors } from '.';

const TINT = 0.2;
const EDGE_CONTRAST = 3;

const mix = (from: string, to: string, share: number): string => {
  const channel = (at: number): string => {
    const [a = 0, b = 0] = [from, to].map(hex =>
      parseInt(hex.slice(at, at + 2), 16),
    );
    return Math.round(a + (b - a) * share)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${channel(1)}${channel(3)}${channel(5)}`;
};

const visibleOnPanel = (color: string): string =>
  contrast(color, colors.card) >= EDGE_CONTRAST
    ? color
    : visibleOnPanel(mix(color, colors.ink, 0.1));

interface KeyColors {
  backgroundColor: string;
  borderColor: string;
}

/** A key in a team's colour. A dark one is lightened until its edge stands out from the panel. */
export const keyColors = (teamColor: string): KeyColors => ({
  backgroundColor: mix(colors.card, teamColor, TINT),
  borderColor: visibleOnPanel(teamColor),
});
