import isEqual from 'lodash-es/isEqual.js';
import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../device/useKeyboardHeight';

/** The part of the window below the scoreboard, which is all that a picker may cover, or all above the keyboard. */
export interface Stage {
  top: number;
  width: number;
  height: number;
  /** False in a low window, as on a phone's side. */
  fitsOffer: boolean;
}

/** The assist offer's title and one row of keys. */
const LOWEST_OFFER = 110;

interface MeasuredBody {
  stage: Stage;
  bodyHeight: number;
  ref: RefObject<View | null>;
  onLayout: () => void;
}

/** Put `ref` and `onLayout` on the view between the scoreboard and the pad. */
export const useStage = (): MeasuredBody => {
  const ref = useRef<View>(null);
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const [body, setBody] = useState({ top: 0, width: screen.width, height: 0 });
  const onLayout = useCallback(
    () =>
      ref.current?.measureInWindow((_left, top, width, height) => {
        const measured = { top, width, height };
        // A screen that another one covers has no size.
        setBody(known =>
          width === 0 || isEqual(known, measured) ? known : measured,
        );
      }),
    [],
  );
  const { top, width } = body;
  const height =
    screen.height - (keyboard ? insets.top + keyboard : top + insets.bottom);
  const fitsOffer = body.height >= LOWEST_OFFER;
  return {
    stage: useMemo(
      () => ({ top, width, height, fitsOffer }),
      [top, width, height, fitsOffer],
    ),
    bodyHeight: body.height,
    ref,
    onLayout,
  };
};
