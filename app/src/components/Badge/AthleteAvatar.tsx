import type { PublicAthlete } from '@league/rules';
import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { Disc } from './Disc';

interface AthleteAvatarProps {
  athlete: Omit<PublicAthlete, 'id'> & { photoUrl?: string | null };
  size?: number;
}

/** The photo, or else the shirt number, or else the name's first letter. */
export const AthleteAvatar = ({
  athlete,
  size = 40,
}: AthleteAvatarProps): ReactElement => (
  <Disc
    color={colors.raised}
    letters={String(athlete.number ?? [...athlete.name][0] ?? '').toUpperCase()}
    pictureUrl={athlete.photoUrl}
    size={size}
  />
);
