import type { PublicTeam } from '@league/rules';
import type { ReactElement } from 'react';
import { Disc } from './Disc';
import { Picture } from './Picture';
import { usePicture } from './usePicture';

interface TeamBadgeProps {
  team: Omit<PublicTeam, 'name'>;
  size?: number;
}

/** Hidden from screen readers: show the team's name beside it. */
export const TeamBadge = ({
  team,
  size = 40,
}: TeamBadgeProps): ReactElement => {
  const crest = usePicture(team.id, team.crestUrl);
  return crest ? (
    <Picture kind="teams" uri={crest} size={size} />
  ) : (
    <Disc color={team.color} letters={team.shortName} size={size} />
  );
};
