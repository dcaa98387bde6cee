import memoize from 'lodash-es/memoize.js';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { sharedStyle } from './sharedStyle';

// NativeWind compiles the classes, and its output imports this file in place of its runtime,
// which follows hover, media and colour scheme with a dozen hooks in every view.

const compiled: Record<string, TextStyle> = {};

export const NativeWindStyleSheet = {
  create({ styles, ...conditions }: { styles: typeof compiled }): void {
    if (Object.keys(conditions).length > 0) {
      throw new Error(
        `A class must be one fixed style, with no variant, unit or transform: ${JSON.stringify(conditions)}`,
      );
    }
    Object.assign(compiled, styles);
  },
};

const styleOf = memoize((className: string): TextStyle =>
  sharedStyle(
    StyleSheet.flatten(className.split(/\s+/).map(name => compiled[name])),
  ),
);

type Styled = Pick<TextProps, 'style'>;

export const StyledComponent = ({
  component: Component,
  className = '',
  style,
  ...props
}: Styled & {
  component: ComponentType<Styled>;
  className?: string;
}): ReactElement => (
  <Component
    {...props}
    style={style ? [styleOf(className), style] : styleOf(className)}
  />
);
