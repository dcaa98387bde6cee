import unescape from 'lodash-es/unescape.js';
import { memo, type ReactElement } from 'react';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';

/** react-native-svg's parser leaves `&amp;` and its like as they are. */
const withPlainText = (node: XmlAST): XmlAST => ({
  ...node,
  children: node.children.map(child =>
    typeof child === 'string' ? unescape(child) : withPlainText(child),
  ),
});

/** In points it would round the size down. */
const FILL = { width: '100%', height: '100%' };

/** Fills its parent. */
export const SvgDrawing = memo(({ svg }: { svg: string }): ReactElement => (
  <SvgAst ast={parse(svg, withPlainText)} override={FILL} />
));
