import { dotted } from '@league/cards';
import { teamOnDay } from '@league/rules';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { CheckboxRow } from '../../../components/Input/CheckboxRow';
import { Scroll } from '../../../components/Layout/Scroll';
import { useSightFirst } from '../../../components/List/rowsInView';
import { AppText } from '../../../components/Text/AppText';
import { useStoreDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/slices/toast';
import { lineUpTexts } from '../../../texts/matchDay';
import { attendanceTexts as texts } from '../../../texts/report';
import { suspensionTexts } from '../../../texts/rulings';
import { gaps } from '../../../theme';
import { markAttendance } from '../model/edits';
import { SIDES } from '../model/reportView';
import { lineUpOf, squadsOf, type SquadMember } from '../model/squads';
import type { StepProps } from '../model/steps';
import { TeamHeading } from '../TeamHeading';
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

    const mark = ({ athlete, teamId }: SquadMember, present: boolean): void => {
      const label = texts.marked(open.nameOf(athlete.id), present);
      const refusal = apply?.(
        markAttendance(
          open,
          [{ athleteId: athlete.id, teamId, present, deleted: false }],
          label,
        ),
      );
      if (refusal) {
        dispatch(showToast({ tone: 'error', text: refusal.message }));
      }
    };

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
                  <CheckboxRow
                    key={member.athlete.id}
                    label={open.nameOf(member.athlete.id)}
                    warning={
                      member.isSuspended ? suspensionTexts.suspended : undefined
                    }
                    detail={dotted(
                      !member.present && texts.absent,
                      !open.match.lineUpFixed &&
                        teamOnDay(member.athlete, open.day) !== member.teamId &&
                        texts.guest,
                    )}
                    leading={
                      member.athlete.number !== null && (
                        <AppText
                          tabular
                          weight="bold"
                          className="min-w-[18px] text-center text-sm text-gold"
                        >
                          {member.athlete.number}
                        </AppText>
                      )
                    }
                    checked={member.present}
                    disabled={!apply}
                    style={gaps.small}
                    onChange={present => mark(member, present)}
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
