import { foldName } from '@league/rules';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Search from 'lucide-react-native/icons/search';
import Shirt from 'lucide-react-native/icons/shirt';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Input } from '../../components/Input/Input';
import { AddableList } from '../../components/List/AddableList';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useTierGate } from '../../navigation/useTierGate';
import { useStoreSelector } from '../../store/hooks';
import { selectAthletes, selectTeams } from '../../store/selectors';
import { pasteTexts } from '../../texts/pasteList';
import { athleteTexts as texts } from '../../texts/setup';
import { archivedLast, type GroupTabProps } from '../Groups/tab';
import { PasteListPanel } from '../PasteList/PasteListPanel';
import { AthleteRow } from './AthleteRow';

export const AthletesTab = ({
  groupId,
  mayEdit,
}: GroupTabProps): ReactElement => {
  const openNew = useOpenNew(groupId);
  const athletes = useStoreSelector(state => selectAthletes(state, groupId));
  const teams = useStoreSelector(state => selectTeams(state, groupId));
  const [search, setSearch] = useState('');
  const [isPasting, setPasting] = useState(false);
  const gate = useTierGate();

  const isSearching = search !== '';
  const entries = useMemo(() => {
    const teamNames = new Map(teams.map(team => [team.id, team.name]));
    return archivedLast(athletes).map(athlete => {
      const { id, name, nickname, number, teamId } = athlete;
      const teamName = teamNames.get(teamId ?? '');
      const words = isSearching
        ? foldName([name, nickname, number, teamName].join(' '))
        : '';
      return { id, athlete, teamName, words };
    });
  }, [athletes, isSearching, teams]);
  const sought = foldName(search).split(' ');

  return (
    <>
      {athletes.length > 0 && (
        <View className="mb-3">
          <Input
            label={texts.search}
            placeholder={texts.search}
            icon={Search}
            returnKeyType="search"
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      <AddableList
        data={entries.filter(({ words }) =>
          sought.every(word => words.includes(word)),
        )}
        isEmpty={athletes.length === 0}
        icon={Shirt}
        texts={texts}
        renderItem={({ item: { athlete, teamName } }) => (
          <AthleteRow athlete={athlete} teamName={teamName} canEdit={mayEdit} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={texts.noResult}
            message={texts.noResultMessage}
          />
        }
        actions={
          <Button
            variant="link"
            icon={ClipboardPaste}
            label={pasteTexts.open}
            onPress={() =>
              gate({ kind: 'athlete', groupId }, () => setPasting(true))
            }
          />
        }
        onAdd={openNew.athlete}
      />
      {isPasting && (
        <PasteListPanel groupId={groupId} onClose={() => setPasting(false)} />
      )}
    </>
  );
};
