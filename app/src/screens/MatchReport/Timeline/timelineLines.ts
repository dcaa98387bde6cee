import { dotted } from '@league/cards';
import {
  otherSide,
  type PublicEvent,
  type Side,
  type TimelineEntry,
} from '@league/rules';
import {
  EVENT_NAMES,
  minuteText,
  scoreText,
  timelineTexts as texts,
} from '../../../texts/report';
import type { ReportView } from '../model/reportView';

/** A timeline entry as plain values, so that its row is drawn again only when one changes. */
export interface TimelineLine {
  eventId: string;
  type: TimelineEntry['type'];
  /** An own goal is on the side that it counts for. */
  side: Side;
  name: string;
  minute: string;
  score: string;
  detail: string;
  enteredBy: string;
  spoken: string;
}

const detailOf = (entry: TimelineEntry, view: ReportView): string => {
  switch (entry.type) {
    case 'goal':
      return entry.assist
        ? texts.assistBy(view.nameOf(entry.assist.athleteId))
        : '';
    case 'own_goal':
      return texts.ownGoalFor(view.teams[otherSide(entry.side)].name);
    default:
      return entry.automatic
        ? texts.automaticRed
        : texts.plainLabels[entry.type];
  }
};

/** Newest first, and no more than `most`. */
export const timelineLines = <E extends PublicEvent>(
  view: ReportView<E>,
  most = Infinity,
  recorderOf?: (event: E) => string | null,
): TimelineLine[] =>
  view.report.timeline
    .slice(-most)
    .map(entry => {
      const { event, type, side } = entry;
      const name = view.nameOf(event.athleteId);
      const minute = minuteText(event);
      const score = entry.score ? scoreText(entry.score) : '';
      const detail = detailOf(entry, view);
      const recorder = recorderOf?.(event);
      const enteredBy = recorder ? texts.enteredBy(recorder) : '';
      return {
        eventId: event.id,
        type,
        side: type === 'own_goal' ? otherSide(side) : side,
        name,
        minute,
        score,
        detail,
        enteredBy,
        // In the order shown, so that voice control finds the row by what it reads.
        spoken: dotted(
          EVENT_NAMES[type],
          name,
          minute,
          score,
          detail,
          enteredBy,
          view.teams[side].name,
        ),
      };
    })
    .reverse();
