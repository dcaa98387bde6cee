import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lastTap } from '../../../components/Button/lastTap';
import { OverScreen } from '../../../components/Layout/PanelHost';

const REACH = 32;
const DOUBLE_TAP_MS = 450;

/**
 * Mounted when a tap has put new keys under the finger, it briefly covers that one spot: the
 * second half of a double tap lands on nothing, and a quick tap elsewhere still counts.
 */
export const DoubleTapShield = (): ReactElement | null => {
  const [tap, setTap] = useState(() =>
    Date.now() - lastTap.at < DOUBLE_TAP_MS ? { ...lastTap } : null,
  );
  useEffect(() => {
    const timer = setTimeout(() => setTap(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    tap && (
      <OverScreen>
        <View
          testID="double-tap-shield"
          collapsable={false}
          style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
          onStartShouldSetResponder={() => true}
        />
      </OverScreen>
    )
  );
};

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    zIndex: 1,
    width: REACH * 2,
    height: REACH * 2,
  },
});
