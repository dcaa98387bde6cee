import { memo, useCallback, type ReactElement } from 'react';
import { StatusBadge } from '../../../components/Badge/StatusBadge';
import { ClockControl } from '../Clock/ClockControl';
import type { MatchClock } from '../Clock/useMatchClock';
import type { StepProps } from '../model/steps';
import { Scoreboard } from './Scoreboard';

interface ReportScoreboardProps extends Omit<StepProps, 'apply'> {
  /** Null once the match is over. */
  clock: MatchClock | null;
}

/** The editor's scoreboard, which a panel that opens or closes does not draw again. */
export const ReportScoreboard = memo(
  ({ open, goTo, clock }: ReportScoreboardProps): ReactElement => {
    const setClock = useCallback(() => goTo({ kind: 'clock' }), [goTo]);
    return (
      <Scoreboard
        view={open}
        liveMatchId={open.match.id}
        status={<StatusBadge match={open.match} />}
        clock={clock && <ClockControl clock={clock} onSet={setClock} />}
      />
    );
  },
);
