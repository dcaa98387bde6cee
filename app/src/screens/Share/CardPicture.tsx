import { dotted, type Card } from '@league/cards';
import unescape from 'lodash-es/unescape.js';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';
import { cardLayoutSize } from '../../device/cardLayoutSize';

/** react-native-svg's parser leaves `&amp;` and its like as they are. */
const withPlainText = (node: XmlAST): XmlAST => ({
  ...node,
  children: node.children.map(child =>
    typeof child === 'string' ? unescape(child) : withPlainText(child),
  ),
});

/** In points it would round the size down. */
const FILL = { width: '100%', height: '100%' };

interface CardPictureProps {
  card: Card;
  /** Gets the view to capture. */
  ref?: Ref<View>;
}

/** Laid out at the image's real size, for capturing, and then scaled to the room that it has. */
export const CardPicture = ({ card, ref }: CardPictureProps): ReactElement => {
  const drawing = useMemo(() => parse(card.svg, withPlainText), [card.svg]);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const size = cardLayoutSize();
  const scale = Math.min(room.width / size.width, room.height / size.height);
  return (
    <View
      accessible
      role="img"
      aria-label={dotted(card.title, card.description)}
      className="min-h-[200px] flex-1 items-center justify-center"

      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {scale > 0 && (
        // Out of the flow, or its size would keep the room from shrinking.
        <View
          className="absolute items-center justify-center overflow-hidden rounded-2xl border border-lineStrong"
          style={{ width: size.width * scale, height: size.height * scale }}
        >
          <View style={{ transform: [{ scale }] }}>
            <View
              ref={ref}
              collapsable={false}
              className="bg-screen"
              style={size}
            >
              <SvgAst ast={drawing} override={FILL} />
            </View>
          </View>
        </View>
      )}
    </View>
  );
};
