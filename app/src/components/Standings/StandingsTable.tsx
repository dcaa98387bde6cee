import { signed } from '@league/cards';
import type { PublicTeam, StandingRow } from '@league/rules';
import keyBy from 'lodash-es/keyBy.js';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { standingsTexts as texts } from '../../texts/common';
import { colors } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { AppText, type AppTextProps } from '../Text/AppText';
import { SectionTitle } from '../Text/Heading';

type Row = StandingRow & { moved?: number };
type Figure = keyof typeof texts.columns;

const FIGURES = Object.keys(texts.columns) as Figure[];

const TABLET_WIDTH = 600;

const WIDTHS: Record<Figure, number> = {
  played: 20,
  won: 20,
  drawn: 20,
  lost: 20,
  goalsFor: 25,
  goalsAgainst: 25,
  goalDifference: 30,
  points: 29,
};

/** A word that a second line would split in the middle. */
const LONG_WORD = /^\S{11}/;

const shown = (row: Row, figure: Figure): string =>
  figure === 'goalDifference' ? signed(row[figure]) : String(row[figure]);

/** Ten columns leave no room for text enlarged much further. */
const Cell = ({ style, ...props }: AppTextProps): ReactElement => (
  <AppText
    tabular
    role="cell"
    maxFontSizeMultiplier={1.15}
    style={[styles.cell, style]}
    {...props}
  />
);

const Movement = ({ places }: { places: number }): ReactElement => {
  const Arrow = places > 0 ? ArrowUp : ArrowDown;
  return (
    <View role="img" accessible aria-label={texts.moved(places)}>
      <Arrow color={places > 0 ? colors.success : colors.danger} size={14} />
    </View>
  );
};

interface StandingsTableProps {
  /** Projected rows show who moves up or down. */
  rows: readonly Row[];
  teams: readonly PublicTeam[];
  highlightedTeamIds?: readonly string[];
}

/** Does not scroll by itself: put it in a `Scroll`. */
export const StandingsTable = memo(
  ({ rows, teams, highlightedTeamIds }: StandingsTableProps): ReactElement => {
    const isNarrow = useIsNarrow();
    const spare =
      useWindowDimensions().width >= TABLET_WIDTH ? 22 : Number(!isNarrow) * 3;
    const teamsById = keyBy(teams, team => team.id);
    const nameOf = (row?: Row): string =>
      (row && teamsById[row.teamId]?.name) ?? '';
    const tiebreaks = rows.flatMap((row, index) => {
      const below = rows[index + 1];
      return row.aheadOn && below && row.played + below.played > 0
        ? texts.ahead(nameOf(row), nameOf(below), row.aheadOn)
        : [];
    });

    return (
      <View>
        <View role="table" aria-label={texts.label}>
          <View role="row" style={styles.heads}>
            <Cell
              role="columnheader"
              aria-label={texts.position[1]}
              style={[styles.position, styles.head]}
            >
              {texts.position[0]}
            </Cell>
            <Cell role="columnheader" style={[styles.name, styles.head]}>
              {texts.team}
            </Cell>
            {FIGURES.map(figure => (
              <Cell
                key={figure}
                role="columnheader"
                aria-label={texts.columns[figure][1]}
                style={[styles.head, { width: WIDTHS[figure] + spare }]}
              >
                {texts.columns[figure][0]}
              </Cell>
            ))}
          </View>
          {rows.map(row => (
            <View
              key={row.teamId}
              role="row"
              style={[
                styles.row,
                highlightedTeamIds?.includes(row.teamId) && styles.highlighted,
              ]}
            >
              <Cell style={styles.position}>{row.position}</Cell>
              <View role="cell" style={styles.team}>
                <View
                  style={[
                    styles.dot,
                    { backgroundColor: teamsById[row.teamId]?.color },
                  ]}
                />
                <Cell
                  role={undefined}
                  weight="semibold"
                  numberOfLines={LONG_WORD.test(nameOf(row)) ? 1 : 2}
                  tabular={false}
                  style={[styles.name, isNarrow && styles.narrowName]}
                >
                  {nameOf(row)}
                </Cell>
                {row.moved ? <Movement places={row.moved} /> : null}
              </View>
              {FIGURES.map(figure => (
                <Cell
                  key={figure}
                  weight={figure === 'points' ? 'bold' : 'regular'}
                  style={[
                    figure === 'points' && styles.points,
                    { width: WIDTHS[figure] + spare },
                  ]}
                >
                  {shown(row, figure)}
                </Cell>
              ))}
            </View>
          ))}
        </View>
        {tiebreaks.length > 0 && <SectionTitle>{texts.tiebreaks}</SectionTitle>}
        {tiebreaks.map((note, index) => (
          <AppText key={index} className="mb-1 text-[13px] text-muted">
            {note}
          </AppText>
        ))}
      </View>
    );
  },
);

// Plain styles: a table has hundreds of cells, and each class name costs a wrapper component.
const styles = StyleSheet.create({
  heads: { flexDirection: 'row', paddingVertical: 6 },
  head: { color: colors.muted, fontSize: 11 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  highlighted: { backgroundColor: colors.raised },
  cell: { fontSize: 12.5, textAlign: 'center' },
  position: { width: 22, paddingRight: 3 },
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flex: 1, textAlign: 'left' },
  narrowName: { fontSize: 11.5 },
  dot: {
    width: 9,
    height: 9,
    borderRadius: 5,
    borderWidth: 0.5,
    borderColor: colors.muted,
  },
  points: { color: colors.amber },
});
