import type { Team } from '@league/rules';
import Shield from 'lucide-react-native/icons/shield';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { EditorScreen } from '../../components/Form/EditorScreen';
import { RetireButtons } from '../../components/Form/RetireButtons';
import { useEditorForm } from '../../components/Form/useEditorForm';
import { useNamesakeCheck } from '../../components/Form/useNamesakeCheck';
import { useSave } from '../../components/Form/useSave';
import { TextField } from '../../components/Input/TextField';
import { randomId } from '../../device/randomId';
import { useAppNavigation } from '../../navigation/hooks';
import { changePhoto } from '../../store/actions/photos';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectTeams } from '../../store/selectors';
import { commonTexts } from '../../texts/common';
import { teamTexts as texts } from '../../texts/setup';
import { PhotoField } from '../Photo/PhotoField';
import { ColorField } from './ColorField';
import { Roster } from './Roster';
import { teamsSavedHere } from './savedHere';
import {
  blankTeam,
  suggestColor,
  suggestShortName,
  teamForm,
} from './teamForm';

interface TeamEditorProps {
  groupId: string;
  team: Team | undefined;
}

export const TeamEditor = ({
  groupId,
  team,
}: TeamEditorProps): ReactElement => {
  const navigation = useAppNavigation();
  const dispatch = useStoreDispatch();
  const save = useSave(groupId);
  const teams = useStoreSelector(state => selectTeams(state, groupId));
  const acceptsName = useNamesakeCheck(teams, texts.namesake);
  const form = useEditorForm(
    teamForm,
    team
      ? {
          name: team.name,
          shortName: team.shortName,
          color: team.color,
          photo: 'unchanged',
        }
      : blankTeam(teams),
  );

  const saveThen = (
    next: (saved: Pick<Team, 'id' | 'name' | 'color'>) => void,
  ): (() => void) =>
    form.handleSubmit(async ({ photo, ...values }) => {
      const id = team?.id ?? randomId();
      teamsSavedHere.add(id);
      const fields = team ? form.changed(values) : values;
      if (
        (await acceptsName(values.name, team)) &&
        (await save('teams', { id, groupId, ...fields }))
      ) {
        dispatch(changePhoto('teams', id, photo));
        next({ id, ...values });
      }
    });

  const leave = (): void => {
    form.allowLeaving();
    navigation.goBack();
  };

  const addAnother = saveThen(saved =>
    form.restart(saved.name, blankTeam([...teams, saved])),
  );

  const addAthletes = saveThen(({ id }) => {
    form.allowLeaving();
    navigation.replace('AthleteEditor', { groupId, teamId: id });
  });

  const followName = (name: string): void => {
    if (!team && !form.getFieldState('shortName').isDirty) {
      form.resetField('shortName', { defaultValue: suggestShortName(name) });
    }
    if (!team && !form.getFieldState('color').isDirty) {
      form.resetField('color', { defaultValue: suggestColor(name, teams) });
    }
  };

  return (
    <EditorScreen
      title={team ? texts.edit : texts.add}
      subtitle={team?.archived ? commonTexts.archived : undefined}
      onSave={form.isFinished ? leave : saveThen(leave)}
      onAddAnother={team ? undefined : addAnother}
    >
      <TextField
        control={form.control}
        name="name"
        label={texts.name}
        icon={Shield}
        autoCapitalize="words"
        autoFocus={!team}
        onChangeText={followName}
      />
      <TextField
        control={form.control}
        name="shortName"
        label={texts.shortName}
        hint={texts.shortNameHint}
        icon={Tag}
        autoCapitalize="characters"
      />
      <ColorField control={form.control} />
      <PhotoField
        control={form.control}
        name="photo"
        kind="teams"
        groupId={groupId}
        id={team?.id}
        url={team?.crestUrl}
      />
      {team ? (
        <>
          <Roster team={team} />
          <RetireButtons kind="teams" record={team} onDeleted={leave} />
        </>
      ) : (
        <Button
          variant="link"
          icon={UserPlus}
          label={texts.saveAndAddAthletes}
          onPress={() => addAthletes()}
        />
      )}
    </EditorScreen>
  );
};
