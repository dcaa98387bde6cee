import { isPinned, kickoffDay, sideOf, teamOnDay } from '@league/rules';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { Notice } from '../../../components/Feedback/Notice';
import { useAppNavigation } from '../../../navigation/hooks';
import { useStoreSelector } from '../../../store/hooks';
import { selectDrawIsDue } from '../../../store/selectors/dayTeams';
import { dayTeamsTexts, lineUpTexts as texts } from '../../../texts/matchDay';
import { lineUpOf } from '../model/squads';
import type { OpenMatch } from '../model/useOpenMatch';

/** Says why an athlete of either team is missing from the line-up. */
export const LeftOutNotice = ({
  open,
}: {
  open: OpenMatch;
}): ReactElement | null => {
  const { match, athletes, day } = open;
  const lineUp = lineUpOf(open);
  const names = [...athletes.values()]
    .filter(
      athlete =>
        day.absences.has(athlete.id) &&
        !lineUp.has(athlete.id) &&
        sideOf(match, teamOnDay(athlete, day) ?? ''),
    )
    .map(({ id }) => open.nameOf(id));
  return names.length > 0 && !match.lineUpFixed ? (
    <Notice text={texts.leftOut(names.join(', '))} className="mt-2 py-2" />
  ) : null;
};

/** On a day without teams, where the last day had them or no athlete has a team of their own. */
export const DrawReminder = ({
  open: { match, sheet, athletes, day, championship },
}: {
  open: OpenMatch;
}): ReactElement | null => {
  const { navigate } = useAppNavigation();
  const { championshipId } = match;
  const date = kickoffDay(match.kickoff);
  // A game that started with nobody in it takes the day's teams all the same.
  const isInTime = !match.lineUpFixed && !isPinned(sheet);
  const isDue = useStoreSelector(
    state => isInTime && selectDrawIsDue(state, championshipId, date),
  );
  const isPickup =
    match.status === 'scheduled' &&
    championship.format === 'league' &&
    day.places.size === 0 &&
    athletes.size > 0 &&
    [...athletes.values()].every(({ teamId }) => !teamId);
  return isDue || isPickup ? (
    <Button
      variant="outline"
      className="min-h-[44px] py-0"
      icon={Shuffle}
      label={dayTeamsTexts.notDrawn}
      onPress={() => navigate('DayTeams', { championshipId, day: date })}
    />
  ) : null;
};
