import upperFirst from 'lodash-es/upperFirst.js';
import { loadYoga, type Node, type Yoga } from 'yoga-layout/load';
import { PIXEL_RATIO, type Model } from './models';
import type { Frame, Props, ViewNode } from './protocol';
import { isSvg, isText, typeset } from './text';

/** A view of the screen in front, laid out. `box` is in its parent. */
export interface View {
  node: ViewNode;
  box: Frame;
  parent: View | undefined;
  children: View[];
}

const SIZES =
  'flex flexGrow flexShrink flexBasis aspectRatio width height minWidth minHeight maxWidth maxHeight';
const EDGES = ['', 'Top', 'Bottom', 'Left', 'Right', 'Horizontal', 'Vertical'];
/** Each style that takes a word, with Yoga's setter and the start of its constants' names. */
const WORDS = {
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  alignContent: ['setAlignContent', 'ALIGN'],
  position: ['setPositionType', 'POSITION_TYPE'],
  overflow: ['setOverflow', 'OVERFLOW'],
  display: ['setDisplay', 'DISPLAY'],
} as const;

let yoga: Yoga;
export const prepareLayout = async (): Promise<void> => {
  yoga ??= await loadYoga();
};

const constant = (name: string): unknown =>
  Reflect.get(
    yoga,
    name.toUpperCase().replace(/-/g, '_').replace('NOW', 'NO_W'),
  );

function applyStyle(target: Node, style: Props): void {
  const set = (setter: string, ...args: unknown[]): void => {
    if (args.every(arg => arg !== undefined && arg !== null)) {
      Reflect.get(target, setter).apply(target, args);
    }
  };
  for (const size of SIZES.split(' ')) {
    set(`set${upperFirst(size)}`, style[size]);
  }
  for (const [name, [setter, prefix]] of Object.entries(WORDS)) {
    set(setter, style[name] && constant(`${prefix}_${style[name]}`));
  }
  for (const side of EDGES) {
    const edge = constant(`EDGE_${side || 'all'}`);
    set('setMargin', edge, style[`margin${side}`]);
    set('setPadding', edge, style[`padding${side}`]);
    set('setBorder', edge, style[`border${side}Width`]);
  }
  for (const side of ['top', 'bottom', 'left', 'right']) {
    set('setPosition', constant(`EDGE_${side}`), style[side]);
  }
  set('setGap', yoga.GUTTER_ALL, style.gap);
  set('setGap', yoga.GUTTER_ROW, style.rowGap);
  set('setGap', yoga.GUTTER_COLUMN, style.columnGap);
}

/** What compiled views add to their own style. */
function nativeStyle({ type, props }: ViewNode, model: Model): Props {
  const { width, height, insets } = model;
  const edges = (props.edges ?? {}) as Props;
  const inset = (edge: 'top' | 'bottom'): number =>
    edges[edge] === 'off' ? 0 : insets[edge];
  if (type === 'RNCSafeAreaView') {
    return { paddingTop: inset('top'), paddingBottom: inset('bottom') };
  }
  return type === 'RCTModalHostView' ? { width, height } : {};
}

function shownChildren(node: ViewNode): ViewNode[] {
  if (node.type === 'RNSScreenStack') {
    return node.children.slice(-1);
  }
  return isText(node) || isSvg(node) ? [] : node.children;
}

export function layOut(tree: ViewNode[], model: Model): View {
  const config = yoga.Config.create();
  config.setErrata(yoga.ERRATA_ALL);
  config.setPointScaleFactor(PIXEL_RATIO);

  const build = (node: ViewNode): Node => {
    const built = yoga.Node.create(config);
    applyStyle(built, { ...node.props, ...nativeStyle(node, model) });
    if (isText(node)) {
      built.setMeasureFunc(room => typeset(node, room || Infinity, model));
    }
    shownChildren(node).forEach((child, at) =>
      built.insertChild(build(child), at),
    );
    return built;
  };
  const read = (node: ViewNode, built: Node, parent?: View): View => {
    const { left: x, top: y, width, height } = built.getComputedLayout();
    const box = { x, y, width, height };
    const view: View = { node, box, parent, children: [] };
    view.children = shownChildren(node).map((child, at) =>
      read(child, built.getChild(at), view),
    );
    return view;
  };

  const window = { tag: 0, type: 'Window', props: {}, children: tree };
  const built = build(window);
  built.calculateLayout(model.width, model.height);
  const view = read(window, built);
  built.freeRecursive();
  config.free();
  return view;
}
