import { repeatedMeetings, type Championship, type Match } from '@league/rules';
import partition from 'lodash-es/partition.js';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { AddableList } from '../../components/List/AddableList';
import { MatchRow } from '../../components/Match/MatchRow';
import { SectionTitle } from '../../components/Text/Heading';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useShownSelector } from '../../navigation/useShownSelector';
import { selectMatches } from '../../store/selectors';
import { matchTexts as texts } from '../../texts/setup';

/** More would push the latest results out of sight. */
const NEXT_FIXTURES = 3;

/** Fixtures run forwards from the next one, and results backwards from the latest. */
export const MatchesTab = ({
  championship,
}: {
  championship: Championship;
}): ReactElement => {
  const { id, groupId } = championship;
  const openNew = useOpenNew(groupId);
  const matches = useShownSelector(state => selectMatches(state, id));
  const repeated = repeatedMeetings(championship, matches);
  const [fixtures, results] = partition(
    matches,
    ({ status }) => status === 'scheduled' || status === 'in_progress',
  );
  results.reverse();
  const [showsAll, setShowsAll] = useState(false);
  const shown = fixtures.filter(
    (match, index) =>
      showsAll ||
      results.length === 0 ||
      index < NEXT_FIXTURES ||
      match.status === 'in_progress' ||
      repeated.has(match.id),
  );

  const renderMatch = ({ item }: { item: Match }): ReactElement => (
    <>
      {item === fixtures[0] && <SectionTitle>{texts.toPlay}</SectionTitle>}
      {item === results[0] && shown.length < fixtures.length && (
        <Button
          variant="link"
          label={texts.allFixtures(fixtures.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
      {item === results[0] && <SectionTitle>{texts.results}</SectionTitle>}
      <MatchRow
        match={item}
        warning={repeated.has(item.id) ? texts.repeated : undefined}
      />
    </>
  );

  return (
    <AddableList
      data={[...shown, ...results]}
      isEmpty={matches.length === 0}
      icon={CalendarDays}
      texts={texts}
      initialNumToRender={8}
      renderItem={renderMatch}
      onAdd={() => openNew.match(id)}
    />
  );
};
