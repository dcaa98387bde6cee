import type { Group } from '@league/rules';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge/Badge';
import { IconTile } from '../../components/Badge/IconTile';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { AddableList } from '../../components/List/AddableList';
import { ListRow } from '../../components/List/ListRow';
import { FirstSync } from '../../components/Sync/FirstSync';
import type { ScreenProps } from '../../navigation/routes';
import { useTierGate } from '../../navigation/useTierGate';
import { useStoreSelector } from '../../store/hooks';
import {
  selectGroups,
  selectHasSynced,
  selectUser,
} from '../../store/selectors';
import { ROLE_NAMES } from '../../texts/members';
import { groupTexts as texts, MODALITY_NAMES } from '../../texts/setup';
import { CurrentMatches } from './CurrentMatches';

export const GroupsScreen = ({
  navigation,
}: ScreenProps<'Groups'>): ReactElement => {
  const groups = useStoreSelector(selectGroups);
  const userId = useStoreSelector(state => selectUser(state)?.id);
  const hasSynced = useStoreSelector(selectHasSynced);
  const gate = useTierGate();
  const addGroup = (): void =>
    gate({ kind: 'group' }, () => navigation.navigate('GroupEditor'));

  const renderGroup = ({ item: group }: { item: Group }): ReactElement => (
    <ListRow
      title={group.name}
      subtitle={ROLE_NAMES[group.ownerId === userId ? 'owner' : 'coorganizer']}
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
      {groups.length === 0 && !hasSynced ? (
        <FirstSync>
          <Button variant="link" label={texts.add} onPress={addGroup} />
        </FirstSync>
      ) : (
        <AddableList
          data={groups}
          isEmpty={groups.length === 0}
          icon={Users}
          texts={texts}
          renderItem={renderGroup}
          ListHeaderComponent={CurrentMatches}
          onAdd={addGroup}
        />
      )}
    </Screen>
  );
};
