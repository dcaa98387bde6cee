import {
  hasSuspensions,
  readReport,
  type Athlete,
  type CardRecords,
  type Championship,
  type Match,
  type MatchDay,
  type MatchEvent,
  type MatchSheet,
} from '@league/rules';
import { useMemo } from 'react';
import { useMatchDay } from '../../../store/dayHooks';
import { useStoreSelector } from '../../../store/hooks';
import {
  selectAthleteNames,
  selectAthletes,
  selectChampionship,
  selectTeam,
} from '../../../store/selectors';
import { useCardRecords, useMatchSheet } from '../../../store/sheetHooks';
import { reportTexts } from '../../../texts/report';
import type { ReportView } from './reportView';

export interface OpenMatch extends ReportView<MatchEvent> {
  sheet: MatchSheet;
  match: Match;
  championship: Championship;
  /** Every athlete of the group, by id and in name order. */
  athletes: ReadonlyMap<string, Athlete>;
  /** From the championship's earlier matches. Empty where it has no suspensions. */
  cardRecords: CardRecords;
  /** True for the moment that a long season's cards take to read. */
  isReadingCards: boolean;
  day: MatchDay;
}

const NO_CARDS: CardRecords = new Map();

/** A match kept live, with its report and the names around it; undefined until all are loaded. */
export const useOpenMatch = (matchId: string): OpenMatch | undefined => {
  const sheet = useMatchSheet(matchId);
  const day = useMatchDay(sheet?.match);
  const {
    homeTeamId = '',
    awayTeamId = '',
    championshipId = '',
    groupId = '',
  } = sheet?.match ?? {};
  const home = useStoreSelector(state => selectTeam(state, homeTeamId));
  const away = useStoreSelector(state => selectTeam(state, awayTeamId));
  const championship = useStoreSelector(state =>
    selectChampionship(state, championshipId),
  );
  const groupAthletes = useStoreSelector(state =>
    selectAthletes(state, groupId),
  );
  const names = useStoreSelector(state => selectAthleteNames(state, groupId));
  const cardRecords = useCardRecords(championship, sheet?.match);

  const setting = useMemo(() => {
    const athletes = new Map(
      groupAthletes.map(athlete => [athlete.id, athlete]),
    );
    const nameOf = (athleteId: string | null): string =>
      names.get(athleteId ?? '') ?? reportTexts.unknown;
    return (
      home &&
      away &&
      championship && { teams: { home, away }, championship, athletes, nameOf }
    );
  }, [away, championship, groupAthletes, home, names]);

  return useMemo(
    () =>
      sheet &&
      day &&
      setting && {
        ...setting,
        cardRecords: cardRecords ?? NO_CARDS,
        isReadingCards: !cardRecords && hasSuspensions(setting.championship),
        day,
        sheet,
        match: sheet.match,
        report: readReport(sheet.match, sheet.events),
      },
    [cardRecords, day, setting, sheet],
  );
};
