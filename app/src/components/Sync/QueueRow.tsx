import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../store/selectors';
import { syncTexts } from '../../texts/sync';
import { IconTile } from '../Badge/IconTile';
import { ListRow } from '../List/ListRow';
import { SyncButton } from './SyncButton';

/** The offline queue's indicator. */
export const QueueRow = (): ReactElement => {
  const { online, pending, attention } = useStoreSelector(selectSyncStatus);
  return (
    <ListRow
      title={syncTexts.queue.title}
      subtitle={syncTexts.queue.state(pending, attention)}
      leading={<IconTile icon={online ? Cloud : CloudOff} />}
      action={
        pending > 0 && (
          <SyncButton variant="link" label={syncTexts.queue.send} />
        )
      }
    />
  );
};
