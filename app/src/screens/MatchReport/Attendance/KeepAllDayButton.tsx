import { kickoffDay, sideOf, teamOnDay, type Athlete } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { useSave } from '../../../components/Form/useSave';
import { lineUpTexts as texts } from '../../../texts/matchDay';
import type { OpenMatch } from '../model/useOpenMatch';

interface KeepAllDayProps {
  open: OpenMatch;
  athlete: Athlete;
  /** Their side in this match. */
  teamId: string;
}

/** Makes a late arrival, who has no team on a day that has teams, more than a guest for one game. */
export const KeepAllDayButton = ({
  open: { match, teams, day, nameOf },
  athlete,
  teamId,
}: KeepAllDayProps): ReactElement | null => {
  const save = useSave(match.groupId);
  const side = sideOf(match, teamId);
  return side && day.places.size > 0 && !teamOnDay(athlete, day) ? (
    <Button
      variant="link"
      className="self-end"
      label={texts.keepAllDay(nameOf(athlete.id), teams[side].name)}
      onPress={() =>
        save('dayTeams', {
          championshipId: match.championshipId,
          day: kickoffDay(match.kickoff),
          places: [
            {
              athleteId: athlete.id,
              teamId,
              out: false,
              backFrom: null,
              at: null,
            },
          ],
        })
      }
    />
  ) : null;
};
