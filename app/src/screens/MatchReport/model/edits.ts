import {
  assistBrokenBy,
  type Attendance,
  type EventDraft,
  type MatchEvent,
  type MatchTime,
} from '@league/rules';
import type { DraftWrite } from '../../../store/actions/save';
import { correctionTexts } from '../../../texts/report';
import { describeEvent } from './reportView';
import { lineUpOf } from './squads';
import type { OpenMatch } from './useOpenMatch';

/** One action of the recorder, with the writes that take it back. */
export interface Edit {
  label: string;
  /** Saved with the edit, and left alone by Undo and Redo. */
  first?: DraftWrite[];
  writes: DraftWrite[];
  inverse: DraftWrite[];
}

export type EventFields = EventDraft & MatchTime;
export type Mark = Pick<
  Attendance,
  'athleteId' | 'teamId' | 'present' | 'deleted'
>;

const eventWrite = (
  event: EventFields & Pick<MatchEvent, 'id' | 'matchId'>,
  deleted = false,
): DraftWrite => ({ kind: 'events', record: { ...event, deleted } });

export const addEvent = (
  open: OpenMatch,
  fields: EventFields,
  id: string,
): Edit => {
  const event = { ...fields, id, matchId: open.match.id };
  return {
    label: describeEvent(event, open),
    writes: [eventWrite(event)],
    inverse: [eventWrite(event, true)],
  };
};

/** A goal's assist needs no write: it is hidden with the goal and comes back with it. */
export const removeEvent = (open: OpenMatch, event: MatchEvent): Edit => ({
  label: correctionTexts.removed(describeEvent(event, open)),
  writes: [eventWrite(event, true)],
  inverse: [eventWrite(event)],
});

export const correctEvent = (
  open: OpenMatch,
  event: MatchEvent,
  fields: EventFields,
): Edit => {
  const corrected = { ...event, ...fields };
  const assist = assistBrokenBy(corrected, open.report);
  return {
    label: correctionTexts.changed(describeEvent(corrected, open)),
    // The assist goes first, or it would hold its maker to the side they are leaving.
    writes: [
      ...(assist ? [eventWrite(assist, true)] : []),
      eventWrite(corrected),
    ],
    inverse: [eventWrite(event), ...(assist ? [eventWrite(assist)] : [])],
  };
};

export const markAttendance = (
  open: OpenMatch,
  marks: readonly Mark[],
  label: string,
): Edit => {
  const lineUp = lineUpOf(open);
  const write = (mark: Mark): DraftWrite => ({
    kind: 'attendance',
    record: { ...mark, matchId: open.match.id },
  });
  return {
    label,
    writes: marks.map(write),
    inverse: marks.map(mark => {
      const before = lineUp.get(mark.athleteId);
      return write(
        before ? { ...before, deleted: false } : { ...mark, deleted: true },
      );
    }),
  };
};
