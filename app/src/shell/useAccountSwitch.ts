import { useEffect } from 'react';
import { useConfirm } from '../components/Feedback/Confirm';
import { answerSwitch } from '../store/actions/session';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import { selectAskedSwitch } from '../store/selectors';
import { settingsTexts } from '../texts/settings';

/** Warns when someone signs in over a user whose changes have not been sent, however they signed in. */
export const useAccountSwitch = (): void => {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const asked = useStoreSelector(selectAskedSwitch);
  useEffect(() => {
    if (asked) {
      const { unsent, from, to } = asked;
      confirm({
        ...settingsTexts.switchAccount(unsent, from.email || from.displayName),
        danger: true,
      }).then(isConfirmed => dispatch(answerSwitch(to, isConfirmed)));
    }
  }, [asked, confirm, dispatch]);
};
