import {
  previousMatchOf,
  readLineUp,
  repeatLineUps,
  type Match,
} from '@league/rules';
import sortBy from 'lodash-es/sortBy.js';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { readSheet } from '../../../store/actions/sheets';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { selectGroupMatches } from '../../../store/selectors';
import { showToast } from '../../../store/slices/toast';
import { attendanceTexts as texts } from '../../../texts/report';
import { markAttendance } from '../model/edits';
import { lineUpOf } from '../model/squads';
import type { StepProps } from '../model/steps';

/** For pickup games. Hidden until one of the teams has played. */
export const RepeatLineUpsButton = ({
  open,
  apply,
}: Omit<StepProps, 'goTo'>): ReactElement | null => {
  const dispatch = useStoreDispatch();
  const { match, athletes, report } = open;
  const matches = useStoreSelector(state =>
    selectGroupMatches(state, match.groupId),
  );
  // Oldest first: someone who played for both teams stays with the one they played for last.
  const sources = useMemo(
    () =>
      sortBy(
        [match.homeTeamId, match.awayTeamId].flatMap(teamId => {
          const previous = previousMatchOf(teamId, match, matches);
          return previous ? [{ teamId, previous }] : [];
        }),
        ({ previous }) => Date.parse(previous.kickoff),
      ),
    [match, matches],
  );

  const athletesOf = async (
    teamId: string,
    previous: Match,
  ): Promise<[string, string[]]> => {
    const sheet = await dispatch(readSheet(previous.id));
    const entries = sheet
      ? [...readLineUp(sheet, [...athletes.values()]).values()]
      : [];
    const available = entries.filter(
      entry =>
        entry.teamId === teamId &&
        athletes.get(entry.athleteId)?.archived === false,
    );
    return [teamId, available.map(entry => entry.athleteId)];
  };

  const repeat = async (): Promise<void> => {
    const earlier = new Map(
      await Promise.all(
        sources.map(({ teamId, previous }) => athletesOf(teamId, previous)),
      ),
    );
    const marks = repeatLineUps(lineUpOf(open), earlier, athleteId =>
      report.athletes.has(athleteId),
    );
    const refusal =
      marks.length > 0 && apply(markAttendance(open, marks, texts.lineUps));
    const done = marks.length > 0 ? texts.repeated : texts.nothingToRepeat;
    dispatch(
      showToast(
        refusal
          ? { tone: 'error', text: refusal.message }
          : { tone: 'success', text: done },
      ),
    );
  };

  return sources.length > 0 ? (
    <Button
      variant="link"
      icon={Repeat}
      label={texts.repeat}
      onPress={repeat}
    />
  ) : null;
};
