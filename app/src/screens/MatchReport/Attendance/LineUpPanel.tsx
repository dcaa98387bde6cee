import { dotted } from '@league/cards';
import {
  foldName,
  LIMITS,
  teamOnDay,
  type Athlete,
  type PublicTeam,
} from '@league/rules';
import sortBy from 'lodash-es/sortBy.js';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { useConfirm } from '../../../components/Feedback/Confirm';
import { useNamesakeCheck } from '../../../components/Form/useNamesakeCheck';
import { Input } from '../../../components/Input/Input';
import { Panel } from '../../../components/Layout/Panel';
import { List } from '../../../components/List/List';
import { PlaceRow, teamChip } from '../../../components/Match/PlaceRow';
import { AppText } from '../../../components/Text/AppText';
import { randomId } from '../../../device/randomId';
import { useStoreSelector } from '../../../store/hooks';
import { selectTeams } from '../../../store/selectors';
import { lineUpTexts } from '../../../texts/matchDay';
import { attendanceTexts as texts } from '../../../texts/report';
import { suspensionTexts } from '../../../texts/rulings';
import { Problem } from '../Entry/Problem';
import { markAttendance } from '../model/edits';
import { SIDES } from '../model/reportView';
import { lineUpOf } from '../model/squads';
import type { StepProps } from '../model/steps';
import { KeepAllDayButton } from './KeepAllDayButton';

interface LineUpPanelProps extends Omit<StepProps, 'goTo'> {
  onDone: () => void;
}

/** Puts anyone of the group, or someone new, on either side for this one match. */
export const LineUpPanel = ({
  open,
  apply,
  onDone,
}: LineUpPanelProps): ReactElement => {
  const { teams, match } = open;
  const groupTeams = useStoreSelector(state =>
    selectTeams(state, match.groupId),
  );
  const confirm = useConfirm();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [placedId, setPlacedId] = useState('');
  const sides = SIDES.map(side => teams[side]);
  const lineUp = lineUpOf(open);
  const everyone = [...open.athletes.values()];
  const acceptsName = useNamesakeCheck(everyone, texts.namesake);
  const sought = foldName(typed);
  // The likely guests come first: those without a team, or on a day with teams those who wait.
  const rankOf = (teamId: string | null): number => {
    const rank = [null, teams.home.id, teams.away.id].indexOf(teamId);
    return rank < 0 && open.day.places.size === 0 ? Infinity : rank;
  };
  const listed = sortBy(
    everyone.filter(
      ({ id, name, nickname, archived }) =>
        (!archived || lineUp.has(id)) &&
        (!sought ||
          ` ${foldName(`${name} ${nickname ?? ''}`)}`.includes(` ${sought}`)),
    ),
    athlete => rankOf(teamOnDay(athlete, open.day)),
  );

  const place = async (athlete: Athlete, team: PublicTeam): Promise<void> => {
    const entry = lineUp.get(athlete.id);
    const deleted = entry?.teamId === team.id;
    const name = open.nameOf(athlete.id);
    const question = deleted
      ? lineUpTexts.takeOffAbsent
      : lineUpTexts.wasAbsent;
    if (entry?.present === false && !(await confirm(question(name)))) {
      return;
    }
    const label = deleted
      ? texts.takenOff(name)
      : texts.playsFor(name, team.name);
    const mark = {
      athleteId: athlete.id,
      teamId: team.id,
      present: true,
      deleted,
    };
    setProblem(apply(markAttendance(open, [mark], label))?.message);
    setPlacedId(athlete.id);
  };

  const create = async (team: PublicTeam): Promise<void> => {
    if (!(await acceptsName(typed))) {
      return;
    }
    const draft = { id: randomId(), groupId: match.groupId, name: typed };
    const mark = {
      athleteId: draft.id,
      teamId: team.id,
      present: true,
      deleted: false,
    };
    const edit = markAttendance(
      open,
      [mark],
      texts.playsFor(typed.trim(), team.name),
    );
    const refusal = apply({
      ...edit,
      first: [{ kind: 'athletes', record: draft }],
    });
    setProblem(refusal?.message);
    if (!refusal) {
      setTyped('');
      setPlacedId(draft.id);
    }
  };

  const renderAthlete = ({
    item: athlete,
  }: {
    item: Athlete;
  }): ReactElement => {
    const name = open.nameOf(athlete.id);
    const entry = lineUp.get(athlete.id);
    const ownTeamId = teamOnDay(athlete, open.day);
    return (
      <PlaceRow
        name={name}
        detail={dotted(
          Boolean(open.cardRecords.get(athlete.id)?.matchesLeft) &&
            suspensionTexts.suspended,
          (entry ? !entry.present : open.day.absences.has(athlete.id)) &&
            texts.absent,
          athlete.nickname && athlete.name,
          groupTeams.find(({ id }) => id === ownTeamId)?.name,
        )}
        chipRole="checkbox"
        chips={sides.map(team => ({
          ...teamChip(team, texts.playsFor(name, team.name)),
          isOn: entry?.teamId === team.id,
          onPress: () => place(athlete, team),
        }))}
      />
    );
  };

  return (
    <Panel
      fills
      title={texts.lineUps}
      subtitle={lineUpTexts.onlyThisMatch}
      onClose={onDone}
      footer={
        <>
          <KeepAllDayButton open={open} place={lineUp.get(placedId)} />
          <Button label={texts.done} onPress={onDone} />
        </>
      }
    >
      <View className="mb-2">
        <Input
          icon={Search}
          label={texts.search}
          placeholder={texts.search}
          autoCapitalize="words"
          maxLength={LIMITS.name}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <Problem text={problem} />
      <List
        data={listed}
        keyExtractor={athlete => athlete.id}
        ListHeaderComponent={
          sought ? null : (
            <AppText className="mb-1 text-[13px] text-muted">
              {texts.howToPlace}
            </AppText>
          )
        }
        renderItem={renderAthlete}
        ListFooterComponent={
          sought ? (
            <PlaceRow
              name={typed.trim()}
              detail={texts.newAthlete}
              chipRole="button"
              chips={sides.map(team => ({
                ...teamChip(team, texts.addTo(typed.trim(), team.name)),
                isOn: false,
                onPress: () => create(team),
              }))}
            />
          ) : null
        }
      />
    </Panel>
  );
};
