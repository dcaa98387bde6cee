import {
  memo,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { UNSEEN } from '../../device/unseen';
import { InReach } from '../Button/inReach';

export interface StandbyProps {
  isShown: boolean;
  /** Hidden children are drawn again only when this changes, and with null they are not kept. */
  shape: object | null;
  children: ReactNode;
}

const Kept = memo(
  ({ isShown, shape, children }: StandbyProps): ReactNode =>
    (isShown || shape) && children,
  (before, { isShown, shape }) =>
    !isShown && shape !== null && shape === before.shape,
);

/**
 * Keeps its children built out of sight, so that a tap has only to show them. While hidden they
 * are drawn in the background, which any tap interrupts.
 */
export const Standby = ({
  isShown,
  shape,
  style,
  children,
  ...props
}: ViewProps & StandbyProps): ReactElement => {
  const builtShape = useDeferredValue(shape, null);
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
      <InReach value={inReach}>
        <Kept isShown={isShown} shape={builtShape}>
          {children}
        </Kept>
      </InReach>
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: { ...UNSEEN, position: 'absolute', left: 0, right: 0, bottom: 0 },
});
