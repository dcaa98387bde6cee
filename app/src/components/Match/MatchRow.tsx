import { dotted, kickoffText } from '@league/cards';
import type { Match, Team } from '@league/rules';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/hooks';
import { useStoreSelector } from '../../store/hooks';
import { selectTeam } from '../../store/selectors';
import { gaps } from '../../theme';
import { StatusBadge } from '../Badge/StatusBadge';
import { TeamBadge } from '../Badge/TeamBadge';
import { Tappable } from '../Button/Tappable';
import { AppText } from '../Text/AppText';

interface SideProps {
  team: Team | undefined;
  goals: number | undefined;
}

const Side = ({ team, goals }: SideProps): ReactElement => (
  <View className="flex-row items-center" style={gaps.small}>
    {team && <TeamBadge team={team} size={28} />}
    <AppText weight="semibold" numberOfLines={1} className="flex-1">
      {team?.name}
    </AppText>
    <AppText tabular weight="bold" className="pr-1 text-xl">
      {goals}
    </AppText>
  </View>
);

interface MatchRowProps {
  match: Match;
  warning?: string;
}

/** A match in a list, which opens its report. */
export const MatchRow = memo(
  ({ match, warning }: MatchRowProps): ReactElement => {
    const navigation = useAppNavigation();
    const home = useStoreSelector(state => selectTeam(state, match.homeTeamId));
    const away = useStoreSelector(state => selectTeam(state, match.awayTeamId));
    const isLive = match.status === 'in_progress';
    const score = isLive || match.status === 'finished' ? match : undefined;
    const hasBadge = isLive || match.status === 'cancelled';

    return (
      <Tappable
        testID="match-row"
        className={`mb-2 rounded-2xl border bg-card p-3 ${isLive ? 'border-gold' : 'border-line'}`}
        style={gaps.small}
        onPress={() =>
          navigation.navigate('MatchReport', { matchId: match.id })
        }
      >
        <View className="flex-row items-center" style={gaps.small}>
          <AppText numberOfLines={1} className="flex-1 text-[13px] text-muted">
            {dotted(kickoffText(match.kickoff), hasBadge ? null : match.venue)}
          </AppText>
          {hasBadge && <StatusBadge match={match} />}
        </View>
        <Side team={home} goals={score?.homeGoals} />
        <Side team={away} goals={score?.awayGoals} />
        {warning ? (
          <AppText className="text-[13px] text-amber">{warning}</AppText>
        ) : null}
      </Tappable>
    );
  },
);
