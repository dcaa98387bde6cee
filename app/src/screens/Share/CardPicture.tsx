import { dotted, type Card } from '@league/cards';
import {
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { cardLayoutSize } from '../../device/cardLayoutSize';
import { SvgDrawing } from '../../device/SvgDrawing';

interface CardPictureProps {
  card: Card;
  /** Gets the view to capture. */
  ref?: Ref<View>;
}

/** Laid out at the image's real size, for capturing, and then scaled to the room that it has. */
export const CardPicture = ({ card, ref }: CardPictureProps): ReactElement => {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const frame = useRef<View>(null);
  // Before the first paint, which `onLayout` would miss.
  useLayoutEffect(() => {
    const { width = 0, height = 0 } =
      frame.current?.getBoundingClientRect() ?? {};
    setRoom({ width, height });
  }, []);
  const size = cardLayoutSize();
  const scale = Math.min(room.width / size.width, room.height / size.height);
  return (
    <View
      ref={frame}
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
              <SvgDrawing svg={card.svg} />
            </View>
          </View>
        </View>
      )}
    </View>
  );
};
