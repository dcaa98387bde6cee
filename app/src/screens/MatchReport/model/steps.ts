import type { TimelineEntry } from '@league/rules';
import type { ApplyEdit } from './useEditHistory';
import type { OpenMatch } from './useOpenMatch';

export interface AthleteStep {
  kind: 'athlete';
  type: TimelineEntry['type'];
  /** As typed, or as the clock stood when the type was tapped. */
  minute: string;
  /** Set when the choice corrects an event. */
  eventId?: string;
  /** That event's `updatedAt` when its type and minute were taken. */
  version?: string;
}

/** What the recorder is being asked. All but the assist offer are panels. */
export type Step =
  | AthleteStep
  | { kind: 'assistOffer'; goalId: string }
  | { kind: 'goal' }
  | { kind: 'assist'; goalId: string }
  | { kind: 'event'; eventId: string }
  | { kind: 'lineUps'; from?: Step }
  | { kind: 'clock' | 'length' | 'menu' | 'award' }
  | { kind: 'finish'; leave?: () => void };

export interface StepProps {
  open: OpenMatch;
  apply: ApplyEdit;
  goTo: (step: Step | null) => void;
}

/** An event can vanish under an open step, when another phone removes it. */
export const entryOf = (
  { report }: OpenMatch,
  eventId: string | undefined,
): OpenMatch['report']['timeline'][number] | undefined =>
  report.timeline.find(({ event }) => event.id === eventId);

/** Whether the match has ended under the step, or what the step is about has gone or changed. */
export const isOvertaken = (open: OpenMatch, step: Step): boolean => {
  const { status } = open.match;
  if (status === 'cancelled') {
    return step.kind !== 'menu';
  }
  switch (step.kind) {
    case 'assistOffer': {
      const goal = entryOf(open, step.goalId);
      // The other steps stay, since editing reopens a finished match.
      return (
        status === 'finished' || goal?.type !== 'goal' || goal.assist !== null
      );
    }
    case 'assist':
      return entryOf(open, step.goalId)?.type !== 'goal';
    case 'athlete':
      return entryOf(open, step.eventId)?.event.updatedAt !== step.version;
    case 'event':
      return !entryOf(open, step.eventId);
    case 'finish':
      return step.leave !== undefined && status === 'finished';
    default:
      return false;
  }
};
