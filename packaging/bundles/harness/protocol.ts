// What passes between Node and the code inside Hermes, as JSON.

export type Props = Record<string, unknown>;

/** A native view as React committed it. Its style is flattened into its props. */
export interface ViewNode {
  tag: number;
  type: string;
  props: Props;
  children: ViewNode[];
}

/** In the window. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What a native module gets in place of a function. */
export interface Callback {
  callbackId: number;
}

export interface Setup {
  /** Every compiled module that Node stands in for, with its constants. */
  modules: Record<string, Props>;
  /** MMKV and the keychain, which must answer at once. */
  storage: Props;
  /** How far the clock was moved on in earlier runs. */
  skippedMs: number;
}

export interface Status {
  /** Null if it has not changed since the last status. */
  tree: ViewNode[] | null;
  /** Null if no timer is set. */
  nextTimerMs: number | null;
}

/** What Node can ask of the engine. */
export interface Commands {
  setUp(setup: Setup): void;
  run(script: string): void;
  start(appName: string): void;
  status(): Status;
  setFrames(frames: Record<number, Frame>): void;
  /** Moves the clock on, and runs the first timer that is due. */
  skip(ms: number): void;
  viewEvent(tag: number, name: string, payload: Props): void;
  deviceEvent(name: string, payload: unknown): void;
  answer(id: number, value: unknown, delayMs?: number): void;
  callBack(callback: Callback, args: unknown[]): void;
}

export interface NativeCall {
  id: number;
  module: string;
  method: string;
  args: unknown[];
}

/** What the engine prints, one to a line. */
export type Message =
  | { kind: 'result'; value: unknown }
  | { kind: 'problem'; text: string }
  | ({ kind: 'call' } & NativeCall);
