import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectToast } from '../../store/selectors';
import { dismissToast, type ToastMessage } from '../../store/slices/toast';
import { Column } from '../Layout/Column';
import { OverScreen } from '../Layout/PanelHost';
import { Notice } from './Notice';

const SHORTEST_MS = 2000;
const MS_PER_LETTER = 55;

const ShownToast = ({ toast }: { toast: ToastMessage }): ReactElement => {
  const dispatch = useStoreDispatch();
  const content = useRef<View>(null);
  const [bottom, setBottom] = useState<number>();
  const measure = (): void =>
    content.current?.measureInWindow((_left, top, _width, height) =>
      setBottom(top + height),
    );
  useLayoutEffect(measure, []);

  useEffect(() => {
    const dismiss = (): unknown => dispatch(dismissToast(toast));
    const timer = setTimeout(
      dismiss,
      SHORTEST_MS + toast.text.length * MS_PER_LETTER,
    );
    return () => {
      clearTimeout(timer);
      dismiss();
    };
  }, [dispatch, toast]);

  return (
    <View ref={content} style={styles.area} onLayout={measure}>
      {bottom !== undefined && (
        <OverScreen>
          <View style={[styles.area, { height: bottom }]}>
            <Column>
              <Notice role="alert" className="mb-1 bg-raised" {...toast} />
            </Column>
          </View>
        </OverScreen>
      )}
    </View>
  );
};

/**
 * Shows at the foot of a screen's content, clear of its header and its keys, until it has been
 * read or the screen is left. Taps pass through it.
 */
export const Toast = (): ReactElement | null => {
  const toast = useStoreSelector(selectToast);
  return useIsFocused() && toast ? <ShownToast toast={toast} /> : null;
};

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: '100%',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
