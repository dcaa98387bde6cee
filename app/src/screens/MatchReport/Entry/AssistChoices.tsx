import {
  eventChecker,
  type MatchEvent,
  type TimelineEntry,
} from '@league/rules';
import type { ReactElement } from 'react';
import { Scroll } from '../../../components/Layout/Scroll';
import { entryTexts } from '../../../texts/report';
import type { EventFields } from '../model/edits';
import { inPickingOrder, squadsOf } from '../model/squads';
import type { StepProps } from '../model/steps';
import { useRecordEvent } from '../model/useRecordEvent';
import { AthleteGrid, useGridLayout, type Room } from './AthleteGrid';
import { Problem } from './Problem';

export interface AssistChoicesProps extends StepProps {
  goal: TimelineEntry<MatchEvent>;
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
  goal,
  room,
}: AssistChoicesProps): ReactElement => {
  const { problem, record } = useRecordEvent({ open, apply });
  const squad = inPickingOrder(squadsOf(open)[goal.side]);
  const layout = useGridLayout([squad], room, 2);
  const check = eventChecker(open.sheet, goal.assist?.id);
  return (
    <>
      <Problem text={problem} />
      <Scroll
        tabIndex={undefined}
        showsVerticalScrollIndicator
        contentContainerStyle={undefined}
      >
        <AthleteGrid
          {...layout}
          team={open.teams[goal.side]}
          nameOf={open.nameOf}
          choices={squad.map(member => ({
            ...member,
            isRefused: check(assistFor(goal.event, member.athlete.id)) !== null,
            isCurrent: member.athlete.id === goal.assist?.athleteId,
            note:
              member.athlete.id === goal.event.athleteId
                ? entryTexts.states.scorer
                : undefined,
          }))}
          onChoose={({ athlete }) =>
            record(
              assistFor(goal.event, athlete.id),
              goal.assist ?? undefined,
              () => goTo(null),
            )
          }
        />
      </Scroll>
    </>
  );
};
