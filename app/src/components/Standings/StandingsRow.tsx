import { figureText } from '@league/cards';
import type { PublicTeam, StandingRow } from '@league/rules';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { standingsTexts as texts } from '../../texts/table';
import { colors } from '../../theme';
import { sharedStyle } from '../../theme/sharedStyle';
import { Tappable } from '../Button/Tappable';
import { AppText, type AppTextProps } from '../Text/AppText';
import {
  FIGURES,
  LARGEST_TEXT,
  MARK_WIDTH,
  NAME_SIZE,
  POSITION_WIDTH,
  type TableLayout,
} from './useTableLayout';

export type Row = StandingRow & { moved?: number };

const Cell = ({ style, ...props }: AppTextProps): ReactElement => (
  <AppText
    tabular
    role="cell"
    maxFontSizeMultiplier={LARGEST_TEXT}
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

export const StandingsHeads = memo(({ widths }: TableLayout): ReactElement => (
  <View role="row" style={styles.heads}>
    <Cell
      role="columnheader"
      aria-label={texts.position[1]}
      style={[styles.head, styles.positionHead]}
    >
      {texts.position[0]}
    </Cell>
    <Cell role="columnheader" style={[styles.head, styles.teamHead]}>
      {texts.team}
    </Cell>
    {FIGURES.map(figure => (
      <Cell
        key={figure}
        role="columnheader"
        aria-label={texts.columns[figure][1]}
        style={[styles.head, sharedStyle({ width: widths[figure] })]}
      >
        {texts.columns[figure][0]}
      </Cell>
    ))}
  </View>
));

interface StandingsRowProps {
  row: Row;
  team: PublicTeam | undefined;
  layout: TableLayout;
  isAdjusted: boolean;
  isHighlighted: boolean | undefined;
  onOpenTeam: ((teamId: string) => void) | undefined;
}

export const StandingsRow = memo(
  ({
    row,
    team,
    layout: { widths, isStacked },
    isAdjusted,
    isHighlighted,
    onOpenTeam,
  }: StandingsRowProps): ReactElement => {
    const Body = onOpenTeam ? Tappable : View;
    return (
      <Body
        role="row"
        accessibilityHint={onOpenTeam && texts.opensTeam}
        style={[
          styles.row,
          isStacked && styles.stacked,
          isHighlighted && styles.highlighted,
        ]}
        onPress={onOpenTeam && (() => onOpenTeam(row.teamId))}
      >
        <View role="cell" style={styles.position}>
          <View style={[styles.ring, { borderColor: team?.color }]}>
            <Cell role={undefined} weight="semibold" style={styles.place}>
              {row.position}
            </Cell>
          </View>
        </View>
        <View role="cell" style={[styles.team, isStacked && styles.wholeLine]}>
          <AppText weight="semibold" style={styles.name}>
            {team?.name}
          </AppText>
          {row.moved ? <Movement places={row.moved} /> : null}
        </View>
        {FIGURES.map(figure => (
          <Cell
            key={figure}
            weight={figure === 'points' ? 'bold' : 'regular'}
            style={[
              figure === 'points' && styles.points,
              sharedStyle({ width: widths[figure] }),
            ]}
          >
            {figureText(row, figure)}
          </Cell>
        ))}
        {isAdjusted && (
          <View aria-hidden style={[styles.mark, isStacked && styles.lowMark]}>
            <Cell role={undefined} weight="bold" style={styles.points}>
              *
            </Cell>
          </View>
        )}
      </Body>
    );
  },
);

// Plain styles: a table has hundreds of cells, and a class name wraps each in a component.
const styles = StyleSheet.create({
  heads: { flexDirection: 'row', paddingVertical: 6, paddingRight: MARK_WIDTH },
  head: { color: colors.muted, fontSize: 12 },
  positionHead: { width: POSITION_WIDTH, paddingRight: 6 },
  teamHead: { flex: 1, textAlign: 'left' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: 52,
    paddingVertical: 6,
    paddingLeft: POSITION_WIDTH,
    paddingRight: MARK_WIDTH,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  stacked: { flexWrap: 'wrap', rowGap: 3 },
  highlighted: { backgroundColor: colors.raised },
  cell: { fontSize: 13, textAlign: 'center' },
  position: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
  ring: {
    width: POSITION_WIDTH - 6,
    height: POSITION_WIDTH - 6,
    justifyContent: 'center',
    borderRadius: POSITION_WIDTH,
    borderWidth: 2,
    backgroundColor: colors.raised,
  },
  place: { fontSize: 12 },
  team: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wholeLine: { flexBasis: '100%' },
  name: { flex: 1, fontSize: NAME_SIZE },
  points: { color: colors.amber, fontSize: 15 },
  mark: {
    position: 'absolute',
    right: 0,
    top: 0,
    bottom: 6,
    justifyContent: 'center',
  },
  lowMark: { justifyContent: 'flex-end' },
});
