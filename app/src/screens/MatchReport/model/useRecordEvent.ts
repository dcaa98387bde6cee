import {
  assistBrokenBy,
  checkEvent,
  sentOffBefore,
  type MatchEvent,
} from '@league/rules';
import { startTransition, useRef, useState } from 'react';
import { useConfirm } from '../../../components/Feedback/Confirm';
import { randomId } from '../../../device/randomId';
import { useStoreDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/slices/toast';
import type { Question } from '../../../texts/common';
import { lineUpTexts } from '../../../texts/matchDay';
import { entryTexts } from '../../../texts/report';
import { addEvent, correctEvent, type EventFields } from './edits';
import { lineUpOf } from './squads';
import type { StepProps } from './steps';
import type { OpenMatch } from './useOpenMatch';

interface Recording {
  /** Why the last choice was not recorded. */
  problem: string | undefined;
  setProblem: (problem: string | undefined) => void;
  /** Records a new event, or corrects `stored`, and then calls `onRecorded` with its id. */
  record: (
    fields: EventFields,
    stored: MatchEvent | undefined,
    onRecorded: (id: string) => void,
  ) => void;
}

/** What else the event does, which the recorder did not ask for. */
const sideEffect = (
  open: OpenMatch,
  fields: EventFields,
  stored: MatchEvent | undefined,
): string | null => {
  const assist =
    stored && assistBrokenBy({ ...fields, id: stored.id }, open.report);
  if (assist) {
    return entryTexts.assistRemoved(open.nameOf(assist.athleteId));
  }
  const isSecondYellow =
    fields.type === 'yellow' &&
    open.report.timeline.some(
      ({ type, event }) =>
        type === 'yellow' &&
        event.athleteId === fields.athleteId &&
        event.id !== stored?.id,
    );
  return isSecondYellow
    ? entryTexts.secondYellow(open.nameOf(fields.athleteId))
    : null;
};

/** What to ask before an event that is allowed, but more likely a slip. */
const doubtAbout = (
  open: OpenMatch,
  event: EventFields & Pick<MatchEvent, 'id'>,
): Question | null => {
  const { athleteId, minute } = event;
  if (athleteId && lineUpOf(open).get(athleteId)?.present === false) {
    return lineUpTexts.wasAbsent(open.nameOf(athleteId));
  }
  const redMinute = sentOffBefore(event, open.report);
  return redMinute === null || minute === null
    ? null
    : entryTexts.afterRed(open.nameOf(athleteId), redMinute, minute);
};

export const useRecordEvent = ({
  open,
  apply,
}: Omit<StepProps, 'goTo'>): Recording => {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  // The keys stay on screen for a frame after the score changes.
  const hasRecorded = useRef(false);
  const [problem, setProblem] = useState<string>();

  const record: Recording['record'] = (fields, stored, onRecorded) => {
    if (hasRecorded.current) {
      return;
    }
    const id = stored?.id ?? randomId();
    const commit = (): void => {
      const refusal = apply(
        stored
          ? correctEvent(open, stored, fields)
          : addEvent(open, fields, id),
      );
      if (refusal) {
        return setProblem(refusal.message);
      }
      const text = sideEffect(open, fields, stored);
      if (text) {
        dispatch(showToast({ tone: 'info', text }));
      }
      hasRecorded.current = true;
      startTransition(() => onRecorded(id));
    };

    const question = doubtAbout(open, { ...fields, id });
    if (
      !question ||
      checkEvent({ ...fields, id, deleted: false }, open.sheet)
    ) {
      return commit();
    }
    void confirm(question).then(yes => yes && commit());
  };

  return { problem, setProblem, record };
};
