import { useAppNavigation } from './hooks';
import { useTierGate } from './useTierGate';

interface OpenNew {
  team: () => void;
  athlete: (teamId?: string) => void;
  championship: () => void;
  match: (championshipId: string) => void;
}

/** Opens the empty editors of a group, each behind its tier limit. */
export const useOpenNew = (groupId: string): OpenNew => {
  const gate = useTierGate();
  const { navigate } = useAppNavigation();
  return {
    team: () =>
      gate({ kind: 'team', groupId }, () =>
        navigate('TeamEditor', { groupId }),
      ),
    athlete: teamId =>
      gate({ kind: 'athlete', groupId }, () =>
        navigate('AthleteEditor', teamId ? { groupId, teamId } : { groupId }),
      ),
    championship: () =>
      gate({ kind: 'championship', groupId }, () =>
        navigate('ChampionshipEditor', { groupId }),
      ),
    match: championshipId =>
      gate({ kind: 'match', groupId, championshipId }, () =>
        navigate('MatchEditor', { championshipId }),
      ),
  };
};
