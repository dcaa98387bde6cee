import { drawResultCard, type Card } from '@league/cards';
import type { SharedMatch } from '@league/rules';
import { useMemo } from 'react';
import { usePictureData } from './usePictureData';

export const useResultCard = (
  shared: SharedMatch | undefined,
): Card | undefined => {
  const home = usePictureData(shared?.homeTeam.crestUrl);
  const away = usePictureData(shared?.awayTeam.crestUrl);
  return useMemo(
    () => shared && drawResultCard(shared, { home, away }),
    [shared, home, away],
  );
};
