import {
  memo,
  useCallback,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StatusBadge } from '../../../components/Badge/StatusBadge';
import { useLeagueStore, useStoreSelector } from '../../../store/hooks';
import { selectMatch } from '../../../store/selectors';
import { ClockControl } from '../Clock/ClockControl';
import type { MatchClock } from '../Clock/useMatchClock';
import type { ReportView } from '../model/reportView';
import type { StepProps } from '../model/steps';
import { BigScore } from './BigScore';
import { Scoreboard } from './Scoreboard';

interface LiveProps extends Pick<ReportView, 'teams'> {
  matchId: string;
}

/** Follows the store a frame ahead of the rest of the editor. */
const LiveScore = ({ matchId, teams }: LiveProps): ReactElement | undefined => {
  const store = useLeagueStore();
  const match = useSyncExternalStore(store.subscribeAtOnce, () =>
    selectMatch(store.getState(), matchId),
  );
  return match && <BigScore teams={teams} score={match} />;
};

const LiveStatus = ({
  matchId,
}: Pick<LiveProps, 'matchId'>): ReactElement | undefined => {
  const match = useStoreSelector(state => selectMatch(state, matchId));
  return match && <StatusBadge match={match} />;
};

interface ReportScoreboardProps extends LiveProps, Pick<StepProps, 'goTo'> {
  /** Null once the match is over. */
  clock: MatchClock | null;
}

/** The editor's scoreboard, of which an event draws only the score again. */
export const ReportScoreboard = memo(
  ({ matchId, teams, goTo, clock }: ReportScoreboardProps): ReactElement => {
    const setClock = useCallback(() => goTo({ kind: 'clock' }), [goTo]);
    return (
      <Scoreboard
        teams={teams}
        score={<LiveScore matchId={matchId} teams={teams} />}
        status={<LiveStatus matchId={matchId} />}
        clock={clock && <ClockControl clock={clock} onSet={setClock} />}
      />
    );
  },
);
