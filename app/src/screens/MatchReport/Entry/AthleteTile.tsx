import { calledName } from '@league/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import { entryTexts } from '../../../texts/report';
import { colors } from '../../../theme';
import { EventIcon } from '../EventIcon';
import type { SquadMember } from '../model/squads';

const { states } = entryTexts;
const CARD_STATES = { yellow: states.booked, red: states.sentOff };

export const TILE_HEIGHT = 44;

export interface AthleteChoice extends SquadMember {
  /** Dimmed, but a tap still says why. */
  isRefused: boolean;
  isCurrent: boolean;
  note?: string;
}

interface AthleteTileProps {
  choice: AthleteChoice;
  /** Number over name, for a narrow tile. */
  isStacked: boolean;
  onPress: () => void;
}

/** Styled without classes: fifty of these are drawn between one tap and the next. */
export const AthleteTile = ({
  choice,
  isStacked,
  onPress,
}: AthleteTileProps): ReactElement => {
  const { athlete, card, present, isRefused, isCurrent } = choice;
  const name = calledName(athlete);
  const note = choice.note ?? (present ? undefined : states.absent);
  const isDimmed = isRefused || !present;
  const label = [
    `${athlete.number ?? ''} ${name}`.trim(),
    note,
    card && CARD_STATES[card],
    isRefused && states.refused,
  ];
  return (
    <Tappable
      aria-label={label.filter(Boolean).join(', ')}
      style={[
        styles.tile,
        isStacked ? styles.stacked : styles.inline,
        isDimmed && styles.dimmed,
        isCurrent && styles.current,
      ]}
      onPress={onPress}
    >
      {athlete.number !== null && (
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
        numberOfLines={isStacked && athlete.number !== null ? 1 : 2}
        style={[
          isStacked ? styles.smallName : styles.name,
          isDimmed && styles.muted,
        ]}
      >
        {name}
      </AppText>
      {note && !isStacked ? (
        <AppText style={styles.note}>{note}</AppText>
      ) : null}
      {card && (
        <View style={isStacked && styles.corner}>
          <EventIcon type={card} size={isStacked ? 15 : 18} />
        </View>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.raised,
  },
  inline: { flexDirection: 'row', gap: 4, paddingHorizontal: 8 },
  stacked: { justifyContent: 'center', paddingHorizontal: 1 },
  dimmed: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  current: { borderColor: colors.amber, borderWidth: 2 },
  number: { color: colors.gold, fontSize: 15 },
  leading: { minWidth: 24 },
  name: { flex: 1, fontSize: 15 },
  smallName: {
    maxWidth: '100%',
    fontSize: 12,
    letterSpacing: -0.3,
    textAlign: 'center',
  },
  note: { color: colors.muted, fontSize: 11 },
  muted: { color: colors.muted },
  corner: { position: 'absolute', top: 3, right: 3 },
});
