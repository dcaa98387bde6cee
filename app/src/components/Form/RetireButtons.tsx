import type { Athlete, Team } from '@league/rules';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { preview } from '../../store/actions/save';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { athleteTexts, editorTexts as texts } from '../../texts/setup';
import { gaps } from '../../theme';
import { Button } from '../Button/Button';
import { useConfirm } from '../Feedback/Confirm';
import { useSave } from './useSave';

interface RetireButtonsProps {
  kind: 'teams' | 'athletes';
  record: Team | Athlete;
  onDeleted: () => void;
}

/** Archives, restores or deletes a team or an athlete. */
export const RetireButtons = ({
  kind,
  record: { id, groupId, name, archived },
  onDeleted,
}: RetireButtonsProps): ReactElement => {
  const confirm = useConfirm();
  const dispatch = useStoreDispatch();
  const save = useSave(groupId);
  const deletion = { id, groupId, deleted: true };

  const setArchived = async (next: boolean): Promise<void> => {
    if (await save(kind, { id, groupId, archived: next })) {
      const text = next ? texts.archived(name) : texts.restored(name);
      dispatch(showToast({ tone: 'success', text }));
    }
  };

  /** Why the record can only be archived, or nothing if it can be deleted. */
  const whyKept = async (): Promise<string | undefined> => {
    const outcome = await dispatch(preview([{ kind, record: deletion }]));
    if ('code' in outcome) {
      return outcome.message;
    }
    return outcome.ledger[kind].get(id)?.deleted
      ? undefined
      : athleteTexts.hasHistory;
  };

  const remove = async (): Promise<void> => {
    const message = await whyKept();
    if (!message) {
      const question = { ...texts.removeQuestion(name), danger: true };
      if ((await confirm(question)) && (await save(kind, deletion))) {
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
      await setArchived(true);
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
