import {
  assistBrokenBy,
  checkEvent,
  scoringSide,
  sentOffBefore,
  writeMinute,
  type MatchEvent,
} from '@league/rules';
import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useConfirm } from '../../../components/Feedback/Confirm';
import { afterPaint } from '../../../device/afterPaint';
import { randomId } from '../../../device/randomId';
import { useStoreDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/slices/toast';
import type { Question } from '../../../texts/common';
import { lineUpTexts } from '../../../texts/matchDay';
import { entryTexts } from '../../../texts/report';
import { suspensionTexts } from '../../../texts/rulings';
import { addEvent, correctEvent, type EventFields } from './edits';
import { lineUpOf } from './squads';
import type { Step, StepProps } from './steps';
import type { OpenMatch } from './useOpenMatch';
import { useStepState } from './useStepState';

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
  const before = stored && scoringSide(open.match, stored);
  const after = scoringSide(open.match, fields);
  if (before && after && before !== after) {
    return entryTexts.nowCountsFor(open.teams[after].name);
  }
  const { athleteId, type } = fields;
  const isNewYellow =
    type === 'yellow' &&
    !(stored?.type === 'yellow' && stored.athleteId === athleteId);
  return isNewYellow &&
    open.report.athletes.get(athleteId ?? '')?.tally.yellow === 1
    ? entryTexts.secondYellow(open.nameOf(athleteId))
    : null;
};

/** An assist has no time of its own. */
const isUnchanged = (fields: EventFields, stored: MatchEvent): boolean =>
  fields.type === stored.type &&
  fields.teamId === stored.teamId &&
  fields.athleteId === stored.athleteId &&
  (fields.type === 'assist' || writeMinute(fields) === writeMinute(stored));

/** What to ask before an event that is allowed, but more likely a slip. */
const doubtAbout = (
  open: OpenMatch,
  event: EventFields & Pick<MatchEvent, 'id'>,
): Question | null => {
  const { athleteId } = event;
  const isAbsent = lineUpOf(open).get(athleteId ?? '')?.present === false;
  const ban = open.cardRecords.get(athleteId ?? '');
  // Once they have an event, the recorder has said that they are playing.
  if (ban?.matchesLeft && !open.report.athletes.has(ban.athleteId)) {
    return suspensionTexts.beforeEvent(
      open.nameOf(athleteId),
      ban.matchesLeft,
      isAbsent,
    );
  }
  if (isAbsent) {
    return lineUpTexts.wasAbsent(open.nameOf(athleteId));
  }
  const red = sentOffBefore(event, open.report);
  return red && entryTexts.afterRed(open.nameOf(athleteId), red, event);
};

export const useRecordEvent = (
  { open, apply }: Omit<StepProps, 'goTo'>,
  step: Step | null,
): Recording => {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  // The keys stay on screen for a frame after the score changes.
  const recordedIn = useRef<Step | null>(undefined);
  const [problem, setProblem] = useStepState<string | undefined>(
    step,
    undefined,
  );

  // Another phone can change the match while a question waits.
  const commit = useLatestCallback(
    (
      fields: EventFields,
      id: string,
      onRecorded: (id: string) => void,
    ): void => {
      const stored = open.sheet.events.find(event => event.id === id);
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
      recordedIn.current = step;
      afterPaint(() => onRecorded(id));
    },
  );

  const record: Recording['record'] = (fields, stored, onRecorded) => {
    if (recordedIn.current === step) {
      return;
    }
    // Saving nothing must not reopen a finished match.
    if (stored && isUnchanged(fields, stored)) {
      return onRecorded(stored.id);
    }
    const id = stored?.id ?? randomId();
    const question = doubtAbout(open, { ...fields, id });
    if (
      !question ||
      checkEvent({ ...fields, id, deleted: false }, open.sheet)
    ) {
      return commit(fields, id, onRecorded);
    }
    void confirm(question).then(yes => yes && commit(fields, id, onRecorded));
  };

  return { problem, setProblem, record };
};
