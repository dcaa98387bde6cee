import { readableTextOn } from '@league/cards';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sharedStyle } from '../../theme/sharedStyle';
import { AppText } from '../Text/AppText';

interface DiscProps {
  color: string;
  letters: string;
  size: number;
}

/** Letters on a colour. The rim shows a black disc. */
export const Disc = ({ color, letters, size }: DiscProps): ReactElement => (
  <View
    aria-hidden
    className="items-center justify-center overflow-hidden rounded-full border border-ink/30"
    style={sharedStyle({ width: size, height: size, backgroundColor: color })}
  >
    <AppText
      weight="bold"
      allowFontScaling={false}
      style={sharedStyle({
        color: readableTextOn(color),
        fontSize: size * Math.min(0.38, 0.95 / letters.length),
      })}
    >
      {letters}
    </AppText>
  </View>
);
