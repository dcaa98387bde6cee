import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AttendanceTab } from './Attendance/AttendanceTab';
import { AssistOffer } from './Entry/AssistOffer';
import type { Room } from './Entry/AthleteGrid';
import { LiveTable } from './LiveTable';
import { entryOf, type StepProps } from './model/steps';
import { ReportTabs, type ReportTab } from './ReportTabs';
import { EventsTab } from './Timeline/EventsTab';
import { useIsShort } from './useIsShort';

const TABS_HEIGHT = 56;

interface ReportBodyProps extends StepProps, Room {
  tab: ReportTab;
  onTab: (tab: ReportTab) => void;
  /** The goal whose assist is on offer. */
  offeredGoalId: string | undefined;
}

/** All between the scoreboard and the pad. */
export const ReportBody = memo(
  ({
    tab,
    onTab,
    offeredGoalId,
    width,
    height,
    ...props
  }: ReportBodyProps): ReactElement => {
    const { open } = props;
    const goal = entryOf(open, offeredGoalId);
    const offered = goal?.type === 'goal' && !goal.assist ? goal : undefined;
    const showsTabs = !(useIsShort() && offered);
    return (
      <>
        {showsTabs && <ReportTabs value={tab} onChange={onTab} />}
        <View className="flex-1 overflow-hidden">
          {tab === 'events' && <EventsTab {...props} />}
          {tab === 'attendance' &&
            (open.match.status === 'cancelled' ? (
              <AttendanceTab open={open} />
            ) : (
              <AttendanceTab {...props} />
            ))}
          {tab === 'table' && <LiveTable open={open} />}
        </View>
        {offered && (
          <AssistOffer
            key={offered.event.id}
            {...props}
            goal={offered}
            room={{ width, height: height - (showsTabs ? TABS_HEIGHT : 0) }}
          />
        )}
      </>
    );
  },
);
