import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { AppText } from '../../../components/Text/AppText';
import { entryTexts } from '../../../texts/report';
import type { SquadMember } from '../model/squads';
import { AthleteTile, TILE_HEIGHT, type AthleteChoice } from './AthleteTile';

const GAP = 4;
/** A number tells athletes apart where a cut name would not. */
const NARROWEST_TILE = { numbered: 56, named: 70 };
const WIDEST_STACKED_TILE = 120;

export interface GridLayout {
  columns: number;
  isStacked: boolean;
}

export interface Room {
  width: number;
  height: number;
}

/** The fewest columns that show everyone without scrolling, as far as tiles stay readable. */
export const useGridLayout = (
  squads: readonly (readonly SquadMember[])[],
  { width, height }: Room,
  fewest = 1,
): GridLayout => {
  const { fontScale } = useWindowDimensions();
  const rows = Math.max(
    1,
    Math.floor(height / (TILE_HEIGHT * Math.max(1, fontScale) + GAP)),
  );
  const athletes = Math.max(...squads.map(squad => squad.length));
  const unnumbered = squads
    .flat()
    .filter(({ athlete }) => athlete.number === null);
  const narrowest =
    NARROWEST_TILE[unnumbered.length > athletes / 3 ? 'named' : 'numbered'];
  const most = Math.floor(width / (narrowest * fontScale));
  const columns = Math.max(fewest, Math.min(most, Math.ceil(athletes / rows)));
  return {
    columns,
    isStacked: width / columns < WIDEST_STACKED_TILE * fontScale,
  };
};

interface AthleteGridProps
  extends GridLayout, Pick<ViewProps, 'style' | 'className'> {
  label: string;
  choices: readonly AthleteChoice[];
  onChoose: (choice: AthleteChoice) => void;
}

export const AthleteGrid = ({
  label,
  choices,
  columns,
  isStacked,
  style,
  onChoose,
}: AthleteGridProps): ReactElement => {
  const cell = [
    styles.cell,
    { width: `${Math.floor(10_000 / columns) / 100}%` as const },
  ];
  return (
    <View role="group" aria-label={label} style={[styles.grid, style]}>
      {choices.map(choice => (
        <View key={choice.athlete.id} style={cell}>
          <AthleteTile
            choice={choice}
            isStacked={isStacked}
            onPress={() => onChoose(choice)}
          />
        </View>
      ))}
      {choices.length === 0 && (
        <AppText className="px-1 py-3 text-sm text-muted">
          {entryTexts.emptySide}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  cell: { padding: GAP / 2 },
});
