import { useState } from 'react';
import { afterPaint } from '../../device/afterPaint';
import { dropWaitingTaps } from '../../device/DoubleTapGuard';
import { saveAll, type DraftWrite } from '../../store/actions/save';
import { useStoreDispatch } from '../../store/hooks';
import { useVerdict } from './useSave';

/** Saves all or none, within the tap. A refusal gives false, and is shown. */
export const useSaveAll = (
  groupId: string,
): ((writes: readonly DraftWrite[]) => boolean) => {
  const dispatch = useStoreDispatch();
  const isAccepted = useVerdict(groupId);
  return writes => isAccepted(dispatch(saveAll(writes)));
};

interface LongSave {
  isSaving: boolean;
  /** Runs `save` once `isSaving` is painted. */
  showBusyThen: (save: () => void | Promise<void>) => Promise<void>;
}

/** For a panel whose `saveAll` takes a moment, as a whole season does. */
export const useLongSave = (): LongSave => {
  const [isSaving, setSaving] = useState(false);
  const showBusyThen: LongSave['showBusyThen'] = async save => {
    setSaving(true);
    try {
      await new Promise<void>(afterPaint);
      await save();
      dropWaitingTaps();
    } finally {
      setSaving(false);
    }
  };
  return { isSaving, showBusyThen };
};
