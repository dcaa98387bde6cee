import type { PublicTeam } from '@league/rules';
import type { ReactElement } from 'react';
import { Disc } from './Disc';

interface TeamBadgeProps {
  team: Omit<PublicTeam, 'id' | 'name'>;
  size?: number;
}

/** Hidden from screen readers: show the team's name beside it. */
export const TeamBadge = ({
  team,
  size = 40,
}: TeamBadgeProps): ReactElement => (
  <Disc
    color={team.color}
    letters={team.shortName}
    pictureUrl={team.crestUrl}
    size={size}
  />
);
