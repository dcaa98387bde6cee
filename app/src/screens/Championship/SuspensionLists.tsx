import {
  listCardRecords,
  type CardRecord,
  type Championship,
} from '@league/rules';
import groupBy from 'lodash-es/groupBy.js';
import partition from 'lodash-es/partition.js';
import { memo, type ReactElement } from 'react';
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
export const SuspensionLists = memo(
  ({ championship }: { championship: Championship }): ReactElement | null => {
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

    const nameOf = ({ athleteId }: CardRecord): string =>
      names.get(athleteId) ?? '';
    const oneAwayByTeam = groupBy(oneAway, record => record.teamId);

    return (
      <>
        <SectionTitle>{texts.suspended}</SectionTitle>
        {suspended.map(record => (
          <ListRow
            key={record.athleteId}
            title={nameOf(record)}
            subtitle={teams.find(team => team.id === record.teamId)?.name}
            trailing={
              <Badge label={texts.toServe(record.matchesLeft)} color="danger" />
            }
            onPress={() =>
              navigation.navigate('AthleteProfile', {
                athleteId: record.athleteId,
              })
            }
          />
        ))}
        {suspended.length === 0 && (
          <AppText className="text-[13px] text-muted">{texts.nobody}</AppText>
        )}
        {oneAway.length > 0 && <SectionTitle>{texts.oneCardAway}</SectionTitle>}
        {teams
          .filter(team => team.id in oneAwayByTeam)
          .map(({ id, name }) => (
            <AppText key={id} className="mb-1.5 text-sm">
              {texts.ofTeam(name, oneAwayByTeam[id]?.map(nameOf) ?? [])}
            </AppText>
          ))}
      </>
    );
  },
);
