import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

const IsTaken = createContext(false);
const SetTaken = createContext<(isTaken: boolean) => void>(() => {});

/** Lets a panel show the toast in place of the screen that it covers. */
export const ToastPlace = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const [isTaken, setTaken] = useState(false);
  return (
    <SetTaken value={setTaken}>
      <IsTaken value={isTaken}>{children}</IsTaken>
    </SetTaken>
  );
};

export const useIsToastTaken = (): boolean => useContext(IsTaken);

/** Takes the toast from the screen, for as long as its caller is drawn. */
export const useTakenToast = (): void => {
  const setTaken = useContext(SetTaken);
  useLayoutEffect(() => {
    setTaken(true);
    return () => setTaken(false);
  }, [setTaken]);
};
