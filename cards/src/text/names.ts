import { cardTexts } from '../texts';

/** Inter has no emoji, and XML cannot hold lone surrogates or non-characters. */
const UNDRAWABLE =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}\u{E0020}-\u{E007F}]|\u200D|\uFE0F|\u20E3/gu;

/** What can be drawn of a text. A part of a dotted line that vanishes takes its dot along. */
export const drawable = (text: string): string =>
  text
    .split(' · ')
    .map(part => part.replace(UNDRAWABLE, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join(' · ');

// A name made only of emoji gives way to the next thing that tells who it is.

export const drawnTeamName = (team: {
  name: string;
  shortName?: string;
}): string =>
  drawable(team.name) || drawable(team.shortName ?? '') || cardTexts.team;

export const drawnAthleteName = ({
  name,
  number = null,
}: {
  name: string;
  number?: number | null;
}): string =>
  drawable(name) ||
  (number === null ? cardTexts.athlete : cardTexts.shirtNumber(number));
