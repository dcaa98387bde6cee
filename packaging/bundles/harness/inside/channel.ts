import type { Callback, Commands, Message } from '../protocol';

declare function print(line: string): void;

export const post = (message: Message): void => print(JSON.stringify(message));

export const report = (problem: unknown): void =>
  post({ kind: 'problem', text: (problem as Error)?.stack ?? String(problem) });

type Listener = (...args: unknown[]) => void;

const waiting = new Map<number, Listener>();
const callbacks: Listener[] = [];
let lastId = 0;

const sendable = (value: unknown): unknown =>
  typeof value === 'function'
    ? ({ callbackId: callbacks.push(value as Listener) - 1 } satisfies Callback)
    : value;

export const callNode = (
  module: string,
  method: string,
  args: unknown[],
): Promise<unknown> =>
  new Promise(resolve => {
    const id = ++lastId;
    waiting.set(id, resolve);
    post({ kind: 'call', id, module, method, args: args.map(sendable) });
  });

export const replyCommands: Pick<Commands, 'answer' | 'callBack'> = {
  answer(id, value, delayMs) {
    waiting.get(id)?.(
      delayMs ? new Promise(done => setTimeout(done, delayMs, value)) : value,
    );
    waiting.delete(id);
  },
  callBack: ({ callbackId }, args) => callbacks[callbackId]?.(...args),
};
