import { kickoffDay, sideOf, teamOnDay, type Place } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { useSave } from '../../../components/Form/useSave';
import { lineUpTexts as texts } from '../../../texts/matchDay';
import type { OpenMatch } from '../model/useOpenMatch';

interface KeepAllDayProps {
  open: OpenMatch;
  /** Of whoever was just put in this match. */
  place: Place | undefined;
}

/** Makes a late arrival, who has no team on a day that has teams, more than a guest for one game. */
export const KeepAllDayButton = ({
  open: { match, teams, athletes, day, nameOf },
  place,
}: KeepAllDayProps): ReactElement | null => {
  const save = useSave(match.groupId);
  const athlete = place && athletes.get(place.athleteId);
  const side = place && sideOf(match, place.teamId);
  return athlete && side && day.places.size > 0 && !teamOnDay(athlete, day) ? (
    <Button
      variant="outline"
      label={texts.keepAllDay(nameOf(athlete.id), teams[side].name)}
      onPress={() =>
        save('dayTeams', {
          championshipId: match.championshipId,
          day: kickoffDay(match.kickoff),
          places: [
            {
              athleteId: athlete.id,
              teamId: teams[side].id,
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
