import { kickoffText } from '@league/cards';
import { awardInForce, isToCheck, type Match } from '@league/rules';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/hooks';
import { useStoreSelector } from '../../store/hooks';
import { selectTeam } from '../../store/selectors';
import { gaps } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { StatusBadge } from '../Badge/StatusBadge';
import { TeamBadge } from '../Badge/TeamBadge';
import { Tappable } from '../Button/Tappable';
import { AppText } from '../Text/AppText';

interface SideProps {
  teamId: string;
  isHome?: boolean;
}

const Side = ({ teamId, isHome }: SideProps): ReactElement => {
  const team = useStoreSelector(state => selectTeam(state, teamId));
  const isNarrow = useIsNarrow();
  return (
    <View
      className={`flex-1 items-center ${isHome ? 'flex-row-reverse' : 'flex-row'}`}
    >
      {team && !isNarrow && (
        <View className={isHome ? 'ml-1.5' : 'mr-1.5'}>
          <TeamBadge team={team} size={24} />
        </View>
      )}
      <AppText
        weight="semibold"
        numberOfLines={2}
        className={`flex-1 text-[13px] ${isHome ? 'text-right' : ''}`}
      >
        {team?.name}
      </AppText>
    </View>
  );
};

interface MatchRowProps {
  match: Match;
  /** Above the teams: the kickoff, unless the list has something else or nothing to say. */
  caption?: string | null;
  warning?: string;
  /** A button of its own at the end of the row. */
  action?: ReactNode;
}

/** A match in a list, which opens its report. Between the teams is the score, or the time. */
export const MatchRow = memo(
  ({
    match,
    caption = kickoffText(match.kickoff),
    warning,
    action,
  }: MatchRowProps): ReactElement => {
    const navigation = useAppNavigation();
    const isLive = match.status === 'in_progress';
    const hasScore = isLive || match.status === 'finished';
    const hasBadge =
      isLive ||
      match.status === 'cancelled' ||
      isToCheck(match) ||
      awardInForce(match) !== null;

    return (
      <View
        className={`mb-1.5 flex-row items-center rounded-2xl border bg-card ${isLive ? 'border-gold' : 'border-line'}`}
      >
        <Tappable
          testID="match-row"
          className="min-h-[46px] flex-1 justify-center px-2.5 py-1.5"
          onPress={() =>
            navigation.navigate('MatchReport', { matchId: match.id })
          }
        >
          {caption || hasBadge ? (
            <View className="mb-1 flex-row items-center" style={gaps.small}>
              <AppText numberOfLines={1} className="flex-1 text-xs text-muted">
                {caption}
              </AppText>
              {hasBadge && <StatusBadge match={match} />}
            </View>
          ) : null}
          <View className="flex-row items-center">
            <Side isHome teamId={match.homeTeamId} />
            <AppText
              tabular
              weight={hasScore ? 'bold' : 'regular'}
              className={`min-w-[52px] px-1 text-center ${hasScore ? 'text-base' : 'text-[13px] text-muted'}`}
            >
              {hasScore
                ? `${match.homeGoals}–${match.awayGoals}`
                : match.kickoff.slice(11, 16)}
            </AppText>
            <Side teamId={match.awayTeamId} />
          </View>
          {warning ? (
            <AppText className="mt-1 text-[13px] text-amber">{warning}</AppText>
          ) : null}
        </Tappable>
        {action}
      </View>
    );
  },
);
