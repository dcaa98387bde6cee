import { repeatedMeetings, type Championship } from '@league/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { AddableList } from '../../components/List/AddableList';
import { MatchRow } from '../../components/Match/MatchRow';
import { Heading } from '../../components/Text/Heading';
import { useToday } from '../../device/useToday';
import { useAppNavigation } from '../../navigation/hooks';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useShownSelector } from '../../navigation/useShownSelector';
import { useTierGate } from '../../navigation/useTierGate';
import { selectMatches } from '../../store/selectors';
import { fixtureTexts } from '../../texts/fixtures';
import { dayTeamsTexts } from '../../texts/matchDay';
import { matchListTexts as texts } from '../../texts/matchList';
import { AddFixturesPanel } from '../Fixtures/AddFixturesPanel';
import { EnterResultButton } from '../MatchDay/Result/EnterResultButton';
import { DayHeading } from './DayHeading';
import { matchLines, type MatchLine } from './matchLines';

export const MatchesTab = ({
  championship,
}: {
  championship: Championship;
}): ReactElement => {
  const { id, groupId } = championship;
  const { navigate } = useAppNavigation();
  const openNew = useOpenNew(groupId);
  const matches = useShownSelector(state => selectMatches(state, id));
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const [isAdding, setAdding] = useState(false);
  const gate = useTierGate();
  const addFixtures = (): void =>
    gate({ kind: 'match', groupId, championshipId: id }, () => setAdding(true));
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
            action={
              line.match.status === 'scheduled' ? (
                <EnterResultButton match={line.match} />
              ) : undefined
            }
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
    <>
      <AddableList
        data={lines}
        isEmpty={matches.length === 0}
        icon={CalendarDays}
        texts={texts}
        actions={
          <>
            <Button
              variant="link"
              icon={Shuffle}
              label={dayTeamsTexts.open}
              onPress={() => navigate('DayTeams', { championshipId: id })}
            />
            <Button
              variant="link"
              icon={CalendarPlus}
              label={fixtureTexts.open}
              onPress={addFixtures}
            />
          </>
        }
        renderItem={renderLine}
        onAdd={() => openNew.match(id)}
      />
      {isAdding && (
        <AddFixturesPanel
          championship={championship}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
};
