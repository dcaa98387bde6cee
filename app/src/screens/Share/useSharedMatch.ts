import { toSharedMatch, type Match, type SharedMatch } from '@league/rules';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAthletes,
  selectChampionship,
  selectGroup,
  selectTeam,
} from '../../store/selectors';
import { useMatchSheet } from '../../store/sheetHooks';

/** A match on this phone as its link shows it, pending changes included. Undefined while loading. */
export const useSharedMatch = (
  match: Match | undefined,
): SharedMatch | undefined => {
  const sheet = useMatchSheet(match?.id);
  const setting = useStoreSelector(state => {
    const group = selectGroup(state, match?.groupId);
    const championship = selectChampionship(state, match?.championshipId);
    const homeTeam = selectTeam(state, match?.homeTeamId);
    const awayTeam = selectTeam(state, match?.awayTeamId);
    return group && championship && homeTeam && awayTeam
      ? {
          championshipName: championship.name,
          homeTeam,
          awayTeam,
          athletes: selectAthletes(state, group.id),
          tier: group.tier,
        }
      : undefined;
  }, shallowEqual);
  return useMemo(
    () => sheet && setting && toSharedMatch(sheet, setting),
    [sheet, setting],
  );
};
