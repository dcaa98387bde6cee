import {
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { UNSEEN } from '../../device/unseen';
import { InReach } from '../Button/inReach';

/**
 * Keeps its children built out of sight, so that a tap has only to show them. While hidden they
 * are drawn and brought up to date in the background, which any tap interrupts.
 */
export const Standby = ({
  isShown,
  style,
  children,
  ...props
}: ViewProps & { isShown: boolean }): ReactElement => {
  const waiting = useDeferredValue(children, null);
  const inReach = useRef(isShown);
  useLayoutEffect(() => {
    inReach.current = isShown;
  }, [isShown]);
  return (
    <View
      {...props}
      // Or a phone would flatten it away when shown, and move its children each time.
      collapsable={false}
      aria-hidden={!isShown}
      style={[style, !isShown && styles.hidden]}
    >
      <InReach value={inReach}>{isShown ? children : waiting}</InReach>
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: { ...UNSEEN, position: 'absolute', left: 0, right: 0, bottom: 0 },
});
