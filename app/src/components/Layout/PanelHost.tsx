import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  Fragment,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { ToastPlace } from '../Feedback/ToastPlace';

type Layers = Record<string, ReactNode>;

const LayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('A Panel must be inside a screen of the navigator.');
});

/**
 * Draws a screen's panels over it. They are not native modals, so they open at once, a toast
 * shows above them, and iOS, which presents one modal at a time, can still ask a question.
 */
export const PanelHost = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const [layers, setLayers] = useState<Layers>({});
  return (
    <LayersContext value={setLayers}>
      <ToastPlace>{children}</ToastPlace>
      {Object.entries(layers).map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
    </LayersContext>
  );
};

export const OverScreen = ({ children }: { children: ReactNode }): null => {
  const id = useId();
  const setLayers = useContext(LayersContext);
  useLayoutEffect(() => {
    setLayers(layers => ({ ...layers, [id]: children }));
  }, [children, id, setLayers]);
  useLayoutEffect(
    () => () => setLayers(({ [id]: _closed, ...open }) => open),
    [id, setLayers],
  );
  return null;
};
