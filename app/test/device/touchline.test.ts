import NativeKeepAwake from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Vibration } from 'react-native';
import { announce } from '../../src/device/announce';
import { useKeepAwake } from '../../src/device/useKeepAwake';
import { vibrate } from '../../src/device/vibrate';

test('the screen stays awake only while asked to', () => {
  const { rerender, unmount } = renderHook(useKeepAwake, {
    initialProps: false,
  });
  expect(NativeKeepAwake.activate).not.toHaveBeenCalled();
  rerender(true);
  expect(NativeKeepAwake.activate).toHaveBeenCalledTimes(1);
  expect(NativeKeepAwake.deactivate).not.toHaveBeenCalled();
  unmount();
  expect(NativeKeepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('feedback reaches the motor and the screen reader', () => {
  vibrate();
  announce('Goal, Rovers');
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Goal, Rovers',
  );
});
