import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { optionsFrom } from '../../components/Input/Choices';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { Tabs } from '../../components/Layout/Tabs';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import { selectChampionship, selectMayWrite } from '../../store/selectors';
import { championshipTexts as texts } from '../../texts/setup';
import { MatchesTab } from '../Matches/MatchesTab';
import { RankingsTab } from './RankingsTab';
import { TableTab } from './TableTab';

const TABS = optionsFrom(texts.tabs);

export const ChampionshipScreen = ({
  navigation,
  route,
}: ScreenProps<'Championship'>): ReactElement => {
  const { championshipId } = route.params;
  const championship = useStoreSelector(state =>
    selectChampionship(state, championshipId),
  );
  const mayEdit = useStoreSelector(state =>
    selectMayWrite(state, championship?.groupId, 'championships'),
  );
  const [tab, setTab] = useState<keyof typeof texts.tabs>('table');

  if (!championship) {
    return <MissingScreen />;
  }
  return (
    <Screen
      header={
        <Header title={championship.name} subtitle={texts.season(championship)}>
          {mayEdit && (
            <IconButton
              icon={Pencil}
              label={texts.edit}
              onPress={() =>
                navigation.navigate('ChampionshipEditor', {
                  groupId: championship.groupId,
                  championshipId,
                })
              }
            />
          )}
        </Header>
      }
    >
      <Tabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'table' && <TableTab championship={championship} />}
      {tab === 'matches' && <MatchesTab championship={championship} />}
      {tab === 'rankings' && <RankingsTab championship={championship} />}
    </Screen>
  );
};
