import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { syncNow } from '../../store/actions/session';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../store/selectors';
import { syncTexts } from '../../texts/sync';
import { IconTile } from '../Badge/IconTile';
import { Button } from '../Button/Button';
import { ListRow } from '../List/ListRow';

/** The offline queue's indicator. */
export const QueueRow = (): ReactElement => {
  const dispatch = useStoreDispatch();
  const { online, pending, attention } = useStoreSelector(selectSyncStatus);
  const [isSending, setSending] = useState(false);
  const send = async (): Promise<void> => {
    setSending(true);
    await dispatch(syncNow());
    setSending(false);
  };
  return (
    <ListRow
      title={syncTexts.queue.title}
      subtitle={syncTexts.queue.state(pending, attention)}
      leading={<IconTile icon={online ? Cloud : CloudOff} />}
      action={
        pending > 0 && (
          <Button
            variant="link"
            label={syncTexts.queue.send}
            busy={isSending}
            onPress={send}
          />
        )
      }
    />
  );
};
