import { adjustmentText } from '@league/cards';
import {
  TIEBREAK_ORDERS,
  type Championship,
  type PointsChange,
  type PublicTeam,
} from '@league/rules';
import keyBy from 'lodash-es/keyBy.js';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { standingsTexts as texts } from '../../texts/table';
import { useSightFirst } from '../List/rowsInView';
import { AppText } from '../Text/AppText';
import { SectionTitle } from '../Text/Heading';
import { StandingsHeads, StandingsRow, type Row } from './StandingsRow';
import { useTableLayout } from './useTableLayout';

const ROW_HEIGHT = 52;

const Notes = ({ lines }: { lines: readonly string[] }): ReactElement[] =>
  lines.map((line, index) => (
    <AppText key={index} className="mb-1 text-[13px] text-muted">
      {line}
    </AppText>
  ));

interface StandingsTableProps {
  /** Projected rows show who moves up or down. */
  rows: readonly Row[];
  teams: readonly PublicTeam[];
  tiebreak: Championship['tiebreak'];
  /** Those that the rows' points include. */
  adjustments?: readonly (PointsChange & { reason: string })[];
  highlightedTeamIds?: readonly string[];
  /** The height that the screen has above and below it, at the least. */
  taken?: number;
  onOpenTeam?: (teamId: string) => void;
}

/** Does not scroll by itself: put it in a `Scroll`. */
export const StandingsTable = memo(
  ({
    rows,
    teams,
    tiebreak,
    adjustments = [],
    highlightedTeamIds,
    taken = 170,
    onOpenTeam,
  }: StandingsTableProps): ReactElement => {
    const teamsById = keyBy(teams, team => team.id);
    const nameOf = (row: Row): string => teamsById[row.teamId]?.name ?? '';
    const adjustmentsOf = (row: Row): typeof adjustments =>
      adjustments.filter(({ teamId }) => teamId === row.teamId);
    const layout = useTableLayout(rows, teams);
    const drawn = useSightFirst(rows, { rowHeight: ROW_HEIGHT, taken });
    const footnotes = rows.flatMap(row =>
      adjustmentsOf(row).map(each => adjustmentText(nameOf(row), each)),
    );
    const ties = rows.flatMap((row, index) => {
      const below = rows[index + 1];
      return row.aheadOn && below && row.played + below.played > 0
        ? texts.ahead(nameOf(row), nameOf(below), row.aheadOn)
        : [];
    });

    return (
      <View>
        <View role="table" aria-label={texts.label} className="mb-1">
          <StandingsHeads {...layout} />
          {drawn.map(row => (
            <StandingsRow
              key={row.teamId}
              row={row}
              team={teamsById[row.teamId]}
              layout={layout}
              isAdjusted={adjustmentsOf(row).length > 0}
              isHighlighted={highlightedTeamIds?.includes(row.teamId)}
              onOpenTeam={onOpenTeam}
            />
          ))}
        </View>
        <Notes lines={footnotes} />
        {ties.length > 0 && (
          <>
            <SectionTitle>{texts.tiebreaks}</SectionTitle>
            <Notes lines={[...ties, texts.order(TIEBREAK_ORDERS[tiebreak])]} />
          </>
        )}
      </View>
    );
  },
);
