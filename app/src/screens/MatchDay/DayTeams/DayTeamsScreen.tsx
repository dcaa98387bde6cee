import { dotted } from '@league/cards';
import { shuffleTeams, type Championship } from '@league/rules';
import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { MissingScreen } from '../../../components/Feedback/MissingScreen';
import { useLeaveGuard } from '../../../components/Form/useLeaveGuard';
import { useSaveAll } from '../../../components/Form/useSaveAll';
import { Header } from '../../../components/Layout/Header';
import { Row } from '../../../components/Layout/Row';
import { Screen } from '../../../components/Layout/Screen';
import { List } from '../../../components/List/List';
import type { RowFit } from '../../../components/List/rowsInView';
import { useToday } from '../../../device/useToday';
import { useAppNavigation, useGoBack } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { useStoreSelector } from '../../../store/hooks';
import {
  selectAthleteNames,
  selectChampionship,
} from '../../../store/selectors';
import { commonTexts } from '../../../texts/common';
import { dayTeamsTexts as texts } from '../../../texts/matchDay';
import { pasteTexts } from '../../../texts/pasteList';
import { CalendarPanel } from '../../Match/CalendarPanel';
import { PasteListPanel } from '../../PasteList/PasteListPanel';
import {
  changedPlaces,
  currentChoices,
  inTeamOrder,
  lastDaysChoices,
  listedChoices,
  type Choice,
  type Choices,
} from './draw';
import { DrawRow } from './DrawRow';
import { TeamSizes } from './TeamSizes';
import { useDay } from './useDay';

const NO_CHANGES: Choices = new Map();

/** About 6 chips make a line, in a row and in the teams' sizes above the rows. */
const fitOf = (chips: number): RowFit => {
  const lines = Math.ceil(chips / 6);
  return { rowHeight: 48 * lines, taken: 190 + 30 * lines };
};

interface DrawEditorProps {
  championship: Championship;
  date: string;
}

const DrawEditor = ({ championship, date }: DrawEditorProps): ReactElement => {
  const { id: championshipId, groupId } = championship;
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const saveAll = useSaveAll(groupId);
  const day = useDay(championship, date);
  const names = useStoreSelector(state => selectAthleteNames(state, groupId));
  const [panel, setPanel] = useState<'paste' | 'calendar'>();
  const [changes, setChanges] = useState(NO_CHANGES);
  // A chip leaves its row under the finger: only a change to many sorts the list again.
  const [sortedBy, setSortedBy] = useState(NO_CHANGES);
  const allowLeaving = useLeaveGuard(changes.size > 0);
  const choices = currentChoices(day, changes);
  const listed = useMemo(() => inTeamOrder(day, sortedBy), [day, sortedBy]);

  const choose = useCallback(
    (athleteId: string, choice: Choice) =>
      setChanges(before => new Map(before).set(athleteId, choice)),
    [],
  );
  const chooseMany = (many: Choices): void => {
    const after = new Map([...changes, ...many]);
    setChanges(after);
    setSortedBy(after);
  };
  const shuffle = (): void =>
    chooseMany(
      shuffleTeams(
        day.athletes.filter(({ id }) => choices.get(id) !== null),
        day.teams.map(({ id }) => id),
        Math.random,
      ),
    );
  const submit = (): void => {
    const places = changedPlaces(day, changes);
    if (
      places.length === 0 ||
      saveAll([
        { kind: 'dayTeams', record: { championshipId, day: date, places } },
      ])
    ) {
      allowLeaving();
      goBack();
    }
  };

  return (
    <Screen
      header={
        <Header
          title={texts.title}
          subtitle={dotted(dayjs(date).format('ddd D MMM'), championship.name)}
        >
          <IconButton
            icon={CalendarDays}
            label={texts.otherDay}
            onPress={() => setPanel('calendar')}
          />
        </Header>
      }
      footer={
        listed.length > 0 && (
          <Row>
            <Button
              variant="outline"
              className="flex-1"
              icon={Shuffle}
              label={texts.shuffle}
              onPress={shuffle}
            />
            <Button
              className="flex-1"
              label={commonTexts.save}
              onPress={submit}
            />
          </Row>
        )
      }
    >
      {listed.length === 0 ? (
        <EmptyState
          icon={Users}
          title={texts.emptyTitle}
          message={texts.emptyMessage}
        >
          <Button label={pasteTexts.open} onPress={() => setPanel('paste')} />
        </EmptyState>
      ) : (
        <>
          <Row className="justify-between">
            <Button
              variant="link"
              className="shrink"
              label={pasteTexts.open}
              onPress={() => setPanel('paste')}
            />
            {day.lastDate && (
              <Button
                variant="link"
                className="shrink"
                label={texts.repeat(dayjs(day.lastDate).format('D MMM'))}
                onPress={() => chooseMany(lastDaysChoices(day))}
              />
            )}
          </Row>
          <TeamSizes teams={day.teams} choices={choices} />
          <List
            data={listed}
            extraData={changes}
            fit={fitOf(day.teams.length + 1)}
            renderItem={({ item: athlete }) => (
              <DrawRow
                athlete={athlete}
                name={names.get(athlete.id) ?? athlete.name}
                teams={day.teams}
                choice={choices.get(athlete.id)}
                isAbsent={day.absences.has(athlete.id)}
                onChoose={choose}
              />
            )}
          />
        </>
      )}
      {panel === 'paste' && (
        <PasteListPanel
          groupId={groupId}
          onNamed={named => chooseMany(listedChoices(day, changes, named))}
          onClose={() => setPanel(undefined)}
        />
      )}
      {panel === 'calendar' && (
        <CalendarPanel
          day={date}
          onPick={picked => {
            navigation.setParams({ day: picked });
            setPanel(undefined);
          }}
          onClose={() => setPanel(undefined)}
        />
      )}
    </Screen>
  );
};

export const DayTeamsScreen = ({
  route,
}: ScreenProps<'DayTeams'>): ReactElement => {
  const { championshipId, day } = route.params;
  const today = useToday();
  const championship = useStoreSelector(state =>
    selectChampionship(state, championshipId),
  );
  return championship ? (
    <DrawEditor championship={championship} date={day ?? today} />
  ) : (
    <MissingScreen />
  );
};
