import { textWidth } from '@league/cards';
import clamp from 'lodash-es/clamp.js';
import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import { entryTexts } from '../../../texts/report';
import { colors } from '../../../theme';
import { sharedStyle } from '../../../theme/sharedStyle';
import { EventIcon } from '../EventIcon';
import type { SquadMember } from '../model/squads';

const { states } = entryTexts;
const CARD_STATES = { yellow: states.booked, red: states.sentOff };

const NAME_SIZE = { least: 11, most: 15 };
/** What the edges, the number and a card take of a tile's width. */
const TAKEN = { stacked: 2, inline: 20, number: 32, card: 18 };
const NOTE_FONT = { face: 'regular', size: 11 } as const;

export interface AthleteChoice extends SquadMember {
  /** Dimmed, but a tap still says why. */
  isRefused: boolean;
  isCurrent: boolean;
  note?: string;
}

export interface TileSize {
  /** At the usual text size. */
  width: number;
  /** Number over name, for a narrow tile. */
  isStacked: boolean;
}

interface AthleteTileProps extends AthleteChoice, TileSize {
  name: string;
  /** For a narrow tile, and where the name does not fit. */
  shortName: string;
  style: ViewProps['style'];
  onChoose: (athleteId: string) => void;
}

const largestSize = (text: string, width: number): number =>
  Math.floor(width / textWidth(text, { face: 'semibold', size: 1 }));

/** Takes plain values, so that of fifty keys only those that change are drawn again. */
export const AthleteTile = memo(
  ({
    name,
    shortName,
    width,
    isStacked,
    style,
    onChoose,
    ...choice
  }: AthleteTileProps): ReactElement => {
    const { athlete, card, present, isSuspended, isRefused, isCurrent } =
      choice;
    const hasNumber = athlete.number !== null;
    const note =
      choice.note ??
      (isSuspended ? states.suspended : !present && states.absent);
    const isDimmed = isRefused || isSuspended || !present;

    const room = isStacked
      ? width - TAKEN.stacked
      : width -
        TAKEN.inline -
        (hasNumber ? TAKEN.number : 0) -
        (card ? TAKEN.card : 0) -
        (note ? textWidth(note, NOTE_FONT) + 4 : 0);
    const shown =
      isStacked || largestSize(name, room) < NAME_SIZE.most ? shortName : name;
    const lines = isStacked && hasNumber ? 1 : 2;
    const widestLine = lines === 1 ? [shown] : shown.split(' ');
    const fontSize = clamp(
      Math.min(...widestLine.map(text => largestSize(text, room))),
      NAME_SIZE.least,
      NAME_SIZE.most,
    );
    const numbered = (text: string): string =>
      `${athlete.number ?? ''} ${text}`.trim();
    const label = [
      numbered(name),
      // Voice control finds a key by what it shows.
      !name.startsWith(shown) && numbered(shown),
      note,
      card && CARD_STATES[card],
      isRefused && states.refused,
    ];

    return (
      <Tappable
        aria-label={label.filter(Boolean).join(', ')}
        style={[
          styles.tile,
          style,
          isStacked ? styles.stacked : styles.inline,
          isDimmed && styles.dimmed,
          isCurrent && styles.current,
        ]}
        onPress={() => onChoose(athlete.id)}
      >
        {hasNumber && (
          <AppText
            tabular
            weight="bold"
            style={[
              styles.number,
              !isStacked && styles.leading,
              isDimmed && styles.muted,
            ]}
          >
            {athlete.number}
          </AppText>
        )}
        <AppText
          weight="semibold"
          numberOfLines={lines}
          style={[
            isStacked ? styles.nameBelow : styles.nameBeside,
            sharedStyle({ fontSize }),
            isDimmed && styles.muted,
          ]}
        >
          {shown}
        </AppText>
        {note && !isStacked ? (
          <AppText style={[styles.note, isSuspended && styles.suspended]}>
            {note}
          </AppText>
        ) : null}
        {isSuspended && isStacked && (
          <View style={styles.otherCorner}>
            <Ban color={colors.danger} size={14} strokeWidth={3} />
          </View>
        )}
        {card && (
          <View style={isStacked && styles.corner}>
            <EventIcon type={card} size={isStacked ? 15 : 18} />
          </View>
        )}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: 12, borderWidth: 1 },
  inline: { flexDirection: 'row', gap: 4, paddingHorizontal: 8 },
  stacked: { justifyContent: 'center' },
  dimmed: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  current: { borderColor: colors.amber, borderWidth: 2 },
  number: { fontSize: 21, lineHeight: 23 },
  leading: { minWidth: 28 },
  nameBeside: { flex: 1 },
  note: { color: colors.muted, fontSize: NOTE_FONT.size },
  nameBelow: { maxWidth: '100%', letterSpacing: -0.3, textAlign: 'center' },
  muted: { color: colors.muted },
  suspended: { color: colors.danger },
  otherCorner: { position: 'absolute', top: 3, left: 3 },
  corner: { position: 'absolute', top: 3, right: 3 },
});
