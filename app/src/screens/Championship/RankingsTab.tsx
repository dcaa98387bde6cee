import {
  kickoffYear,
  rankAthletes,
  type Championship,
  type Match,
  type RankingCategory,
} from '@league/rules';
import findLast from 'lodash-es/findLast.js';
import uniq from 'lodash-es/uniq.js';
import Medal from 'lucide-react-native/icons/medal';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Loading } from '../../components/Feedback/Loading';
import { Choices, optionsFrom } from '../../components/Input/Choices';
import { useSidePadding } from '../../components/Layout/Column';
import { List } from '../../components/List/List';
import { useShownSelector } from '../../navigation/useShownSelector';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAthletes,
  selectGroupMatches,
  selectMatches,
} from '../../store/selectors';
import { useAthleteTotals } from '../../store/sheetHooks';
import { CATEGORY_NAMES, rankingTexts as texts } from '../../texts/setup';
import { gaps } from '../../theme';
import { RankedAthlete } from './RankedAthlete';
import { ShareButton } from './ShareButton';

const CATEGORIES = optionsFrom(CATEGORY_NAMES);
const SCOPES = [
  { value: false, label: texts.season },
  { value: true, label: texts.wholeYear },
];

/** Runs to the screen's edges, so that a pill cut off there shows that more follow. */
const Sideways = (props: ScrollViewProps): ReactElement => {
  const padding = useSidePadding();
  return (
    <View className="mb-2" style={{ marginHorizontal: -padding }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[gaps.small, { paddingHorizontal: padding }]}
        {...props}
      />
    </View>
  );
};

const isFinished = ({ status }: Match): boolean => status === 'finished';

export const RankingsTab = ({
  championship,
}: {
  championship: Championship;
}): ReactElement => {
  const { id: championshipId, groupId } = championship;
  const athletes = useStoreSelector(state => selectAthletes(state, groupId));
  const matches = useShownSelector(state => selectGroupMatches(state, groupId));
  const playedYears = useMemo(
    () =>
      uniq(matches.filter(isFinished).map(match => kickoffYear(match.kickoff))),
    [matches],
  );
  const latest = useShownSelector(state =>
    findLast(selectMatches(state, championshipId), isFinished),
  );
  const seasonYear = latest ? kickoffYear(latest.kickoff) : championship.year;

  const [category, setCategory] = useState<RankingCategory>('scorers');
  const [isWholeYear, setWholeYear] = useState(false);
  const [year = seasonYear, setYear] = useState<number>();
  const years = uniq([year, ...playedYears]).sort((a, b) => b - a);

  const scope = isWholeYear ? { year } : { championshipId };
  const totals = useAthleteTotals(groupId, scope);
  const rows = totals ? rankAthletes(category, totals, athletes) : [];

  return (
    <>
      <Sideways>
        <Choices
          pills
          label={texts.category}
          options={CATEGORIES}
          value={category}
          onChange={setCategory}
        />
      </Sideways>
      <Sideways>
        <Choices
          label={texts.scope}
          options={SCOPES}
          value={isWholeYear}
          onChange={setWholeYear}
        />
        {isWholeYear && (
          <Choices
            pills
            label={texts.year}
            options={years.map(value => ({ value, label: String(value) }))}
            value={year}
            onChange={setYear}
          />
        )}
      </Sideways>
      <List
        data={rows}
        keyExtractor={row => row.athleteId}
        renderItem={({ item }) => (
          <RankedAthlete
            {...item}
            teamId={totals?.get(item.athleteId)?.teamId}
          />
        )}
        ListEmptyComponent={
          totals ? (
            <EmptyState
              icon={Medal}
              title={texts.emptyTitle}
              message={texts.emptyMessage}
            />
          ) : (
            <Loading />
          )
        }
      />
      {rows.length > 0 && (
        <ShareButton
          className="mb-3 mt-2"
          subject={{ kind: 'ranking', groupId, category, scope }}
        />
      )}
    </>
  );
};
