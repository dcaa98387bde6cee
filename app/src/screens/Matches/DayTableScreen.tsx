import type { ReactElement } from 'react';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { StandingsTable } from '../../components/Standings/StandingsTable';
import {
  TableWarnings,
  tableWarnings,
} from '../../components/Standings/TableWarnings';
import { AppText } from '../../components/Text/AppText';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import {
  selectChampionship,
  selectChampionshipTeams,
  selectDayMatches,
  selectDayStandings,
} from '../../store/selectors';
import { dayText } from '../../texts/matchList';
import { championshipTexts as texts } from '../../texts/setup';
import { ShareButton } from '../Championship/ShareButton';

export const DayTableScreen = ({
  route,
}: ScreenProps<'DayTable'>): ReactElement => {
  const { championshipId: id, day } = route.params;
  const championship = useStoreSelector(state => selectChampionship(state, id));
  const teams = useStoreSelector(state => selectChampionshipTeams(state, id));
  const matches = useStoreSelector(state => selectDayMatches(state, id, day));
  const rows = useStoreSelector(state => selectDayStandings(state, id, day));
  if (!championship || matches.length === 0) {
    return <MissingScreen />;
  }

  return (
    <Screen
      scroll
      header={<Header title={dayText(day)} subtitle={championship.name} />}
      footer={
        <ShareButton subject={{ kind: 'table', championshipId: id, day }} />
      }
    >
      <TableWarnings warnings={tableWarnings(championship, teams, matches)} />
      <StandingsTable
        rows={rows}
        teams={teams}
        tiebreak={championship.tiebreak}
      />
      {rows.every(row => row.played === 0) && (
        <AppText className="mt-3 text-center text-sm text-muted">
          {texts.nothingPlayed}
        </AppText>
      )}
    </Screen>
  );
};
