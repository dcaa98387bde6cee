import { athleteSchema, type Athlete } from '@league/rules';
import { z } from 'zod';
import { typedNumber } from '../../components/Input/TextField';
import { athleteTexts } from '../../texts/setup';
import { photoChange } from '../Photo/PhotoField';

const { name, nickname, number, position, birthYear, teamId } =
  athleteSchema.shape;

export const athleteForm = z.object({
  name,
  number: typedNumber(number),
  birthYear: typedNumber(birthYear).refine(
    year => year === null || year <= new Date().getFullYear(),
    athleteTexts.birthYearAhead,
  ),
  teamId,
  position,
  nickname,
  photo: photoChange,
});

export const athleteValues = (
  athlete: Partial<Athlete>,
): z.input<typeof athleteForm> => ({
  name: athlete.name ?? '',
  nickname: athlete.nickname ?? '',
  position: athlete.position ?? null,
  teamId: athlete.teamId ?? null,
  photo: 'unchanged',
  number: String(athlete.number ?? ''),
  birthYear: String(athlete.birthYear ?? ''),
});
