import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import escape from 'lodash-es/escape.js';
import { FONT_WEIGHTS } from '../../../cards/src/text/write';
import { root } from '../../../scripts/run';
import { clips, inPaintOrder, type Display } from './display';
import type { View } from './layout';
import type { Frame } from './protocol';
import { isSvg, isText, typeset } from './text';

const ANCHORS: Record<string, [anchor: string, share: number]> = {
  center: ['middle', 0.5],
  right: ['end', 1],
};

/* eslint-disable no-bitwise */
const paint = (argb: unknown): string =>
  typeof argb === 'number'
    ? `rgba(${(argb >> 16) & 255},${(argb >> 8) & 255},${argb & 255},${(argb >>> 24) / 255})`
    : 'none';

function drawText(view: View, frame: Frame, display: Display): string {
  const { color, textAlign } = view.node.props;
  const block = typeset(view.node, frame.width, display.model);
  const [anchor, share] = ANCHORS[String(textAlign)] ?? ['start', 0];
  const middle = frame.y + frame.height / 2 + block.size * 0.36;
  return block.lines
    .map((line, at) => {
      const y = middle + block.lineHeight * (at - (block.lines.length - 1) / 2);
      return `<text x="${frame.x + frame.width * share}" y="${y}" text-anchor="${anchor}" font-family="Inter" font-weight="${FONT_WEIGHTS[block.face]}" font-size="${block.size}" fill="${paint(color)}">${escape(line)}</text>`;
    })
    .join('');
}

/** An icon or any other SVG is drawn as its outline. */
function draw(view: View, display: Display): string {
  const { tag, props } = view.node;
  const frame = display.frameOf(view);
  const { x, y, width, height } = frame;
  const { model } = display;
  const isOnScreen =
    x < model.width && y < model.height && x + width >= 0 && y + height >= 0;
  if (!isOnScreen || props.opacity === 0 || props.display === 'none') {
    return '';
  }
  const rounding = Number(props.borderRadius ?? props.borderTopLeftRadius ?? 0);
  const shape = `x="${x}" y="${y}" width="${width}" height="${height}" rx="${Math.min(rounding, width / 2, height / 2)}"`;
  const border = props.borderTopWidth ?? props.borderWidth;
  const line = border && (props.borderTopColor ?? props.borderColor);
  const stroke = isSvg(view.node) ? '#8888' : paint(line);
  const inner = isText(view.node)
    ? drawText(view, frame, display)
    : inPaintOrder(view.children)
        .filter(child => !display.windows.includes(child))
        .map(child => draw(child, display))
        .join('');
  return `<rect ${shape} fill="${paint(props.backgroundColor)}" stroke="${stroke}"/>
    <clipPath id="view${tag}"><rect ${shape}/></clipPath>
    <g ${clips(view) ? `clip-path="url(#view${tag})"` : ''}>${inner}</g>`;
}

/** The screen as a PNG, with the keyboard and the system's bars in grey. */
export function pictureOf(display: Display, keyboardHeight: number): Buffer {
  const { width, height, insets } = display.model;
  const bottom = Math.max(keyboardHeight, insets.bottom);
  const bar = (y: number, size: number): string =>
    `<rect y="${y}" width="${width}" height="${size}" fill="#777c"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${display.windows.map(view => draw(view, display)).join('')}
    ${bar(0, insets.top)}${bar(height - bottom, bottom)}</svg>`;
  const font = {
    fontDirs: [join(root, 'cards/fonts')],
    loadSystemFonts: false,
  };
  return new Resvg(svg, { font }).render().asPng();
}
