import isEqual from 'lodash-es/isEqual.js';
import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LEAST_UNCOVERED } from '../../components/Layout/PanelFrame';
import { useKeyboardHeight } from '../../device/useKeyboardHeight';
import type { Room } from './Entry/AthleteGrid';

/** The part of the window below the scoreboard, which is all that a picker may cover, or all above the keyboard. */
export interface Stage {
  top: number;
  width: number;
  height: number;
}

/** In a lower window the pad would leave the timeline no room. */
const LOWEST_UPRIGHT = 480;

interface MeasuredBody {
  stage: Stage;
  body: Room;
  /** Whether the pad goes beside the body, in a half of its own. A picker may then cover the scoreboard. */
  isOnSide: boolean;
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
  const isOnSide = screen.height < Math.min(LOWEST_UPRIGHT, screen.width / 1.5);
  const top = isOnSide ? LEAST_UNCOVERED : body.top;
  const width = isOnSide ? body.width * 2 : body.width;
  const height =
    screen.height - (keyboard ? insets.top + keyboard : top + insets.bottom);
  return {
    stage: useMemo(() => ({ top, width, height }), [top, width, height]),
    body,
    isOnSide,
    ref,
    onLayout,
  };
};
