import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { takeBackKey } from '../../device/backKey';
import { keepFocusInPanel } from '../../device/panelFocus';
import { useLeagueStore, useStoreSelector } from '../../store/hooks';
import { selectToast } from '../../store/selectors';
import { dismissToast } from '../../store/slices/toast';
import { MovedToast } from '../Feedback/Toast';
import { AbovePanel, PanelFrame, type PanelProps } from './PanelFrame';
import { OverScreen } from './PanelHost';
import { Standby, type StandbyProps } from './Standby';

/** An open panel takes the back key and the focus, and puts the keyboard away. */
const usePanelKeys = (isOpen: boolean, onClose: () => void): void => {
  // Taking the key again would put this panel before one that has opened over it.
  const close = useLatestCallback(onClose);
  useFocusEffect(
    useCallback(
      () => (isOpen ? takeBackKey(close) : undefined),
      [isOpen, close],
    ),
  );
  useEffect(keepFocusInPanel, []);
  // On closing too, since a hidden field keeps the focus.
  useLayoutEffect(() => Keyboard.dismiss(), [isOpen]);
};

/** A bottom panel, open for as long as it is rendered anywhere in a screen. */
export const Panel = (props: PanelProps): ReactElement => {
  usePanelKeys(true, props.onClose);
  return (
    <OverScreen>
      <PanelFrame {...props} />
    </OverScreen>
  );
};

interface StandbyPanelProps
  extends Pick<PanelProps, 'onClose'>, Pick<StandbyProps, 'shape'> {
  isOpen: boolean;
  /** What draws a `PanelFrame`. */
  children: ReactNode;
}

/** For a panel that must open at once. It goes beside its `Screen`, after it. */
export const StandbyPanel = ({
  isOpen,
  shape,
  onClose,
  children,
}: StandbyPanelProps): ReactElement => {
  usePanelKeys(isOpen, onClose);
  // Other panels open over a toast. This one would lie under it, so an error moves above it and the rest go.
  const store = useLeagueStore();
  useLayoutEffect(() => {
    const toast = selectToast(store.getState());
    if (isOpen && toast && toast.tone !== 'error') {
      store.dispatch(dismissToast());
    }
  }, [isOpen, store]);
  const error = useStoreSelector(state => {
    const toast = selectToast(state);
    return isOpen && toast?.tone === 'error' ? toast : null;
  });
  return (
    <AbovePanel value={error && <MovedToast {...error} />}>
      <Standby
        isShown={isOpen}
        shape={shape}
        accessibilityViewIsModal={isOpen}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Standby>
    </AbovePanel>
  );
};
