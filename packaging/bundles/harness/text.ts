import { packLines, textWidth } from '../../../cards/src/text/measure';
import tokens from '../../../cards/src/tokens.json';
import type { Model } from './models';
import type { ViewNode } from './protocol';

/** Inter's ascent and descent, and the reach of its tallest letters, which Android pads to. */
const LINE_HEIGHT = 1.21;
const PADDED_HEIGHT = 1.43;

interface TextProps {
  text?: string;
  placeholder?: string;
  fontFamily?: string;
  fontSize?: number;
  lineHeight?: number;
  numberOfLines?: number;
  maxFontSizeMultiplier?: number;
  allowFontScaling?: boolean;
  includeFontPadding?: boolean;
}

export interface TextBlock {
  lines: string[];
  face: keyof typeof tokens.fonts;
  size: number;
  lineHeight: number;
  width: number;
  height: number;
}

export const isInput = ({ type }: ViewNode): boolean => /TextInput/.test(type);

export const isText = (node: ViewNode): boolean =>
  node.type === 'RCTText' || isInput(node);

export const isSvg = ({ type }: ViewNode): boolean =>
  type.startsWith('RNSVGSvgView');

export function textOf(node: ViewNode): string {
  const { text, placeholder } = node.props as TextProps;
  const parts = node.children.map(textOf).filter(Boolean);
  return text || placeholder || parts.join(isText(node) ? '' : ' ');
}

/** Breaks a text into lines by our font's letter widths. */
export function typeset(node: ViewNode, room: number, model: Model): TextBlock {
  const props: TextProps = node.props;
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(model.fontScale, props.maxFontSizeMultiplier || Infinity);
  const size = (props.fontSize ?? 14) * scale;
  const face =
    (['semibold', 'bold'] as const).find(
      each => tokens.fonts[each] === props.fontFamily,
    ) ?? 'regular';
  const widthOf = (text: string): number => textWidth(text, { face, size });
  const lines = textOf(node)
    .split('\n')
    .flatMap(line =>
      packLines(line.split(' '), widthOf, widthOf(' '), room + 1),
    )
    .map(words => words.join(' '))
    .slice(0, props.numberOfLines || undefined);
  const lineHeight = (props.lineHeight ?? 0) * scale || size * LINE_HEIGHT;
  const isPadded =
    model.platform === 'android' &&
    props.includeFontPadding !== false &&
    !props.lineHeight;
  const padding = isPadded ? size * (PADDED_HEIGHT - LINE_HEIGHT) : 0;
  return {
    lines,
    face,
    size,
    lineHeight,
    width: Math.min(room, widthOf(textOf(node))),
    height: lines.length * lineHeight + padding,
  };
}
