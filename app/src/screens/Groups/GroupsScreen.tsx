import type { Group } from '@league/rules';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge/Badge';
import { IconTile } from '../../components/Badge/IconTile';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { Loading } from '../../components/Feedback/Loading';
import { useIsAwaitingData } from '../../components/Feedback/useIsAwaitingData';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { AddableList } from '../../components/List/AddableList';
import { ListRow } from '../../components/List/ListRow';
import { MatchRow } from '../../components/Match/MatchRow';
import { SectionTitle } from '../../components/Text/Heading';
import type { ScreenProps } from '../../navigation/routes';
import { useShownSelector } from '../../navigation/useShownSelector';
import { useTierGate } from '../../navigation/useTierGate';
import { useStoreSelector } from '../../store/hooks';
import {
  selectGroups,
  selectMatchesInProgress,
  selectUser,
} from '../../store/selectors';
import { groupTexts as texts, MODALITY_NAMES } from '../../texts/setup';

/** At first only the latest, so that forgotten ones do not bury the groups. */
const MATCHES_SHOWN = 4;

const MatchesInProgress = (): ReactElement | null => {
  const matches = useShownSelector(selectMatchesInProgress);
  const [count, setCount] = useState(MATCHES_SHOWN);
  return matches.length === 0 ? null : (
    <>
      <SectionTitle>{texts.inProgress}</SectionTitle>
      {matches
        .slice(-count)
        .reverse()
        .map(match => (
          <MatchRow key={match.id} match={match} />
        ))}
      {matches.length > count && (
        <Button
          variant="link"
          label={texts.allInProgress(matches.length)}
          onPress={() => setCount(Infinity)}
        />
      )}
      <SectionTitle>{texts.yours}</SectionTitle>
    </>
  );
};

export const GroupsScreen = ({
  navigation,
}: ScreenProps<'Groups'>): ReactElement => {
  const groups = useStoreSelector(selectGroups);
  const userId = useStoreSelector(state => selectUser(state)?.id);
  const isAwaitingData = useIsAwaitingData();
  const gate = useTierGate();
  const addGroup = (): void =>
    gate({ kind: 'group' }, () => navigation.navigate('GroupEditor'));

  const renderGroup = ({ item: group }: { item: Group }): ReactElement => (
    <ListRow
      title={group.name}
      subtitle={group.ownerId === userId ? texts.owner : texts.coorganizer}
      leading={<IconTile icon={Users} />}
      trailing={<Badge label={MODALITY_NAMES[group.modality]} />}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    />
  );

  return (
    <Screen
      header={
        <Header title={texts.title} back={false}>
          <IconButton
            icon={Settings}
            label={texts.settings}
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }
    >
      {groups.length === 0 && isAwaitingData ? (
        <Loading />
      ) : (
        <AddableList
          data={groups}
          isEmpty={groups.length === 0}
          icon={Users}
          texts={texts}
          renderItem={renderGroup}
          ListHeaderComponent={MatchesInProgress}
          onAdd={addGroup}
        />
      )}
    </Screen>
  );
};
