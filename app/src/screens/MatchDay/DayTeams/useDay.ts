import { readMatchDay, type Championship } from '@league/rules';
import { useMemo } from 'react';
import { useWholeDay } from '../../../store/dayHooks';
import { useStoreSelector } from '../../../store/hooks';
import {
  selectAthletes,
  selectChampionshipTeams,
} from '../../../store/selectors';
import { selectLastDayTeams } from '../../../store/selectors/dayTeams';
import type { Day } from './draw';

export const useDay = ({ id, groupId }: Championship, date: string): Day => {
  const day = useWholeDay(id, date);
  const last = useStoreSelector(state => selectLastDayTeams(state, id, date));
  const teams = useStoreSelector(state => selectChampionshipTeams(state, id));
  const athletes = useStoreSelector(state => selectAthletes(state, groupId));
  return useMemo(
    () => ({
      ...day,
      teams: teams.filter(team => !team.archived),
      athletes: athletes.filter(athlete => !athlete.archived),
      lastDate: last?.day,
      last: readMatchDay(last, []),
    }),
    [athletes, day, last, teams],
  );
};
