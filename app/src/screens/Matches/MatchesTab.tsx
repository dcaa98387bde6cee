import { repeatedMeetings, type Championship } from '@league/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { AddableList } from '../../components/List/AddableList';
import { MatchRow } from '../../components/Match/MatchRow';
import { Heading } from '../../components/Text/Heading';
import { useToday } from '../../device/useToday';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useShownSelector } from '../../navigation/useShownSelector';
import { selectMatches } from '../../store/selectors';
import { matchListTexts as texts } from '../../texts/matchList';
import { DayHeading } from './DayHeading';
import { matchLines, type MatchLine } from './matchLines';

export const MatchesTab = ({
  championship,
}: {
  championship: Championship;
}): ReactElement => {
  const { id, groupId } = championship;
  const openNew = useOpenNew(groupId);
  const matches = useShownSelector(state => selectMatches(state, id));
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const repeated = useMemo(
    () => repeatedMeetings(championship, matches),
    [championship, matches],
  );
  const lines = useMemo(
    () => matchLines(matches, { today, showsAll, flagged: repeated }),
    [matches, today, showsAll, repeated],
  );

  const renderLine = ({ item: line }: { item: MatchLine }): ReactElement => {
    switch (line.kind) {
      case 'title':
        return (
          <Heading className="mt-2 text-sm text-muted">
            {texts.sections[line.section]}
          </Heading>
        );
      case 'day':
        return <DayHeading championshipId={id} day={line.day} />;
      case 'match':
        return (
          <MatchRow
            match={line.match}
            caption={line.showsVenue ? line.match.venue : null}
            warning={repeated.has(line.match.id) ? texts.repeated : undefined}
          />
        );
      case 'showAll':
        return (
          <Button
            variant="link"
            label={texts.allFixtures(line.count)}
            onPress={() => setShowsAll(true)}
          />
        );
    }
  };

  return (
    <AddableList
      data={lines}
      isEmpty={matches.length === 0}
      icon={CalendarDays}
      texts={texts}
      renderItem={renderLine}
      onAdd={() => openNew.match(id)}
    />
  );
};
