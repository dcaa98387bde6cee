import { useState, type ComponentProps, type ReactElement } from 'react';
import { syncNow } from '../../store/actions/session';
import { useStoreDispatch } from '../../store/hooks';
import { Button } from '../Button/Button';

export const SyncButton = (
  props: Pick<ComponentProps<typeof Button>, 'label' | 'variant'>,
): ReactElement => {
  const dispatch = useStoreDispatch();
  const [isBusy, setBusy] = useState(false);
  const sync = async (): Promise<void> => {
    setBusy(true);
    await dispatch(syncNow());
    setBusy(false);
  };
  return <Button {...props} busy={isBusy} onPress={sync} />;
};
