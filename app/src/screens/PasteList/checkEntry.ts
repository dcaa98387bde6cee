import { athleteSchema, teamSchema, type Athlete } from '@league/rules';
import { pasteTexts } from '../../texts/pasteList';
import { athleteForm } from '../Athlete/athleteForm';
import type { Entry, Numbering } from './reading/rows';
import { readPosition } from './reading/words';

export type Details = Pick<
  Athlete,
  'name' | 'nickname' | 'number' | 'position' | 'birthYear'
>;

const typedDetails = athleteForm
  .pick({ name: true, nickname: true, number: true, birthYear: true })
  .extend({ position: athleteSchema.shape.position });

/** The year of a date in any order. With two digits it is the last part, and in the past. */
const yearOf = (typed: string): string => {
  const short = /^\d\d?[\s/.-]\w+[\s/.-](\d\d)$/.exec(typed)?.[1];
  if (short) {
    const isAhead = Number(`20${short}`) > new Date().getFullYear();
    return `${isAhead ? 19 : 20}${short}`;
  }
  return /\b\d{4}\b/.exec(typed)?.[0] ?? typed;
};

/** Holds a row to the rules of the athlete's form, which word the cause. */
export const checkEntry = (
  entry: Entry,
  numbering: Numbering | undefined,
): { details: Details; team: string } | { cause: string } => {
  const position = entry.position ? readPosition(entry.position) : null;
  if (position === undefined) {
    return { cause: pasteTexts.causes.position(entry.position ?? '') };
  }
  const number = entry.number || (numbering === 'shirts' && entry.leading);
  const { data, error } = typedDetails.safeParse({
    name: entry.name,
    nickname: entry.nickname,
    number: (number || '').replace(/^#|[.,]0+$/g, ''),
    birthYear: yearOf(entry.birthYear ?? ''),
    position,
  });
  if (error) {
    return { cause: error.issues[0]?.message ?? error.message };
  }
  const team = entry.team ? teamSchema.shape.name.safeParse(entry.team) : null;
  return team?.error
    ? { cause: pasteTexts.causes.team(team.error.issues[0]?.message ?? '') }
    : { details: data, team: team?.data ?? '' };
};
