import type { RankingRow } from '@league/rules';
import { memo, type ReactElement } from 'react';
import { AthleteAvatar } from '../../components/Badge/AthleteAvatar';
import { ListRow } from '../../components/List/ListRow';
import { AppText } from '../../components/Text/AppText';
import { useAppNavigation } from '../../navigation/hooks';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAthlete,
  selectAthleteNames,
  selectTeam,
} from '../../store/selectors';

export const RankedAthlete = memo(
  ({
    rank,
    athleteId,
    count,
    teamId,
  }: RankingRow & { teamId: string | undefined }): ReactElement | undefined => {
    const navigation = useAppNavigation();
    const athlete = useStoreSelector(state => selectAthlete(state, athleteId));
    const team = useStoreSelector(state => selectTeam(state, teamId));
    const name = useStoreSelector(state =>
      selectAthleteNames(state, athlete?.groupId).get(athleteId),
    );
    return (
      athlete && (
        <ListRow
          title={name ?? athlete.name}
          subtitle={team?.name}
          testID="ranking-row"
          leading={
            <>
              <AppText
                tabular
                weight="semibold"
                className={`min-w-[20px] text-center text-sm ${rank === 1 ? 'text-amber' : 'text-muted'}`}
              >
                {rank}
              </AppText>
              {athlete.photoUrl ? (
                <AthleteAvatar athlete={athlete} size={36} />
              ) : null}
            </>
          }
          trailing={
            <AppText tabular weight="bold" className="pr-1 text-xl text-gold">
              {count}
            </AppText>
          }
          onPress={() => navigation.navigate('AthleteProfile', { athleteId })}
        />
      )
    );
  },
);
