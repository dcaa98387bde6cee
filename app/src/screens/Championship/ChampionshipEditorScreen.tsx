import { checkChampionship, type Championship } from '@league/rules';
import Calendar from 'lucide-react-native/icons/calendar';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { useConfirm } from '../../components/Feedback/Confirm';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { EditorScreen } from '../../components/Form/EditorScreen';
import { useEditorForm } from '../../components/Form/useEditorForm';
import { useSave } from '../../components/Form/useSave';
import { ChoiceField, optionsFrom } from '../../components/Input/Choices';
import { NumberField, TextField } from '../../components/Input/TextField';
import { Row } from '../../components/Layout/Row';
import { randomId } from '../../device/randomId';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useStoreSelector } from '../../store/hooks';
import {
  selectChampionship,
  selectMatches,
  selectMayWrite,
  selectSyncStatus,
  selectTeams,
} from '../../store/selectors';
import {
  championshipTexts as texts,
  editorTexts,
  FORMAT_NAMES,
} from '../../texts/setup';
import {
  championshipForm,
  championshipValues,
  oddPointsQuestion,
} from './championshipForm';
import { TableRulesFields } from './TableRulesFields';
import { TeamChecklist } from './TeamChecklist';

interface ChampionshipEditorProps {
  groupId: string;
  stored: Championship | undefined;
}

const ChampionshipEditor = ({
  groupId,
  stored,
}: ChampionshipEditorProps): ReactElement => {
  const navigation = useAppNavigation();
  const save = useSave(groupId);
  const confirm = useConfirm();
  const openNew = useOpenNew(groupId);
  const matches = useStoreSelector(state => selectMatches(state, stored?.id));
  const teams = useStoreSelector(state => selectTeams(state, groupId));
  const { control, handleSubmit, allowLeaving, changed } = useEditorForm(
    championshipForm(matches),
    championshipValues(stored, teams),
  );

  const submit = handleSubmit(async values => {
    const id = stored?.id ?? randomId();
    const fields = stored ? changed(values) : values;
    const question = oddPointsQuestion(values, fields);
    if (
      (!question || (await confirm(question))) &&
      (await save('championships', { id, groupId, ...fields }))
    ) {
      allowLeaving();
      navigation.popTo('Championship', { championshipId: id });
    }
  });

  const remove = async (): Promise<void> => {
    // One that the rules keep needs no question: saving it shows their reason.
    if (
      stored &&
      (checkChampionship({ ...stored, deleted: true }, matches) ||
        (await confirm({
          ...editorTexts.removeQuestion(stored.name),
          danger: true,
        }))) &&
      (await save('championships', { id: stored.id, groupId, deleted: true }))
    ) {
      allowLeaving();
      navigation.popTo('Group', { groupId });
    }
  };

  return (
    <EditorScreen title={stored ? texts.edit : texts.add} onSave={submit}>
      <TextField
        control={control}
        name="name"
        label={texts.name}
        icon={Trophy}
        autoCapitalize="words"
        autoFocus={!stored}
      />
      <Row>
        <NumberField
          control={control}
          name="year"
          className="flex-[2]"
          label={texts.year}
          icon={Calendar}
        />
        <TextField
          control={control}
          name="seasonLabel"
          className="flex-[3]"
          label={texts.seasonLabel}
          icon={Tag}
          placeholder={texts.seasonLabelExample}
        />
      </Row>
      <ChoiceField
        control={control}
        name="format"
        label={texts.format}
        hint={texts.formatHint}
        options={optionsFrom(FORMAT_NAMES)}
      />
      <Row>
        {optionsFrom(texts.points).map(({ value: name, label }) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            className="flex-1"
            label={label}
            selectTextOnFocus
          />
        ))}
      </Row>
      <TeamChecklist
        control={control}
        teams={teams.filter(
          team => !team.archived || stored?.teamIds.includes(team.id),
        )}
        onAddTeam={openNew.team}
      />
      <TableRulesFields control={control} />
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

export const ChampionshipEditorScreen = ({
  route,
}: ScreenProps<'ChampionshipEditor'>): ReactElement => {
  const { groupId, championshipId } = route.params;
  const stored = useStoreSelector(state =>
    selectChampionship(state, championshipId),
  );
  const mayEdit = useStoreSelector(state =>
    selectMayWrite(state, groupId, 'championships'),
  );
  // Its teams can arrive after it, and a form without them would save it without them.
  const isAwaitingTeams = useStoreSelector(
    state => selectSyncStatus(state).progress !== null,
  );
  return mayEdit && (!championshipId || (stored && !isAwaitingTeams)) ? (
    <ChampionshipEditor groupId={groupId} stored={stored} />
  ) : (
    <MissingScreen />
  );
};
