import { foldName, teamSchema, type Team } from '@league/rules';
import type { z } from 'zod';
import { teamTexts } from '../../texts/setup';
import { photoChange } from '../Photo/PhotoField';

export const teamForm = teamSchema
  .pick({
    name: true,
    shortName: true,
    color: true,
  })
  .extend({ photo: photoChange });

export type TeamValues = z.input<typeof teamForm>;

const KIT_COLORS = Object.keys(teamTexts.colors);

/** The colour that "Blue" or "The Reds" names, or else one that no other team wears, while there is one. */
export const suggestColor = (
  name: string,
  teams: readonly Pick<Team, 'color'>[],
): string => {
  const words = ` ${foldName(name).replace(/s\b/g, '')} `;
  const named = Object.entries(teamTexts.colors)
    .filter(([, label]) => words.includes(` ${foldName(label)} `))
    .sort(([, a], [, b]) => b.length - a.length);
  return (
    named[0]?.[0] ??
    KIT_COLORS.find(color => teams.every(team => team.color !== color)) ??
    '#FFFFFF'
  );
};

export const blankTeam = (
  teams: readonly Pick<Team, 'color'>[],
): TeamValues => ({
  name: '',
  shortName: '',
  photo: 'unchanged',
  color: suggestColor('', teams),
});

/** "Praia" gives PRA, "Vila Nova" VIN and "Team 2" TE2. */
export const suggestShortName = (name: string): string => {
  const words = name
    .normalize('NFC')
    .toUpperCase()
    .match(/[\p{L}\p{N}]+/gu);
  const [first = '', ...others] = words ?? [];
  const initials = others.slice(0, 2).map(word => [...word][0]);
  return [...[...first].slice(0, 3 - initials.length), ...initials].join('');
};
