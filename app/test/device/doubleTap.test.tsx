import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import {
  allowSecondTap,
  DoubleTapGuard,
} from '../../src/device/DoubleTapGuard';

/** Which of the touches, each `[ms, x]`, the guard keeps from the screen. */
const taken = (...touches: number[][]) =>
  touches.map(([timestamp, pageX]) =>
    screen.UNSAFE_getByType(View).props.onStartShouldSetResponderCapture({
      nativeEvent: { timestamp, pageX, pageY: 700 },
    }),
  );

beforeEach(() => {
  render(<DoubleTapGuard>{null}</DoubleTapGuard>);
  allowSecondTap();
});

test('a second touch on the same spot is taken, and a later one is not', () => {
  expect(taken([0, 100], [150, 108], [450, 100])).toEqual([false, true, false]);
});

test('a quick touch on the next key is not taken', () => {
  expect(taken([0, 100], [80, 144])).toEqual([false, false]);
});

test('a stepper gets both touches', () => {
  taken([0, 100]);
  allowSecondTap();
  expect(taken([150, 100])).toEqual([false]);
});

test('a swipe does not hold up the next one', () => {
  taken([0, 100]);
  screen
    .UNSAFE_getByType(View)
    .props.onTouchMove({ nativeEvent: { pageX: 100, pageY: 600 } });
  expect(taken([250, 100])).toEqual([false]);
});
