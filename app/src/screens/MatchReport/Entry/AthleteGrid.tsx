import { nameShortener, type PublicTeam } from '@league/rules';
import clamp from 'lodash-es/clamp.js';
import times from 'lodash-es/times.js';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../../../components/Text/AppText';
import { entryTexts } from '../../../texts/report';
import { keyColors } from '../../../theme/keyColors';
import { sharedStyle } from '../../../theme/sharedStyle';
import type { ReportView } from '../model/reportView';
import type { SquadMember } from '../model/squads';
import { AthleteTile, type AthleteChoice, type TileSize } from './AthleteTile';

const GAP = 4;
const TILE_HEIGHT = { least: 44, most: 56 };
/** A number tells athletes apart where a cut name would not. */
const NARROWEST_TILE = { numbered: 56, named: 70 };
const WIDEST_STACKED_TILE = 120;

export interface GridLayout {
  columns: number;
  tile: TileSize & { height: number };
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
  const { least, most: tallest } = TILE_HEIGHT;
  const rows = Math.max(
    1,
    Math.floor(height / (least * Math.max(1, fontScale) + GAP)),
  );
  const athletes = Math.max(1, ...squads.map(squad => squad.length));
  const unnumbered = squads
    .flat()
    .filter(({ athlete }) => athlete.number === null);
  const narrowest =
    NARROWEST_TILE[unnumbered.length > athletes / 3 ? 'named' : 'numbered'];
  const most = Math.floor(width / (narrowest * fontScale));
  const columns = Math.max(fewest, Math.min(most, Math.ceil(athletes / rows)));
  const isStacked = width / columns < WIDEST_STACKED_TILE * fontScale;
  const rowHeight = Math.floor(height / Math.ceil(athletes / columns));
  return {
    columns,
    tile: {
      isStacked,
      width: (width / columns - GAP) / fontScale,
      height: isStacked ? clamp(rowHeight - GAP, least, tallest) : least,
    },
  };
};

interface AthleteGridProps
  extends
    GridLayout,
    Pick<ReportView, 'nameOf'>,
    Pick<ViewProps, 'style' | 'className'> {
  team: PublicTeam;
  choices: readonly AthleteChoice[];
  onChoose: (athleteId: string) => void;
}

export const AthleteGrid = ({
  team,
  nameOf,
  choices,
  columns,
  tile,
  style,
  onChoose,
}: AthleteGridProps): ReactElement => {
  // One more would not fit in a row, and those that do share it evenly.
  const cell = {
    flexGrow: 1,
    flexBasis: `${Math.ceil(100 / (columns + 1))}%` as const,
  };
  const look = sharedStyle({
    ...cell,
    ...keyColors(team.color),
    minHeight: tile.height,
  });
  const choose = useLatestCallback(onChoose);
  // A key shows the shirt number by itself.
  const nameOnKey = ({ athlete }: AthleteChoice): string => {
    const [name, tag] = [nameOf(athlete.id), ` #${athlete.number}`];
    return name.endsWith(tag) ? name.slice(0, -tag.length) : name;
  };
  const shorten = nameShortener(choices.map(nameOnKey), 'word');
  return (
    <View role="group" aria-label={team.name} style={[styles.grid, style]}>
      {choices.map(choice => {
        const name = nameOnKey(choice);
        return (
          <AthleteTile
            key={choice.athlete.id}
            {...choice}
            name={name}
            shortName={shorten(name)}
            width={tile.width}
            isStacked={tile.isStacked}
            style={look}
            onChoose={choose}
          />
        );
      })}
      {times((columns - (choices.length % columns)) % columns, index => (
        <View key={index} style={sharedStyle(cell)} />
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
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: GAP,
    padding: GAP / 2,
  },
});
