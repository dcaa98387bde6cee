import { groupSchema, type Group } from '@league/rules';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { useConfirm } from '../../components/Feedback/Confirm';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { EditorScreen } from '../../components/Form/EditorScreen';
import { useEditorForm } from '../../components/Form/useEditorForm';
import { useSave } from '../../components/Form/useSave';
import { ChoiceField, optionsFrom } from '../../components/Input/Choices';
import { TextField } from '../../components/Input/TextField';
import { randomId } from '../../device/randomId';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import { selectGroup, selectMayWrite } from '../../store/selectors';
import {
  editorTexts,
  groupTexts as texts,
  MODALITY_NAMES,
} from '../../texts/setup';

const schema = groupSchema.pick({ name: true, modality: true });

const GroupEditor = ({ group }: { group: Group | undefined }): ReactElement => {
  const navigation = useAppNavigation();
  const save = useSave();
  const confirm = useConfirm();
  const { control, handleSubmit, allowLeaving, changed } = useEditorForm(
    schema,
    {
      name: group?.name ?? '',
      modality: group?.modality ?? 'field',
    },
  );

  const submit = handleSubmit(async values => {
    const id = group?.id ?? randomId();
    if (await save('groups', { id, ...(group ? changed(values) : values) })) {
      allowLeaving();
      navigation.popTo('Group', { groupId: id });
    }
  });

  const remove = async (): Promise<void> => {
    if (
      group &&
      (await confirm({
        ...editorTexts.removeQuestion(group.name),
        message: texts.removeMessage,
        danger: true,
      })) &&
      (await save('groups', { id: group.id, deleted: true }))
    ) {
      allowLeaving();
      navigation.popTo('Groups');
    }
  };

  return (
    <EditorScreen title={group ? texts.edit : texts.add} onSave={submit}>
      <TextField
        control={control}
        name="name"
        label={texts.name}
        icon={Users}
        placeholder={texts.nameExample}
        autoCapitalize="words"
        autoFocus={!group}
      />
      <ChoiceField
        control={control}
        name="modality"
        label={texts.modality}
        hint={texts.modalityHint}
        options={optionsFrom(MODALITY_NAMES)}
      />
      {group && (
        <Button
          variant="danger"
          className="mt-4"
          icon={Trash}
          label={texts.remove}
          onPress={remove}
        />
      )}
    </EditorScreen>
  );
};

export const GroupEditorScreen = ({
  route,
}: ScreenProps<'GroupEditor'>): ReactElement => {
  const groupId = route.params?.groupId;
  const group = useStoreSelector(state => selectGroup(state, groupId));
  const mayEdit = useStoreSelector(state =>
    selectMayWrite(state, groupId, 'groups'),
  );
  return !groupId || mayEdit ? (
    <GroupEditor group={group} />
  ) : (
    <MissingScreen />
  );
};
