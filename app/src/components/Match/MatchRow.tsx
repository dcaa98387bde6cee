import { kickoffText } from '@league/cards';
import { awardInForce, isToCheck, type Match } from '@league/rules';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
      style={styles.side}
    >
      {team && !isNarrow && <TeamBadge team={team} size={24} />}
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

    const card = `mb-1.5 rounded-2xl border bg-card ${isLive ? 'border-gold' : 'border-line'}`;
    const captionText = (caption || hasBadge) && (
      <AppText
        numberOfLines={1}
        className={`text-xs text-muted ${hasBadge ? 'flex-1' : 'mb-1'}`}
      >
        {caption}
      </AppText>
    );

    const body = (
      <Tappable
        testID="match-row"
        className={`justify-center px-2.5 py-1.5 ${action ? 'min-h-[46px] flex-1' : `min-h-[48px] ${card}`}`}
        onPress={() =>
          navigation.navigate('MatchReport', { matchId: match.id })
        }
      >
        {hasBadge ? (
          <View className="mb-1 flex-row items-center" style={gaps.small}>
            {captionText}
            <StatusBadge match={match} />
          </View>
        ) : (
          captionText
        )}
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
    );
    return action ? (
      <View className={`flex-row items-center ${card}`}>
        {body}
        {action}
      </View>
    ) : (
      body
    );
  },
);

const styles = StyleSheet.create({ side: { gap: 6 } });
