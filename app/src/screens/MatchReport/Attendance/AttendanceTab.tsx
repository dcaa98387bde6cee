import { teamOnDay } from '@league/rules';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../../components/Button/Button';
import { Scroll } from '../../../components/Layout/Scroll';
import { useSightFirst } from '../../../components/List/rowsInView';
import { AppText } from '../../../components/Text/AppText';
import { useStoreDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/slices/toast';
import { lineUpTexts } from '../../../texts/matchDay';
import { attendanceTexts as texts } from '../../../texts/report';
import { gaps } from '../../../theme';
import { markAttendance, type Mark } from '../model/edits';
import { SIDES } from '../model/reportView';
import { lineUpOf, squadsOf } from '../model/squads';
import type { StepProps } from '../model/steps';
import { TeamHeading } from '../TeamHeading';
import { AttendanceRow } from './AttendanceRow';
import { LeftOutNotice } from './DayNotices';

const ROWS = { rowHeight: 48, taken: 340 };

/** Read-only without `apply` and `goTo`. */
export const AttendanceTab = memo(
  ({
    open,
    apply,
    goTo,
  }: Pick<StepProps, 'open'> & Partial<StepProps>): ReactElement => {
    const dispatch = useStoreDispatch();
    const lineUp = lineUpOf(open);
    const squads = squadsOf(open, lineUp);
    const drawn = {
      home: useSightFirst(squads.home, ROWS),
      away: useSightFirst(squads.away, ROWS),
    };

    const mark = useLatestCallback((marked: Mark): void => {
      const label = texts.marked(open.nameOf(marked.athleteId), marked.present);
      const refusal = apply?.(markAttendance(open, [marked], label));
      if (refusal) {
        dispatch(showToast({ tone: 'error', text: refusal.message }));
      }
    });

    return (
      <>
        <View className="flex-row" style={gaps.medium}>
          {SIDES.map(side => (
            <TeamHeading
              key={side}
              team={open.teams[side]}
              detail={texts.present(
                squads[side].filter(member => member.present).length,
                squads[side].length,
              )}
            />
          ))}
        </View>
        <Scroll>
          <View className="flex-row" style={gaps.medium}>
            {SIDES.map(side => (
              <View
                key={side}
                role="group"
                aria-label={open.teams[side].name}
                className="flex-1"
              >
                {drawn[side].map(member => (
                  <AttendanceRow
                    key={member.athlete.id}
                    {...member}
                    name={open.nameOf(member.athlete.id)}
                    isGuest={
                      !open.match.lineUpFixed &&
                      teamOnDay(member.athlete, open.day) !== member.teamId
                    }
                    onMark={apply && mark}
                  />
                ))}
              </View>
            ))}
          </View>
          <LeftOutNotice open={open} />
          {lineUp.size === 0 && (
            <AppText className="mt-2 text-sm text-muted">
              {open.match.lineUpFixed
                ? lineUpTexts.scoreAlone
                : lineUpTexts.nobodyYet}
            </AppText>
          )}
        </Scroll>
        {goTo && (
          <Button
            variant="link"
            icon={UserPlus}
            label={texts.editLineUps}
            onPress={() => goTo({ kind: 'lineUps' })}
          />
        )}
      </>
    );
  },
);
