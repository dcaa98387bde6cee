import type { Team } from '@league/rules';
import countBy from 'lodash-es/countBy.js';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge/Badge';
import { TeamBadge } from '../../components/Badge/TeamBadge';
import { AddableList } from '../../components/List/AddableList';
import { ListRow } from '../../components/List/ListRow';
import { useAppNavigation } from '../../navigation/hooks';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useStoreSelector } from '../../store/hooks';
import { selectAthletes, selectTeams } from '../../store/selectors';
import { commonTexts } from '../../texts/common';
import { teamTexts as texts } from '../../texts/setup';
import { archivedLast, type GroupTabProps } from '../Groups/tab';

export const TeamsTab = ({ groupId, mayEdit }: GroupTabProps): ReactElement => {
  const navigation = useAppNavigation();
  const openNew = useOpenNew(groupId);
  const teams = useStoreSelector(state => selectTeams(state, groupId));
  const athletes = useStoreSelector(state => selectAthletes(state, groupId));
  const rosterSizes = countBy(
    athletes.filter(athlete => !athlete.archived),
    athlete => athlete.teamId,
  );

  const renderTeam = ({ item: team }: { item: Team }): ReactElement => (
    <ListRow
      title={team.name}
      subtitle={texts.size(rosterSizes[team.id] ?? 0)}
      leading={<TeamBadge team={team} />}
      trailing={
        team.archived ? (
          <Badge label={commonTexts.archived} color="muted" />
        ) : undefined
      }
      onPress={() =>
        navigation.navigate('TeamEditor', { groupId, teamId: team.id })
      }
    />
  );

  return (
    <AddableList
      data={archivedLast(teams)}
      isEmpty={teams.length === 0}
      icon={Shield}
      texts={texts}
      renderItem={renderTeam}
      onAdd={mayEdit ? openNew.team : undefined}
    />
  );
};
