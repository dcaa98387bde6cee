import { memo, type ComponentType, type ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { TappableProps } from './Tappable';

/** Like `memo`, and a new `onPress` alone does not draw the button again either. */
export const memoButton = <Props extends Pick<TappableProps, 'onPress'>>(
  Drawn: (props: Props) => ReactElement,
): ComponentType<Props> => {
  const Remembered: ComponentType<Props> = memo(Drawn);
  return props => {
    const onPress = useLatestCallback((event: GestureResponderEvent) =>
      props.onPress?.(event),
    );
    return <Remembered {...props} onPress={onPress} />;
  };
};
