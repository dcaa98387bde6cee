import { readableTextOn } from '@league/cards';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../Text/AppText';
import { pictureSource } from './pictureSource';

interface DiscProps {
  color: string;
  letters: string;
  pictureUrl?: string | null;
  size: number;
}

/** Letters on a colour, covered by the picture once it has loaded. The rim shows a black disc. */
export const Disc = ({
  color,
  letters,
  pictureUrl,
  size,
}: DiscProps): ReactElement => {
  const source = pictureSource(pictureUrl);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-ink/30"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={{
          color: readableTextOn(color),
          fontSize: size * Math.min(0.38, 0.95 / letters.length),
        }}
      >
        {letters}
      </AppText>
      {source && (
        <Image alt="" source={source} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};
