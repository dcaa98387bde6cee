import type { Adjustment, Team } from '@league/rules';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { useConfirm } from '../../components/Feedback/Confirm';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { EditorScreen } from '../../components/Form/EditorScreen';
import { useEditorForm } from '../../components/Form/useEditorForm';
import { useSave } from '../../components/Form/useSave';
import { ChoiceField, optionsFrom } from '../../components/Input/Choices';
import { NumberField, TextField } from '../../components/Input/TextField';
import { randomId } from '../../device/randomId';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import type { Draft } from '../../store/actions/save';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAdjustments,
  selectMayWrite,
  selectTeam,
} from '../../store/selectors';
import { adjustmentTexts as texts } from '../../texts/rulings';
import {
  adjustmentForm,
  adjustmentValues,
  typedDirection,
} from './adjustmentForm';

interface AdjustmentEditorProps {
  championshipId: string;
  team: Team;
  stored: Adjustment | undefined;
}

const AdjustmentEditor = ({
  championshipId,
  team,
  stored,
}: AdjustmentEditorProps): ReactElement => {
  const navigation = useAppNavigation();
  const save = useSave(team.groupId);
  const confirm = useConfirm();
  const form = useEditorForm(adjustmentForm, adjustmentValues(stored));
  const { control } = form;

  const saveAndLeave = async (fields: Draft<'adjustments'>): Promise<void> => {
    const id = stored?.id ?? randomId();
    if (await save('adjustments', { id, championshipId, ...fields })) {
      form.allowLeaving();
      navigation.goBack();
    }
  };
  const submit = form.handleSubmit(values => {
    const points = values.points * (values.direction === 'add' ? 1 : -1);
    const { reason, ...amount } = form.changed(values);
    return saveAndLeave(
      stored
        ? {
            ...(reason && { reason }),
            ...((amount.points || amount.direction) && { points }),
          }
        : { teamId: team.id, points, reason: values.reason },
    );
  });
  const remove = async (): Promise<void> => {
    if (await confirm(texts.removeQuestion)) {
      await saveAndLeave({ deleted: true });
    }
  };

  return (
    <EditorScreen
      title={stored ? texts.edit : texts.add}
      subtitle={team.name}
      onSave={submit}
    >
      <ChoiceField
        control={control}
        name="direction"
        label={texts.direction}
        options={optionsFrom(texts.directions)}
      />
      <NumberField
        control={control}
        name="points"
        label={texts.points}
        autoFocus={!stored}
        onChangeText={typed => {
          const direction = typedDirection(typed);
          if (direction) {
            form.setValue('direction', direction);
          }
        }}
      />
      <TextField
        control={control}
        name="reason"
        label={texts.reason}
        hint={texts.reasonHint}
        autoCapitalize="sentences"
      />
      {stored && (
        <Button
          variant="danger"
          icon={Trash}
          label={texts.remove}
          onPress={remove}
        />
      )}
    </EditorScreen>
  );
};

export const AdjustmentEditorScreen = ({
  route,
}: ScreenProps<'AdjustmentEditor'>): ReactElement => {
  const { championshipId, teamId, adjustmentId } = route.params;
  const team = useStoreSelector(state => selectTeam(state, teamId));
  const stored = useStoreSelector(state =>
    selectAdjustments(state, championshipId).find(
      ({ id }) => id === adjustmentId,
    ),
  );
  const mayEdit = useStoreSelector(state =>
    selectMayWrite(state, team?.groupId, 'adjustments'),
  );
  return team && mayEdit && (stored || !adjustmentId) ? (
    <AdjustmentEditor
      championshipId={championshipId}
      team={team}
      stored={stored}
    />
  ) : (
    <MissingScreen />
  );
};
