import type { ComponentProps, ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Scroll } from '../Layout/Scroll';
import { EmptyState } from './EmptyState';

/** Shown in place of the whole app, when it cannot go on. */
export const Halt = (
  props: ComponentProps<typeof EmptyState>,
): ReactElement => (
  <SafeAreaView role="main" className="flex-1 bg-screen px-5">
    <Scroll>
      <EmptyState {...props} />
    </Scroll>
  </SafeAreaView>
);
