import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { Notice } from '../../components/Feedback/Notice';
import { optionsFrom } from '../../components/Input/Choices';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { Tabs } from '../../components/Layout/Tabs';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import {
  selectGroup,
  selectIsUnknownGroup,
  selectMayWrite,
} from '../../store/selectors';
import { groupTexts as texts } from '../../texts/setup';
import { syncTexts } from '../../texts/sync';
import { AthletesTab } from '../Athlete/AthletesTab';
import { ChampionshipsTab } from '../Championship/ChampionshipsTab';
import { MembersTab } from '../Members/MembersTab';
import { TeamsTab } from '../Team/TeamsTab';

const TABS = optionsFrom(texts.tabs);

export const GroupScreen = ({
  navigation,
  route,
}: ScreenProps<'Group'>): ReactElement => {
  const { groupId } = route.params;
  const group = useStoreSelector(state => selectGroup(state, groupId));
  const [tab, setTab] = useState<keyof typeof texts.tabs>('championships');
  const isUnknown = useStoreSelector(state =>
    selectIsUnknownGroup(state, groupId),
  );
  const mayEditGroup = useStoreSelector(state =>
    selectMayWrite(state, groupId, 'groups'),
  );
  const mayEdit = useStoreSelector(state =>
    selectMayWrite(state, groupId, tab === 'members' ? 'groups' : tab),
  );

  if (!group) {
    return <MissingScreen />;
  }
  return (
    <Screen
      header={
        <Header title={group.name} subtitle={texts.subtitle(group.modality)}>
          {mayEditGroup && (
            <IconButton
              icon={Pencil}
              label={texts.edit}
              onPress={() => navigation.navigate('GroupEditor', { groupId })}
            />
          )}
        </Header>
      }
    >
      {isUnknown && !mayEditGroup && (
        <Notice text={syncTexts.unknownGroup} className="mb-3" />
      )}
      <Tabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'championships' && (
        <ChampionshipsTab groupId={groupId} mayEdit={mayEdit} />
      )}
      {tab === 'teams' && <TeamsTab groupId={groupId} mayEdit={mayEdit} />}
      {tab === 'athletes' && (
        <AthletesTab groupId={groupId} mayEdit={mayEdit} />
      )}
      {tab === 'members' && <MembersTab groupId={groupId} mayEdit={mayEdit} />}
    </Screen>
  );
};
