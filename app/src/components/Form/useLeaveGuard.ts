import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../Feedback/Confirm';
import { commonTexts } from '../../texts/common';
import { useAppNavigation } from '../../navigation/hooks';

/** Asks before a changed form is left. Call the result once it is saved, then navigate. */
export const useLeaveGuard = (isDirty: boolean): (() => void) => {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (
      isSaved.current ||
      (await confirm({ ...commonTexts.discardForm, danger: true }))
    ) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSaved.current = true;
  };
};
