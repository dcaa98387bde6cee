import { resultText } from '@league/cards';
import {
  countedTwice,
  isToCheck,
  sideOf,
  type Championship,
  type Match,
  type Named,
} from '@league/rules';
import type { ReactElement } from 'react';
import { checkTexts } from '../../texts/checkResult';
import { scoreText } from '../../texts/report';
import { standingsTexts as texts } from '../../texts/table';
import { AppText } from '../Text/AppText';

/** Why a table of `matches` may mislead: above it on the screen, and under it on its image. */
export const tableWarnings = (
  championship: Championship,
  teams: readonly Named[],
  matches: readonly Match[],
): string[] => {
  const unfinished = matches.filter(match => match.status === 'in_progress');
  const pairs = countedTwice(championship, matches).map(([match]) =>
    teams
      .filter(team => match && sideOf(match, team.id))
      .map(team => team.name),
  );
  const nameOf = (id: string): string =>
    teams.find(team => team.id === id)?.name ?? '';
  const toCheck = matches
    .filter(isToCheck)
    .map(match =>
      resultText(
        nameOf(match.homeTeamId),
        scoreText(match),
        nameOf(match.awayTeamId),
      ),
    );
  return [
    ...(toCheck.length > 0 ? [checkTexts.inTable(toCheck)] : []),
    ...(unfinished.length > 0 ? [texts.leavesOut(unfinished.length)] : []),
    ...(pairs.length > 0 ? [texts.countedTwice(pairs)] : []),
  ];
};

export const TableWarnings = ({
  warnings,
}: {
  warnings: readonly string[];
}): ReactElement[] =>
  warnings.map(warning => (
    <AppText key={warning} className="mb-1 text-[13px] text-amber">
      {warning}
    </AppText>
  ));
