import { TIER_ALLOWANCES, TIER_NAMES } from '@league/rules';
import { useMemo } from 'react';
import { useStoreSelector, type StoreState } from '../../store/hooks';
import {
  selectAthletes,
  selectGroups,
  selectMayWrite,
  selectTeams,
  selectUser,
} from '../../store/selectors';
import { pasteTexts } from '../../texts/pasteList';
import type { ListContext } from './planList';

const countOwnTeams = (state: StoreState): number =>
  selectGroups(state)
    .filter(group => group.ownerId === selectUser(state)?.id)
    .flatMap(group => selectTeams(state, group.id))
    .filter(team => !team.archived).length;

export const useListContext = (
  groupId: string,
): ListContext & { mayAddTeams: boolean } => {
  const athletes = useStoreSelector(state => selectAthletes(state, groupId));
  const teams = useStoreSelector(state => selectTeams(state, groupId));
  const mayAddTeams = useStoreSelector(state =>
    selectMayWrite(state, groupId, 'teams', 'create'),
  );
  const tier = useStoreSelector(state => selectUser(state)?.tier ?? 'free');
  const ownTeams = useStoreSelector(countOwnTeams);
  return useMemo(() => {
    const allowed = TIER_ALLOWANCES[tier].teams;
    return {
      athletes,
      teams,
      mayAddTeams,
      teamRoom: mayAddTeams ? allowed - ownTeams : 0,
      noTeamRoom: mayAddTeams
        ? pasteTexts.causes.teamLimit(TIER_NAMES[tier], allowed)
        : pasteTexts.causes.ownerAddsTeams,
    };
  }, [athletes, teams, mayAddTeams, tier, ownTeams]);
};
