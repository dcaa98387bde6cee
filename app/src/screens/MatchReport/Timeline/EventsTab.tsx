import {
  findPossibleDuplicates,
  heldEvents,
  isReopened,
  isToCheck,
  type MatchEvent,
} from '@league/rules';
import { useCallback, type ReactElement } from 'react';
import { Notice } from '../../../components/Feedback/Notice';
import { useStoreSelector } from '../../../store/hooks';
import {
  selectDeviceId,
  selectMemberships,
  selectUser,
} from '../../../store/selectors';
import { statusTexts, timelineTexts as texts } from '../../../texts/report';
import type { StepProps } from '../model/steps';
import { CheckResult } from './CheckResult';
import { DuplicateFlag } from './DuplicateFlag';
import { Timeline } from './Timeline';

export const EventsTab = ({ open, apply, goTo }: StepProps): ReactElement => {
  const userId = useStoreSelector(state => selectUser(state)?.id);
  const thisPhone = useStoreSelector(selectDeviceId);
  const members = useStoreSelector(state =>
    selectMemberships(state, open.match.groupId),
  );
  const openEvent = useCallback(
    (eventId: string) => goTo({ kind: 'event', eventId }),
    [goTo],
  );
  const duplicates = [
    ...heldEvents(open.sheet).map(copy => ({ copy })),
    ...findPossibleDuplicates(open.report),
  ];
  const asksCheck = isToCheck(open.match);
  const isCancelled = open.match.status === 'cancelled';

  const recorderOf = ({ authorId, deviceId }: MatchEvent): string | null => {
    if (authorId === userId) {
      return deviceId && deviceId !== thisPhone ? texts.yourOtherPhone : null;
    }
    return (
      members.find(member => authorId && member.userId === authorId)
        ?.displayName ?? texts.formerMember
    );
  };

  return (
    <Timeline
      view={open}
      flags={duplicates.length + Number(asksCheck)}
      recorderOf={recorderOf}
      hasPad={!isCancelled && open.match.status !== 'finished'}
      onOpen={isCancelled ? undefined : openEvent}
    >
      {isCancelled && <Notice text={statusTexts.cancelled} className="mb-2" />}
      {isReopened(open.match) && (
        <Notice text={statusTexts.reopened} className="mb-2 py-2" />
      )}
      {asksCheck && <CheckResult open={open} goTo={goTo} />}
      {duplicates.map(pair => (
        <DuplicateFlag
          key={pair.copy.id}
          open={open}
          apply={apply}
          goTo={goTo}
          {...pair}
        />
      ))}
    </Timeline>
  );
};
