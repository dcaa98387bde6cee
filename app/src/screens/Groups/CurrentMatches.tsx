import { dotted } from '@league/cards';
import { kickoffDay, type Match } from '@league/rules';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { MatchRow } from '../../components/Match/MatchRow';
import { SectionTitle } from '../../components/Text/Heading';
import { useToday } from '../../device/useToday';
import { useShownSelector } from '../../navigation/useShownSelector';
import { useStoreSelector } from '../../store/hooks';
import {
  selectChampionship,
  selectMatchesInProgress,
  selectMatchesToCheck,
  selectNextMatches,
} from '../../store/selectors';
import { checkTexts } from '../../texts/checkResult';
import { dayText } from '../../texts/matchList';
import { groupTexts as texts } from '../../texts/setup';

/** At first only the latest, so that forgotten ones do not bury the groups. */
const MATCHES_SHOWN = 4;

interface CurrentMatchProps {
  match: Match;
  today: string;
}

const CurrentMatch = ({ match, today }: CurrentMatchProps): ReactElement => {
  const name = useStoreSelector(
    state => selectChampionship(state, match.championshipId)?.name,
  );
  const day = kickoffDay(match.kickoff);
  return (
    <MatchRow
      match={match}
      caption={dotted(name, day === today ? match.venue : dayText(day))}
    />
  );
};

/** Above the groups: results to check, the matches in progress, and each championship's next one today. */
export const CurrentMatches = (): ReactElement | null => {
  const today = useToday();
  const toCheck = useShownSelector(selectMatchesToCheck);
  const started = useShownSelector(selectMatchesInProgress);
  const next = useShownSelector(state => selectNextMatches(state, today));
  const [count, setCount] = useState(MATCHES_SHOWN);
  const row = (match: Match): ReactElement => (
    <CurrentMatch key={match.id} match={match} today={today} />
  );

  return toCheck.length + started.length + next.length === 0 ? null : (
    <>
      {toCheck.length > 0 && <SectionTitle>{checkTexts.section}</SectionTitle>}
      {toCheck.map(row)}
      {started.length > 0 && <SectionTitle>{texts.inProgress}</SectionTitle>}
      {started.slice(-count).reverse().map(row)}
      {started.length > count && (
        <Button
          variant="link"
          label={texts.allInProgress(started.length)}
          onPress={() => setCount(Infinity)}
        />
      )}
      {next.length > 0 && <SectionTitle>{texts.nextToday}</SectionTitle>}
      {next.map(row)}
      <SectionTitle>{texts.yours}</SectionTitle>
    </>
  );
};
