import { dotted } from '@league/cards';
import { LIMITS, type Championship } from '@league/rules';
import orderBy from 'lodash-es/orderBy.js';
import Shield from 'lucide-react-native/icons/shield';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Scroll } from '../../components/Layout/Scroll';
import { AddableList } from '../../components/List/AddableList';
import { ListRow } from '../../components/List/ListRow';
import { AppText } from '../../components/Text/AppText';
import { useAppNavigation } from '../../navigation/hooks';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useStoreSelector } from '../../store/hooks';
import { selectChampionships, selectTeams } from '../../store/selectors';
import {
  championshipTexts as texts,
  FORMAT_NAMES,
  teamTexts,
} from '../../texts/setup';
import type { GroupTabProps } from '../Groups/tab';

const YearTile = ({ year }: { year: number }): ReactElement => (
  <View
    aria-hidden
    className="h-10 w-11 items-center justify-center rounded-xl border border-lineStrong bg-raised"
  >
    <AppText
      weight="bold"
      allowFontScaling={false}
      className="text-[13px] text-gold"
    >
      {year}
    </AppText>
  </View>
);

export const ChampionshipsTab = ({
  groupId,
  mayEdit,
}: GroupTabProps): ReactElement => {
  const navigation = useAppNavigation();
  const openNew = useOpenNew(groupId);
  const championships = useStoreSelector(state =>
    selectChampionships(state, groupId),
  );
  const teams = useStoreSelector(state => selectTeams(state, groupId));
  const isEmpty = championships.length === 0;

  if (mayEdit && isEmpty && teams.length < LIMITS.teamsPerChampionship.min) {
    return (
      <Scroll>
        <EmptyState
          icon={Shield}
          title={texts.needsTeamsTitle(teams.length)}
          message={texts.needsTeamsMessage}
        >
          <Button label={teamTexts.add} onPress={openNew.team} />
          <Button
            variant="link"
            label={texts.add}
            onPress={openNew.championship}
          />
        </EmptyState>
      </Scroll>
    );
  }

  const renderChampionship = ({
    item,
  }: {
    item: Championship;
  }): ReactElement => (
    <ListRow
      title={item.name}
      subtitle={dotted(texts.season(item), FORMAT_NAMES[item.format])}
      leading={<YearTile year={item.year} />}
      onPress={() =>
        navigation.navigate('Championship', { championshipId: item.id })
      }
    />
  );

  return (
    <AddableList
      data={orderBy(championships, ['year', 'createdAt'], ['desc', 'desc'])}
      isEmpty={isEmpty}
      icon={Trophy}
      texts={texts}
      renderItem={renderChampionship}
      onAdd={mayEdit ? openNew.championship : undefined}
    />
  );
};
