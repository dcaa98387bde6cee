import {
  eventChecker,
  needsAthlete,
  otherSide,
  readMinute,
  type EventDraft,
  type Side,
} from '@league/rules';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Tappable } from '../../../components/Button/Tappable';
import { PanelFrame } from '../../../components/Layout/PanelFrame';
import { AppText } from '../../../components/Text/AppText';
import { entryTexts as texts, reportTexts } from '../../../texts/report';
import { gaps } from '../../../theme';
import { keyColors } from '../../../theme/keyColors';
import { useIsNarrow } from '../../../theme/useIsNarrow';
import { SIDES } from '../model/reportView';
import { inPickingOrder, squadsOf } from '../model/squads';
import { entryOf, type AthleteStep, type StepProps } from '../model/steps';
import { useRecordEvent } from '../model/useRecordEvent';
import { useStepState } from '../model/useStepState';
import { TeamHeading } from '../TeamHeading';
import type { Stage } from '../useStage';
import { AthleteGrid, useGridLayout } from './AthleteGrid';
import { KeysScroll } from './KeysScroll';
import { MinuteStepper } from './MinuteStepper';
import { Problem } from './Problem';

/** The panel's title, the team names and the row of "Unknown" keys. */
const FRAME_HEIGHT = 172;

interface AthletePickerProps extends StepProps {
  step: AthleteStep;
  stage: Stage;
}

/** The second tap: both line-ups side by side, and the team follows from the athlete. */
export const AthletePicker = memo(
  ({ open, apply, goTo, step, stage }: AthletePickerProps): ReactElement => {
    const { type, eventId } = step;
    const [typedMinute, setTypedMinute] = useStepState(step, step.minute);
    const { problem, setProblem, record } = useRecordEvent(
      { open, apply },
      step,
    );
    const entry = entryOf(open, eventId);
    const stored = entry?.event;
    // Naming an unknown athlete offers that team alone, so that no slip moves the event.
    const [onlySide, setOnlySide] = useStepState(
      step,
      stored?.athleteId === null ? entry?.side : undefined,
    );
    const sides = onlySide ? [onlySide] : SIDES;
    const draftFor = (
      teamId: string,
      athleteId: string | null,
    ): EventDraft => ({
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
    const layout = useGridLayout(
      sides.map(side => squads[side]),
      {
        width: onlySide ? stage.width : (stage.width - gaps.medium.gap) / 2,
        height: stage.height - FRAME_HEIGHT,
      },
    );

    const choose = (teamId: string, athleteId: string | null): void => {
      const read = readMinute(typedMinute);
      if ('error' in read) {
        return setProblem(read.error);
      }
      const offersAssist =
        type === 'goal' && (!stored || (!stored.athleteId && athleteId));
      record({ ...draftFor(teamId, athleteId), ...read }, stored, goalId =>
        goTo(offersAssist ? { kind: 'assistOffer', goalId } : null),
      );
    };

    const detailOf = (side: Side): string | undefined => {
      if (type === 'own_goal') {
        return texts.countsFor(open.teams[otherSide(side)].name);
      }
      if (side === entry?.side) {
        return texts.whose(type);
      }
      return entry && type === 'goal' ? texts.changesScore : undefined;
    };

    const unknownKey = (side: Side): ReactElement => (
      <Tappable
        aria-label={texts.unknownFor(open.teams[side].name)}
        className={`min-h-[44px] flex-1 items-center justify-center rounded-xl border ${needsAthlete(type) ? 'border-dashed' : 'bg-raised'}`}
        style={{ borderColor: keyColors(open.teams[side].color).borderColor }}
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
      <PanelFrame
        dim={false}
        clearTop={stage.top}
        title={texts.questions[type]}
        accessory={
          <MinuteStepper
            boxOnly={useIsNarrow()}
            value={typedMinute}
            onChange={typed => {
              setTypedMinute(typed);
              setProblem(undefined);
            }}
          />
        }
        onClose={() => goTo(null)}
        footer={
          <View className="flex-row" style={gaps.small}>
            {unknownKey(onlySide ?? 'home')}
            <IconButton
              icon={UserPlus}
              label={texts.addAthlete}
              onPress={() =>
                goTo({
                  kind: 'lineUps',
                  from: { ...step, minute: typedMinute },
                })
              }
            />
            {onlySide ? (
              <Button
                variant="link"
                className="flex-1"
                label={texts.otherTeam}
                onPress={() => setOnlySide(undefined)}
              />
            ) : (
              unknownKey('away')
            )}
          </View>
        }
      >
        <Problem text={problem} />
        <View className="flex-row" style={gaps.medium}>
          {sides.map(side => (
            <TeamHeading
              key={side}
              team={open.teams[side]}
              detail={detailOf(side)}
            />
          ))}
        </View>
        <KeysScroll step={step}>
          <View className="flex-row" style={gaps.medium}>
            {sides.map(side => (
              <AthleteGrid
                key={side}
                {...layout}
                team={open.teams[side]}
                nameOf={open.nameOf}
                className="flex-1"
                choices={inPickingOrder(squads[side], type === 'save').map(
                  member => ({
                    ...member,
                    isRefused:
                      check(draftFor(member.teamId, member.athlete.id)) !==
                      null,
                    isCurrent: member.athlete.id === stored?.athleteId,
                  }),
                )}
                onChoose={athleteId => choose(open.teams[side].id, athleteId)}
              />
            ))}
          </View>
        </KeysScroll>
      </PanelFrame>
    );
  },
);
