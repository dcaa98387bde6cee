import { commonTexts } from '../../texts/common';
import { useConfirm } from '../Feedback/Confirm';

/** A panel's `onClose`, which asks first while the panel holds something unsaved. */
export const useUnsavedPanel = (
  isDirty: boolean,
  onClose: () => void,
): (() => void) => {
  const confirm = useConfirm();
  return async () => {
    if (
      !isDirty ||
      (await confirm({ ...commonTexts.discardForm, danger: true }))
    ) {
      onClose();
    }
  };
};
