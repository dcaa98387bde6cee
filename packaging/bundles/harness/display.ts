import clamp from 'lodash-es/clamp.js';
import sortBy from 'lodash-es/sortBy.js';
import { layOut, type View } from './layout';
import type { Model } from './models';
import type { Frame, ViewNode } from './protocol';
import { isInput, textOf } from './text';

type Point = Pick<Frame, 'x' | 'y'>;

const AXES = [
  ['x', 'width'],
  ['y', 'height'],
] as const;

const isModal = ({ node }: View): boolean => node.type === 'RCTModalHostView';
const scrolls = ({ node }: View): boolean => node.type.endsWith('ScrollView');
export const clips = (view: View): boolean =>
  scrolls(view) || view.node.props.overflow === 'hidden';

/** A view that only arranges others is flattened away on a phone, and takes no touch. */
const isSolid = ({ node: { type, props } }: View): boolean =>
  type !== 'RCTView' ||
  props.collapsable === false ||
  Boolean(props.accessible || props.backgroundColor);

const contains = (frame: Frame, point: Point): boolean =>
  AXES.every(
    ([at, size]) =>
      point[at] >= frame[at] && point[at] <= frame[at] + frame[size],
  );

export const within = (view: View): View[] => [
  view,
  ...view.children.flatMap(within),
];

/** Hidden from the eye, the finger and the screen reader. */
const isPutAway = ({ node: { props } }: View): boolean =>
  props.opacity === 0 &&
  props.pointerEvents === 'none' &&
  (props.accessibilityElementsHidden === true ||
    props.importantForAccessibility === 'no-hide-descendants');

export const shownWithin = (view: View): View[] =>
  isPutAway(view) ? [] : [view, ...view.children.flatMap(shownWithin)];

const around = ({ parent }: View): View[] =>
  parent ? [parent, ...around(parent)] : [];

export const inPaintOrder = (views: View[]): View[] =>
  sortBy(views, ({ node }) => node.props.zIndex ?? 0);

export function roleOf({ node }: View): unknown {
  const { role, accessibilityRole } = node.props;
  const plain = node.type === 'RCTText' ? 'text' : undefined;
  return isInput(node) ? 'textbox' : (role ?? accessibilityRole ?? plain);
}

export const nameOf = ({ node }: View): string =>
  String(node.props.accessibilityLabel ?? textOf(node));

/** What the glass shows: where each view is, and which one a finger would meet. */
export class Display {
  views: View[] = [];
  /** Each list's offset, by its tag. */
  readonly scrolled = new Map<number, Point>();

  constructor(readonly model: Model) {}

  show(tree: ViewNode[]): void {
    this.views = within(layOut(tree, this.model));
  }

  /** The app's window, then each modal's. */
  get windows(): View[] {
    return this.views.filter(view => !view.parent || isModal(view));
  }

  frameOf(view: View): Frame {
    const { box, parent } = view;
    if (!parent || isModal(view)) {
      return { ...box, x: 0, y: 0 };
    }
    const origin = this.frameOf(parent);
    const offset = this.offsetOf(parent);
    return {
      ...box,
      x: origin.x + box.x - offset.x,
      y: origin.y + box.y - offset.y,
    };
  }

  centreOf(view: View): Point {
    const { x, y, width, height } = this.frameOf(view);
    return { x: x + width / 2, y: y + height / 2 };
  }

  viewAt(point: Point, view = this.windows.at(-1)): View | undefined {
    const { pointerEvents } = view?.node.props ?? {};
    const isInside = view && contains(this.frameOf(view), point);
    if (!view || pointerEvents === 'none' || (clips(view) && !isInside)) {
      return undefined;
    }
    const inner = inPaintOrder(view.children)
      .reverse()
      .map(child => this.viewAt(point, child))
      .find(Boolean);
    const takesIt = isInside && pointerEvents !== 'box-none' && isSolid(view);
    return inner ?? (takesIt ? view : undefined);
  }

  /** Scrolls the lists around a view until it is in their middle, or they end. */
  scrollTo(view: View): void {
    for (const list of around(view).filter(scrolls)) {
      const [from, to] = [this.centreOf(list), this.centreOf(view)];
      const { x, y } = this.offsetOf(list);
      this.scrolled.set(list.node.tag, {
        x: x + to.x - from.x,
        y: y + to.y - from.y,
      });
    }
  }

  /** Why a finger cannot have all of this view, or null. */
  obstacleTo(view: View, keyboardHeight: number): string | null {
    const { x, y, width, height } = this.frameOf(view);
    const { insets, ...screen } = this.model;
    const [top, bottom] = [y + 1, y + height - 1];
    const isSideways = x < -1 || x + width > screen.width + 1;
    if (
      isSideways ||
      top < insets.top ||
      bottom > screen.height - insets.bottom
    ) {
      return 'off screen';
    }
    if (bottom > screen.height - keyboardHeight) {
      return 'behind the keyboard';
    }
    const own = within(view);
    const met = [top, y + height / 2, bottom].map(level =>
      this.viewAt({ x: x + width / 2, y: level }),
    );
    return met.every(each => each && own.includes(each)) ? null : 'covered';
  }

  private offsetOf(list: View): Point {
    const offset = { x: 0, y: 0, ...this.scrolled.get(list.node.tag) };
    const content = list.children.at(-1)?.box ?? list.box;
    for (const [at, size] of AXES) {
      const most = Math.max(0, content[size] - list.box[size]);
      offset[at] = clamp(offset[at], 0, most);
    }
    return offset;
  }
}
