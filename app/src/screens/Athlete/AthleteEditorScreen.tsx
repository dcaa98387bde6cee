import { POSITIONS, type Athlete } from '@league/rules';
import Cake from 'lucide-react-native/icons/cake';
import Shirt from 'lucide-react-native/icons/shirt';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { EditorScreen } from '../../components/Form/EditorScreen';
import { RetireButtons } from '../../components/Form/RetireButtons';
import { TeamField } from '../../components/Form/TeamField';
import { useEditorForm } from '../../components/Form/useEditorForm';
import { useNamesakeCheck } from '../../components/Form/useNamesakeCheck';
import { useSave } from '../../components/Form/useSave';
import { ChoiceField } from '../../components/Input/Choices';
import { NumberField, TextField } from '../../components/Input/TextField';
import { Row } from '../../components/Layout/Row';
import { randomId } from '../../device/randomId';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { changePhoto } from '../../store/actions/photos';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import {
  selectAthlete,
  selectAthletes,
  selectMayWrite,
  selectTeams,
} from '../../store/selectors';
import { commonTexts } from '../../texts/common';
import { athleteTexts as texts } from '../../texts/setup';
import { PhotoField } from '../Photo/PhotoField';
import { athleteForm, athleteValues } from './athleteForm';
import { useShirtNumberCheck } from './useShirtNumberCheck';

const POSITION_OPTIONS = [
  ...POSITIONS.map(value => ({ value, label: value })),
  { value: null, label: texts.noPosition },
];

interface AthleteEditorProps {
  groupId: string;
  athlete: Athlete | undefined;
  /** The team that a new athlete starts in. */
  teamId: string | undefined;
}

/** A squad goes in without leaving the keyboard: name, Enter, number, Enter. */
const AthleteEditor = ({
  groupId,
  athlete,
  teamId,
}: AthleteEditorProps): ReactElement => {
  const navigation = useAppNavigation();
  const dispatch = useStoreDispatch();
  const save = useSave(groupId);
  const athletes = useStoreSelector(state => selectAthletes(state, groupId));
  const teams = useStoreSelector(state => selectTeams(state, groupId));
  // A photo follows the athlete as an edit.
  const mayAddPhoto = useStoreSelector(state =>
    selectMayWrite(state, groupId, 'athletes'),
  );
  const acceptsName = useNamesakeCheck(athletes, texts.namesake);
  const acceptsNumber = useShirtNumberCheck(athletes);
  const form = useEditorForm(athleteForm, athleteValues(athlete ?? { teamId }));
  const { control } = form;

  const saveThen = (
    next: (saved: { name: string; teamId: string | null }) => void,
  ): (() => void) =>
    form.handleSubmit(async ({ photo, ...values }) => {
      const id = athlete?.id ?? randomId();
      const fields = athlete ? form.changed(values) : values;
      if (
        (await acceptsName(values.name, athlete)) &&
        (await acceptsNumber(values, athlete)) &&
        (await save('athletes', { id, groupId, ...fields }))
      ) {
        dispatch(changePhoto('athletes', id, photo));
        next(values);
      }
    });

  const leave = (): void => {
    form.allowLeaving();
    navigation.goBack();
  };

  /** Their profile, if it is underneath, has nothing left to show. */
  const leaveDeleted = (): void => {
    const under = navigation.getState().routes.at(-2);
    form.allowLeaving();
    navigation.pop(under?.name === 'AthleteProfile' ? 2 : 1);
  };

  const addAnother = saveThen(saved =>
    form.restart(saved.name, athleteValues({ teamId: saved.teamId })),
  );

  return (
    <EditorScreen
      title={athlete ? texts.edit : texts.add}
      subtitle={athlete?.archived ? commonTexts.archived : undefined}
      onSave={form.isFinished ? leave : saveThen(leave)}
      onAddAnother={athlete ? undefined : addAnother}
    >
      <TextField
        control={control}
        name="name"
        label={texts.name}
        icon={User}
        autoCapitalize="words"
        autoFocus={!athlete}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('number')}
      />
      <Row>
        <NumberField
          control={control}
          name="number"
          className="flex-1"
          label={texts.number}
          icon={Shirt}
          placeholder={texts.optional}
          returnKeyType="done"
          submitBehavior={athlete ? undefined : 'submit'}
          onSubmitEditing={athlete ? undefined : () => addAnother()}
        />
        <NumberField
          control={control}
          name="birthYear"
          className="flex-1"
          label={texts.birthYear}
          icon={Cake}
          placeholder={texts.optional}
        />
      </Row>
      <TeamField
        control={control}
        name="teamId"
        label={texts.team}
        noneLabel={texts.noTeam}
        teams={teams.filter(
          team => !team.archived || team.id === (athlete?.teamId ?? teamId),
        )}
      />
      <ChoiceField
        control={control}
        name="position"
        label={texts.position}
        options={POSITION_OPTIONS}
      />
      <TextField
        control={control}
        name="nickname"
        label={texts.nickname}
        icon={Tag}
        placeholder={texts.optional}
        autoCapitalize="words"
      />
      {mayAddPhoto && (
        <PhotoField
          control={control}
          name="photo"
          kind="athletes"
          groupId={groupId}
          id={athlete?.id}
          url={athlete?.photoUrl}
        />
      )}
      {athlete && (
        <RetireButtons
          kind="athletes"
          record={athlete}
          onDeleted={leaveDeleted}
        />
      )}
    </EditorScreen>
  );
};

export const AthleteEditorScreen = ({
  route,
}: ScreenProps<'AthleteEditor'>): ReactElement => {
  const { groupId, athleteId, teamId } = route.params;
  const athlete = useStoreSelector(state => selectAthlete(state, athleteId));
  const mayWrite = useStoreSelector(state =>
    selectMayWrite(state, groupId, 'athletes', athleteId ? 'edit' : 'create'),
  );
  return mayWrite && (athlete || !athleteId) ? (
    <AthleteEditor groupId={groupId} athlete={athlete} teamId={teamId} />
  ) : (
    <MissingScreen />
  );
};
