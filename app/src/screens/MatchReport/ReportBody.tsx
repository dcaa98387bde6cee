import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Standby } from '../../components/Layout/Standby';
import { AttendanceTab } from './Attendance/AttendanceTab';
import { AssistOffer } from './Entry/AssistOffer';
import type { Room } from './Entry/AthleteGrid';
import { useKeysShape } from './Entry/useKeysShape';
import { LiveTable } from './LiveTable';
import { SIDES } from './model/reportView';
import { entryOf, type Step, type StepProps } from './model/steps';
import { ReportTabs, type ReportTab } from './ReportTabs';
import { EventsTab } from './Timeline/EventsTab';
import { useIsShort } from './useIsShort';

const TABS_HEIGHT = 56;

interface ReportBodyProps extends StepProps {
  room: Room;
  tab: ReportTab;
  onTab: (tab: ReportTab) => void;
  offer: Extract<Step, { kind: 'assistOffer' }> | null;
  /** Whether to keep both sides' offers built between goals. */
  isOfferExpected: boolean;
}

/** All between the scoreboard and the pad. */
export const ReportBody = memo(
  ({
    tab,
    onTab,
    offer,
    isOfferExpected,
    room,
    ...props
  }: ReportBodyProps): ReactElement => {
    const { open } = props;
    const offered = entryOf(open, offer?.goalId);
    const isShort = useIsShort();
    // Only a turn of the phone may move offered keys, and not the kick-off bar, which goes with the first goal.
    const [offerRoom, setOfferRoom] = useState(room);
    if (offered ? offerRoom.width !== room.width : offerRoom !== room) {
      setOfferRoom(room);
    }
    const shape = useKeysShape(open, offerRoom);
    return (
      <>
        {!(isShort && offered) && <ReportTabs value={tab} onChange={onTab} />}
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
        {SIDES.map(side => {
          const isShown = offered?.side === side;
          return (
            <Standby
              key={side}
              isShown={isShown}
              shape={isOfferExpected ? shape : null}
              className="shrink"
            >
              <AssistOffer
                {...props}
                side={side}
                goal={isShown ? offered : undefined}
                step={isShown ? offer : null}
                room={{
                  width: offerRoom.width,
                  height: offerRoom.height - (isShort ? 0 : TABS_HEIGHT),
                }}
              />
            </Standby>
          );
        })}
      </>
    );
  },
);
