import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectToast } from '../../store/selectors';
import { dismissToast } from '../../store/slices/toast';
import { Column } from '../Layout/Column';
import { Notice } from './Notice';

const SHORTEST_MS = 2000;
const MS_PER_LETTER = 55;

/** Fades in at the top for as long as it takes to read. Taps pass through it. */
export const Toast = (): ReactElement | null => {
  const dispatch = useStoreDispatch();
  const toast = useStoreSelector(selectToast);
  const { top } = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    opacity.setValue(0.6);
    Animated.timing(opacity, {
      toValue: 1,
      duration: 120,
      useNativeDriver: false,
    }).start();
    const timer = setTimeout(
      () => dispatch(dismissToast()),
      SHORTEST_MS + toast.text.length * MS_PER_LETTER,
    );
    return () => clearTimeout(timer);
  }, [dispatch, opacity, toast]);

  return (
    toast && (
      <Animated.View style={[styles.toast, { top: top + 6, opacity }]}>
        <Column>
          <Notice role="alert" className="min-h-[52px]" {...toast} />
        </Column>
      </Animated.View>
    )
  );
};

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
