import {
  listCardRecords,
  type CardRecord,
  type Championship,
} from '@league/rules';
import partition from 'lodash-es/partition.js';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge/Badge';
import { ListRow } from '../../components/List/ListRow';
import { AppText } from '../../components/Text/AppText';
import { SectionTitle } from '../../components/Text/Heading';
import { useAppNavigation } from '../../navigation/hooks';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAthleteNames,
  selectAthletes,
  selectTeams,
} from '../../store/selectors';
import { useCardRecords } from '../../store/sheetHooks';
import { suspensionTexts as texts } from '../../texts/rulings';

/** Who is suspended and who is one card away, in a championship that has suspensions. */
export const SuspensionLists = ({
  championship,
}: {
  championship: Championship;
}): ReactElement | null => {
  const { groupId } = championship;
  const navigation = useAppNavigation();
  const athletes = useStoreSelector(state => selectAthletes(state, groupId));
  const names = useStoreSelector(state => selectAthleteNames(state, groupId));
  const teams = useStoreSelector(state => selectTeams(state, groupId));
  const records = useCardRecords(championship);
  if (!records) {
    return null;
  }
  const [suspended, oneAway] = partition(
    listCardRecords(championship, records, athletes),
    record => record.matchesLeft > 0,
  );

  const row = ({
    athleteId,
    teamId,
    matchesLeft,
    yellows,
  }: CardRecord): ReactElement => (
    <ListRow
      key={athleteId}
      title={names.get(athleteId) ?? ''}
      subtitle={teams.find(team => team.id === teamId)?.name}
      trailing={
        matchesLeft > 0 ? (
          <Badge label={texts.toServe(matchesLeft)} color="danger" />
        ) : (
          <Badge label={texts.yellows(yellows)} />
        )
      }
      onPress={() => navigation.navigate('AthleteProfile', { athleteId })}
    />
  );

  return (
    <>
      <SectionTitle>{texts.suspended}</SectionTitle>
      {suspended.map(row)}
      {suspended.length === 0 && (
        <AppText className="text-[13px] text-muted">{texts.nobody}</AppText>
      )}
      {oneAway.length > 0 && <SectionTitle>{texts.oneCardAway}</SectionTitle>}
      {oneAway.map(row)}
    </>
  );
};
