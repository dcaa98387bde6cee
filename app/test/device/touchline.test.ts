import NativeKeepAwake from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { announce } from '../../src/device/announce';
import { useKeepAwake } from '../../src/device/useKeepAwake';
import { vibrate, vibrateLong } from '../../src/device/vibrate';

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
  vibrateLong();
  announce('Goal, Rovers');
  expect(trigger).toHaveBeenCalledTimes(1);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Goal, Rovers',
  );
});
