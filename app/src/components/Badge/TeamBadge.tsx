import type { PublicTeam } from '@league/rules';
import type { ReactElement } from 'react';
import { Disc } from './Disc';
import { PictureOr } from './PictureOr';

interface TeamBadgeProps {
  team: Omit<PublicTeam, 'name'>;
  size?: number;
}

/** Hidden from screen readers: show the team's name beside it. */
export const TeamBadge = ({
  team,
  size = 40,
}: TeamBadgeProps): ReactElement => (
  <PictureOr kind="teams" id={team.id} url={team.crestUrl} size={size}>
    <Disc color={team.color} letters={team.shortName} size={size} />
  </PictureOr>
);
