import { hasFixedTeams, type Championship, type Match } from '@league/rules';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { EditorScreen } from '../../components/Form/EditorScreen';
import { useEditorForm } from '../../components/Form/useEditorForm';
import { useSave } from '../../components/Form/useSave';
import { ChoiceField } from '../../components/Input/Choices';
import { TextField } from '../../components/Input/TextField';
import { randomId } from '../../device/randomId';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import {
  selectChampionship,
  selectChampionshipTeams,
  selectMatch,
  selectMatches,
} from '../../store/selectors';
import { useMatchSheet } from '../../store/sheetHooks';
import { matchTexts as texts } from '../../texts/setup';
import { ClockField } from './ClockField';
import { DayField } from './DayField';
import { noteAdded } from './lastAdded';
import { matchForm, matchValues } from './matchForm';
import { joinKickoff } from './typedKickoff';

interface MatchEditorProps {
  championship: Championship;
  stored: Match | undefined;
}

const MatchEditor = ({
  championship,
  stored,
}: MatchEditorProps): ReactElement => {
  const { id: championshipId, groupId } = championship;
  const navigation = useAppNavigation();
  const save = useSave(groupId);
  const teams = useStoreSelector(state =>
    selectChampionshipTeams(state, championshipId),
  );
  const matches = useStoreSelector(state =>
    selectMatches(state, championshipId),
  );
  const sheet = useMatchSheet(stored?.id);
  const fixtures = {
    championship,
    matches,
    stored,
    hasFixedTeams: sheet !== undefined && hasFixedTeams(sheet),
  };
  const { control, handleSubmit, getValues, trigger, allowLeaving, changed } =
    useEditorForm(matchForm(fixtures), matchValues(fixtures, teams));

  const chips = teams.map(({ id, name }) => ({ value: id, label: name }));

  const submit = handleSubmit(async values => {
    const { homeTeamId, awayTeamId, day, clock, venue } = values;
    const id = stored?.id ?? randomId();
    const edited = stored ? changed(values) : values;
    const isSaved = await save('matches', {
      id,
      championshipId,
      ...(!stored && { shareToken: randomId() }),
      // The two teams are one choice, as are the date and the time.
      ...((edited.homeTeamId ?? edited.awayTeamId) && {
        homeTeamId,
        awayTeamId,
      }),
      ...((edited.day ?? edited.clock) && {
        kickoff: joinKickoff(day, clock, stored?.kickoff),
      }),
      ...('venue' in edited && { venue }),
    });
    if (isSaved) {
      allowLeaving();
      navigation.popTo('MatchReport', { matchId: id });
      if (!stored) {
        noteAdded(id);
      }
    }
  });

  return (
    <EditorScreen
      title={stored ? texts.edit : texts.add}
      subtitle={championship.name}
      onSave={submit}
    >
      {/* First, so that a long list of teams cannot hide a date that was kept. */}
      <DayField control={control} name="day" label={texts.date} />
      <ClockField control={control} name="clock" hint={texts.timeHint} />
      <ChoiceField
        control={control}
        name="homeTeamId"
        label={texts.homeTeam}
        options={chips}
        onChange={() => getValues('awayTeamId') && trigger('awayTeamId')}
      />
      <ChoiceField
        control={control}
        name="awayTeamId"
        label={texts.awayTeam}
        options={chips}
      />
      <TextField
        control={control}
        name="venue"
        label={texts.venue}
        icon={MapPin}
        autoCapitalize="words"
      />
    </EditorScreen>
  );
};

export const MatchEditorScreen = ({
  route,
}: ScreenProps<'MatchEditor'>): ReactElement => {
  const { championshipId, matchId } = route.params;
  const championship = useStoreSelector(state =>
    selectChampionship(state, championshipId),
  );
  const stored = useStoreSelector(state => selectMatch(state, matchId));
  return championship && (stored || !matchId) ? (
    <MatchEditor championship={championship} stored={stored} />
  ) : (
    <MissingScreen />
  );
};
