import type { Refusal } from '@league/rules';
import { useMemo, useState } from 'react';
import { afterPaint } from '../../../device/afterPaint';
import { vibrate } from '../../../device/vibrate';
import { saveAll, type DraftWrite } from '../../../store/actions/save';
import { useLeagueStore } from '../../../store/hooks';
import { showToast } from '../../../store/slices/toast';
import type { Edit } from './edits';

export type ApplyEdit = (edit: Edit) => Refusal | null;

export interface EditHistory {
  apply: ApplyEdit;
  undoable: Edit | undefined;
  redoable: Edit | undefined;
  undo: () => void;
  redo: () => void;
  forget: () => void;
}

const EMPTY: { done: Edit[]; undone: Edit[] } = { done: [], undone: [] };

/** Saves edits and remembers them, newest first, while the report is open. */
export const useEditHistory = (): EditHistory => {
  const store = useLeagueStore();
  const [{ done, undone }, setHistory] = useState(EMPTY);

  const actions = useMemo(() => {
    const forget = (): void => afterPaint(() => setHistory(EMPTY));
    const write = (writes: DraftWrite[]): Refusal | null => {
      const refusal = store.dispatch(saveAll(writes, { onTakenBack: forget }));
      if (!refusal) {
        vibrate();
      }
      return refusal;
    };
    return {
      forget,
      apply: (edit: Edit): Refusal | null => {
        // A tap paints the score alone; the rest of the editor follows a frame later.
        afterPaint(store.holdScreens());
        const refusal = write([...(edit.first ?? []), ...edit.writes]);
        if (!refusal) {
          afterPaint(() =>
            setHistory(history => ({
              done: [edit, ...history.done],
              undone: [],
            })),
          );
        }
        return refusal;
      },
      // Another phone may have changed the match since, so that the rules now refuse the step.
      replay: (writes: DraftWrite[]): void => {
        const refusal = write(writes);
        if (refusal) {
          store.dispatch(showToast({ tone: 'error', text: refusal.message }));
        }
      },
    };
  }, [store]);

  return useMemo(() => {
    const { apply, forget, replay } = actions;
    const [undoable, ...olderDone] = done;
    const [redoable, ...olderUndone] = undone;
    return {
      apply,
      forget,
      undoable,
      redoable,
      undo: () => {
        if (undoable) {
          replay(undoable.inverse);
          setHistory({ done: olderDone, undone: [undoable, ...undone] });
        }
      },
      redo: () => {
        if (redoable) {
          replay(redoable.writes);
          setHistory({ done: [redoable, ...done], undone: olderUndone });
        }
      },
    };
  }, [actions, done, undone]);
};
