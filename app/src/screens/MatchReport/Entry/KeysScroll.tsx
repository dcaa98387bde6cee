import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Scroll } from '../../../components/Layout/Scroll';
import type { Step } from '../model/steps';

interface KeysScrollProps {
  step: Step | null;
  children: ReactNode;
}

/** Around athletes' keys, which a small phone may not fit. Each step starts at the top. */
export const KeysScroll = ({
  step,
  children,
}: KeysScrollProps): ReactElement => {
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [step]);
  return (
    <Scroll
      ref={scroll}
      tabIndex={undefined}
      showsVerticalScrollIndicator
      contentContainerStyle={undefined}
    >
      {children}
    </Scroll>
  );
};
