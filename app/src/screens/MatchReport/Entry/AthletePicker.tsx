import {
  eventChecker,
  needsAthlete,
  otherSide,
  readMinute,
  type EventDraft,
  type Side,
} from '@league/rules';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button/IconButton';
import { Tappable } from '../../../components/Button/Tappable';
import { Scroll } from '../../../components/Layout/Scroll';
import { Panel } from '../../../components/Layout/Panel';
import { AppText } from '../../../components/Text/AppText';
import { entryTexts as texts, reportTexts } from '../../../texts/report';
import { gaps } from '../../../theme';
import { useIsNarrow } from '../../../theme/useIsNarrow';
import { SIDES } from '../model/reportView';
import { inPickingOrder, squadsOf } from '../model/squads';
import { entryOf, type AthleteStep, type StepProps } from '../model/steps';
import { useRecordEvent } from '../model/useRecordEvent';
import { TeamHeading } from '../TeamHeading';
import type { Stage } from '../useStage';
import { AthleteGrid, useGridLayout } from './AthleteGrid';
import { MinuteStepper } from './MinuteStepper';
import { Problem } from './Problem';

/** The panel's title, the team names and the row of "Unknown" keys. */
const FRAME_HEIGHT = 172;

interface AthletePickerProps extends StepProps {
  step: AthleteStep;
  stage: Stage;
}

/** The second tap: both line-ups side by side, and the team follows from the athlete. */
export const AthletePicker = ({
  open,
  apply,
  goTo,
  step,
  stage,
}: AthletePickerProps): ReactElement => {
  const { type, eventId } = step;
  const [typedMinute, setTypedMinute] = useState(step.minute);
  const { problem, setProblem, record } = useRecordEvent({ open, apply });
  const stored = entryOf(open, eventId)?.event;
  const draftFor = (teamId: string, athleteId: string | null): EventDraft => ({
    type,
    teamId,
    athleteId,
    relatedEventId: null,
  });

  const squads = useMemo(() => squadsOf(open), [open]);
  const check = useMemo(
    () => eventChecker(open.sheet, eventId),
    [open.sheet, eventId],
  );
  const layout = useGridLayout([squads.home, squads.away], {
    width: stage.width / 2,
    height: stage.height - FRAME_HEIGHT,
  });

  const choose = (teamId: string, athleteId: string | null): void => {
    const read = readMinute(typedMinute);
    if ('error' in read) {
      return setProblem(read.error);
    }
    record({ ...draftFor(teamId, athleteId), ...read }, stored, goalId =>
      goTo(type === 'goal' && !stored ? { kind: 'assistOffer', goalId } : null),
    );
  };

  const unknownKey = (side: Side): ReactElement => (
    <Tappable
      aria-label={texts.unknownFor(open.teams[side].name)}
      className={`min-h-[44px] flex-1 items-center justify-center rounded-xl border border-lineStrong ${needsAthlete(type) ? 'border-dashed' : 'bg-raised'}`}
      onPress={() => choose(open.teams[side].id, null)}
    >
      <AppText
        weight="semibold"
        numberOfLines={1}
        className={`text-[15px] ${needsAthlete(type) ? 'text-muted' : ''}`}
      >
        {reportTexts.unknown}
      </AppText>
    </Tappable>
  );

  return (
    <Panel
      dim={false}
      clearTop={stage.top}
      title={texts.questions[type]}
      accessory={
        <MinuteStepper
          boxOnly={useIsNarrow()}
          value={typedMinute}
          onChange={setTypedMinute}
        />
      }
      onClose={() => goTo(null)}
      footer={
        <View className="flex-row" style={gaps.small}>
          {unknownKey('home')}
          <IconButton
            icon={UserPlus}
            label={texts.addAthlete}
            onPress={() =>
              goTo({ kind: 'lineUps', from: { ...step, minute: typedMinute } })
            }
          />
          {unknownKey('away')}
        </View>
      }
    >
      <Problem text={problem} />
      <View className="flex-row" style={gaps.medium}>
        {SIDES.map(side => (
          <TeamHeading
            key={side}
            team={open.teams[side]}
            detail={
              type === 'own_goal'
                ? texts.countsFor(open.teams[otherSide(side)].name)
                : undefined
            }
          />
        ))}
      </View>
      <Scroll
        tabIndex={undefined}
        showsVerticalScrollIndicator
        contentContainerStyle={undefined}
      >
        <View className="flex-row" style={gaps.medium}>
          {SIDES.map(side => (
            <AthleteGrid
              key={side}
              {...layout}
              label={open.teams[side].name}
              className="flex-1"
              choices={inPickingOrder(squads[side], type === 'save').map(
                member => ({
                  ...member,
                  isRefused:
                    check(draftFor(member.teamId, member.athlete.id)) !== null,
                  isCurrent: member.athlete.id === stored?.athleteId,
                }),
              )}
              onChoose={({ teamId, athlete }) => choose(teamId, athlete.id)}
            />
          ))}
        </View>
      </Scroll>
    </Panel>
  );
};
