import { drawResultCard, type Card } from '@league/cards';
import type { SharedMatch } from '@league/rules';
import { useMemo } from 'react';
import { usePicture } from '../../components/Badge/usePicture';

export const useResultCard = (
  shared: SharedMatch | undefined,
): Card | undefined => {
  const home = usePicture(shared?.homeTeam.id, shared?.homeTeam.crestUrl);
  const away = usePicture(shared?.awayTeam.id, shared?.awayTeam.crestUrl);
  return useMemo(
    () => shared && drawResultCard(shared, { home, away }),
    [shared, home, away],
  );
};
