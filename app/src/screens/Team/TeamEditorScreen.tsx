import type { ReactElement } from 'react';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import { selectMayWrite, selectTeam } from '../../store/selectors';
import { Roster } from './Roster';
import { TeamEditor } from './TeamEditor';

/** The owner edits the team; a co-organizer sees its roster. */
export const TeamEditorScreen = ({
  route,
}: ScreenProps<'TeamEditor'>): ReactElement => {
  const { groupId, teamId } = route.params;
  const team = useStoreSelector(state => selectTeam(state, teamId));
  const mayEdit = useStoreSelector(state =>
    selectMayWrite(state, groupId, 'teams'),
  );

  if (mayEdit && (team || !teamId)) {
    return <TeamEditor groupId={groupId} team={team} />;
  }
  return team ? (
    <Screen scroll header={<Header title={team.name} />}>
      <Roster team={team} />
    </Screen>
  ) : (
    <MissingScreen />
  );
};
