// The compiled half of React Native's renderer: it keeps the committed views for Node to lay out.
import type { Commands, Frame, Props, ViewNode } from '../protocol';
import { callNode } from './channel';

type Listener = (...args: unknown[]) => void;

const PRIORITY = { discrete: 1, default: 2, continuous: 3, idle: 4 };
const DISCRETE_EVENT = /^top(Touch(Start|End)|Change|SubmitEditing)$/;
const NOWHERE: Frame = { x: 0, y: 0, width: 0, height: 0 };

const fibers = new Map<number, unknown>();
const frames: Record<number, Frame> = {};
let newTree: ViewNode[] | null = null;
let handleEvent: Listener;
let priority = PRIORITY.default;

const clone = (
  node: ViewNode,
  changes: Props,
  children: ViewNode[],
): ViewNode => ({ ...node, props: { ...node.props, ...changes }, children });

const boxOf = ({ tag }: ViewNode): number[] => {
  const { x, y, width, height } = frames[tag] ?? NOWHERE;
  return [x, y, width, height];
};

/** Answers from the last layout, where a phone lays out as it commits. */
export const nativeDom = {
  getBoundingClientRect: boxOf,
  measureInWindow: (node: ViewNode, done: Listener) => done(...boxOf(node)),
  measure(node: ViewNode, done: Listener): void {
    const [x, y, width, height] = boxOf(node);
    done(0, 0, width, height, x, y);
  },
  linkRootNode: () => ({}),
  isConnected: () => true,
  setNativeProps: () => {},
};

export function takeNewTree(): ViewNode[] | null {
  const tree = newTree;
  newTree = null;
  return tree;
}

export const viewCommands: Pick<Commands, 'setFrames' | 'viewEvent'> = {
  setFrames: measured => {
    Object.assign(frames, measured);
  },
  viewEvent(tag, name, payload) {
    priority = DISCRETE_EVENT.test(name) ? PRIORITY.discrete : PRIORITY.default;
    handleEvent(fibers.get(tag), name, { target: tag, ...payload });
    priority = PRIORITY.default;
  },
};

Object.assign(globalThis, {
  nativeFabricUIManager: {
    createNode(
      tag: number,
      type: string,
      _root: number,
      props: Props | null,
      fiber: unknown,
    ): ViewNode {
      fibers.set(tag, fiber);
      return { tag, type, props: props ?? {}, children: [] };
    },
    cloneNodeWithNewChildren: (node: ViewNode) => clone(node, {}, []),
    cloneNodeWithNewProps: (node: ViewNode, changes: Props) =>
      clone(node, changes, node.children),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, changes: Props) =>
      clone(node, changes, []),
    appendChild: (node: ViewNode, child: ViewNode) => node.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ViewNode[], child: ViewNode) => set.push(child),
    completeRoot(_root: number, tree: ViewNode[]): void {
      newTree = tree;
    },
    registerEventHandler(handler: Listener): void {
      handleEvent = handler;
    },
    dispatchCommand: ({ tag }: ViewNode, command: string) =>
      callNode('Views', command, [tag]),
    findShadowNodeByTag_DEPRECATED: () => null,
    setIsJSResponder: () => {},
    sendAccessibilityEvent: () => {},
    configureNextLayoutAnimation: () => {},
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_DefaultEventPriority: PRIORITY.default,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () => priority,
  },
});
