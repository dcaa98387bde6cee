import {
  eventChecker,
  type MatchEvent,
  type Side,
  type TimelineEntry,
} from '@league/rules';
import type { ReactElement } from 'react';
import { entryTexts } from '../../../texts/report';
import type { EventFields } from '../model/edits';
import { inPickingOrder, squadsOf } from '../model/squads';
import type { Step, StepProps } from '../model/steps';
import { useRecordEvent } from '../model/useRecordEvent';
import { AthleteGrid, useGridLayout, type Room } from './AthleteGrid';
import { KeysScroll } from './KeysScroll';
import { Problem } from './Problem';

export interface AssistChoicesProps extends StepProps {
  side: Side;
  /** Neither is set while the keys wait out of sight for this side's next goal. */
  goal: TimelineEntry<MatchEvent> | undefined;
  step: Step | null;
  room: Room;
}

const assistFor = (goal: MatchEvent, athleteId: string): EventFields => ({
  type: 'assist',
  teamId: goal.teamId,
  athleteId,
  relatedEventId: goal.id,
  minute: goal.minute,
  addedTime: goal.addedTime,
});

/** The scoring team, to give a goal its assist or to change the one it has. */
export const AssistChoices = ({
  open,
  apply,
  goTo,
  side,
  goal,
  step,
  room,
}: AssistChoicesProps): ReactElement => {
  const { problem, record } = useRecordEvent({ open, apply }, step);
  const squad = inPickingOrder(squadsOf(open)[side]);
  const layout = useGridLayout([squad], room, 2);
  const check = eventChecker(open.sheet, goal?.assist?.id);
  return (
    <>
      <Problem text={problem} />
      <KeysScroll step={step}>
        <AthleteGrid
          {...layout}
          team={open.teams[side]}
          nameOf={open.nameOf}
          choices={squad.map(member => ({
            ...member,
            isRefused: Boolean(
              goal && check(assistFor(goal.event, member.athlete.id)),
            ),
            isCurrent: member.athlete.id === goal?.assist?.athleteId,
            note:
              member.athlete.id === goal?.event.athleteId
                ? entryTexts.states.scorer
                : undefined,
          }))}
          onChoose={athleteId =>
            goal &&
            record(
              assistFor(goal.event, athleteId),
              goal.assist ?? undefined,
              () => goTo(null),
            )
          }
        />
      </KeysScroll>
    </>
  );
};
