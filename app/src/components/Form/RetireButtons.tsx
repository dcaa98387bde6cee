import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { editorTexts as texts } from '../../texts/setup';
import { gaps } from '../../theme';
import { Button } from '../Button/Button';
import { useConfirm } from '../Feedback/Confirm';

interface RetireButtonsProps {
  record: { name: string; archived: boolean };
  /** Why the record can only be archived, or nothing if it can be deleted. */
  whyKept: () => Promise<string | undefined>;
  onSave: (change: { archived: boolean } | { deleted: true }) => boolean;
  onDeleted: () => void;
}

/** Archives, restores or deletes a team or an athlete. */
export const RetireButtons = ({
  record: { name, archived },
  whyKept,
  onSave,
  onDeleted,
}: RetireButtonsProps): ReactElement => {
  const confirm = useConfirm();
  const dispatch = useStoreDispatch();

  const setArchived = (next: boolean): void => {
    if (onSave({ archived: next })) {
      const text = next ? texts.archived(name) : texts.restored(name);
      dispatch(showToast({ tone: 'success', text }));
    }
  };

  const remove = async (): Promise<void> => {
    const message = await whyKept();
    if (!message) {
      const question = { ...texts.removeQuestion(name), danger: true };
      if ((await confirm(question)) && onSave({ deleted: true })) {
        onDeleted();
      }
    } else if (archived) {
      dispatch(showToast({ tone: 'error', text: texts.staysArchived(name) }));
    } else if (
      await confirm({
        title: texts.archiveTitle(name),
        message,
        confirmLabel: texts.archive,
      })
    ) {
      setArchived(true);
    }
  };

  return (
    <View className="mt-4" style={gaps.small}>
      <Button
        variant="outline"
        icon={archived ? ArchiveRestore : Archive}
        label={archived ? texts.restore : texts.archive}
        onPress={() => setArchived(!archived)}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={texts.remove}
        onPress={remove}
      />
    </View>
  );
};
