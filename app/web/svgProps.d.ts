import type { SvgProps as PhoneSvgProps } from 'react-native-svg/lib/typescript/elements/Svg';

// The library's browser types leave out SvgProps, which the icons' props extend.
declare module 'react-native-svg' {
  interface SvgProps extends PhoneSvgProps {}
}
