import type { Athlete } from '@league/rules';
import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { Disc } from './Disc';
import { PictureOr } from './PictureOr';

interface AthleteAvatarProps {
  athlete: Pick<Athlete, 'id' | 'name' | 'number' | 'photoUrl'>;
  size?: number;
}

/** The photo, or else the shirt number, or else the name's first letter. */
export const AthleteAvatar = ({
  athlete,
  size = 40,
}: AthleteAvatarProps): ReactElement => (
  <PictureOr kind="athletes" id={athlete.id} url={athlete.photoUrl} size={size}>
    <Disc
      color={colors.raised}
      letters={String(
        athlete.number ?? [...athlete.name][0] ?? '',
      ).toUpperCase()}
      size={size}
    />
  </PictureOr>
);
