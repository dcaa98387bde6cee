import { readableTextOn } from '@league/cards';
import type { PublicTeam } from '@league/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../Button/Tappable';
import { AppText } from '../Text/AppText';

interface PlaceChip {
  text: string;
  /** What a screen reader says. */
  label: string;
  /** The fill while it is on. */
  color: string;
  isOn: boolean;
  onPress: () => void;
}

export const teamChip = (
  { shortName, color }: PublicTeam,
  spoken: string,
): Pick<PlaceChip, 'text' | 'label' | 'color'> => ({
  text: shortName,
  label: `${shortName}: ${spoken}`,
  color,
});

interface PlaceRowProps {
  name: string;
  detail: string;
  chipRole: 'radio' | 'checkbox' | 'button';
  chips: readonly PlaceChip[];
}

/** An athlete with a chip for each place that they can take. Many chips go under the name. */
export const PlaceRow = ({
  name,
  detail,
  chipRole,
  chips,
}: PlaceRowProps): ReactElement => (
  <View className="flex-row flex-wrap items-center border-b border-line py-0.5">
    <View className="min-w-[80px] grow basis-0 py-0.5 pr-1">
      <AppText numberOfLines={2}>{name}</AppText>
      {detail ? (
        <AppText numberOfLines={1} className="text-xs text-muted">
          {detail}
        </AppText>
      ) : null}
    </View>
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={name}
      className="max-w-full flex-row flex-wrap"
    >
      {chips.map(({ text, label, color, isOn, onPress }, index) => (
        <Tappable
          key={index}
          role={chipRole}
          aria-checked={chipRole === 'button' ? undefined : isOn}
          aria-label={label}
          className={`m-0.5 min-h-[44px] min-w-[46px] items-center justify-center rounded-xl px-0.5 ${isOn ? 'border-2 border-ink' : 'border border-keyLine'}`}
          style={isOn && { backgroundColor: color }}
          onPress={onPress}
        >
          <AppText
            weight="semibold"
            className="text-[13px]"
            style={isOn && { color: readableTextOn(color) }}
          >
            {text}
          </AppText>
        </Tappable>
      ))}
    </View>
  </View>
);
