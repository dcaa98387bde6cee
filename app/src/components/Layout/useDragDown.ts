import { useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

const FAR_ENOUGH = 90;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;

interface DragDown {
  gesture: PanGesture;
  offset: Animated.Value;
}

/** Follows the finger down, and either lets go or springs back. */
export const useDragDown = (onLetGo: () => void): DragDown => {
  const [offset] = useState(() => new Animated.Value(0));
  const gesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: ({ translationY }) => offset.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      if (!canceled && translationY + velocityY * FLICK_SECONDS > FAR_ENOUGH) {
        onLetGo();
      }
      // Also after letting go, since a panel may ask a question and stay.
      Animated.spring(offset, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: false,
      }).start();
    },
  });
  return { gesture, offset };
};
