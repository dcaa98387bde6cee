import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectToast } from '../../store/selectors';
import { dismissToast, type ToastMessage } from '../../store/slices/toast';
import { Column } from '../Layout/Column';
import { OverScreen } from '../Layout/PanelHost';
import { Notice } from './Notice';
import { useIsToastTaken, useTakenToast } from './ToastPlace';

const SHORTEST_MS = 2000;
const MS_PER_LETTER = 55;

const LiftContext = createContext<(height: number) => void>(() => {});

/** For what floats over the foot of a screen's content: toasts show above that height. */
export const useLiftedToast = (height: number): void => {
  const setLift = useContext(LiftContext);
  useEffect(() => {
    setLift(height);
    return () => setLift(0);
  }, [setLift, height]);
};

const ToastNotice = (toast: ToastMessage): ReactElement => (
  <Column>
    <Notice role="alert" className="mb-1 bg-raised" {...toast} />
  </Column>
);

/** Shows the toast here in place of the screen's foot. The screen still times it. */
export const MovedToast = (toast: ToastMessage): ReactElement => {
  useTakenToast();
  return <ToastNotice {...toast} />;
};

interface ShownToastProps {
  toast: ToastMessage;
  lift: number;
}

const ShownToast = ({ toast, lift }: ShownToastProps): ReactElement => {
  const dispatch = useStoreDispatch();
  const isTaken = useIsToastTaken();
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
      {bottom !== undefined && !isTaken && (
        <OverScreen>
          <View style={[styles.area, { height: bottom - lift }]}>
            <ToastNotice {...toast} />
          </View>
        </OverScreen>
      )}
    </View>
  );
};

/**
 * A screen's content. A toast shows at its foot, clear of its header and its keys, until it has been
 * read or the screen is left. Taps pass through it.
 */
export const ToastArea = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const toast = useStoreSelector(selectToast);
  const isFocused = useIsFocused();
  const [lift, setLift] = useState(0);
  return (
    <View className="flex-1">
      <LiftContext value={setLift}>{children}</LiftContext>
      {isFocused && toast ? <ShownToast toast={toast} lift={lift} /> : null}
    </View>
  );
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
