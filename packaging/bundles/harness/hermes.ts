import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildSync } from 'esbuild';
import once from 'lodash-es/once.js';
import { hermesProgram } from '../../../scripts/suite/hermes';
import type { Commands, Message, NativeCall } from './protocol';

/** What the prompt prints when a line and its promises have run. */
const END_OF_TURN = 'undefined';

const STACK_LINES = 8;

const insideCode = once(() =>
  buildSync({
    entryPoints: [join(__dirname, 'inside/main.ts')],
    bundle: true,
    target: 'es2019',
    write: false,
  })
    .outputFiles.map(({ text }) => text)
    .join(),
);

/** One run of Hermes. It has no input but its prompt, so each command is typed there. */
export class Hermes {
  /** Calls to compiled modules that nobody has taken yet. */
  readonly calls: NativeCall[] = [];
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly lines: AsyncIterator<string>;
  private lastTurn: Promise<unknown> = Promise.resolve();

  static async start(): Promise<Hermes> {
    const hermes = new Hermes();
    await hermes.type(`void (0, eval)(${JSON.stringify(insideCode())})`);
    return hermes;
  }

  private constructor() {
    const { program, args } = hermesProgram('hermes-engine-cli', 'hermes');
    const flags = ['-w', '-Xmicrotask-queue', '-prompt='];
    this.child = spawn(program, [...args, ...flags]);
    this.child.stderr.pipe(process.stderr);
    this.lines = createInterface(this.child.stdout)[Symbol.asyncIterator]();
  }

  /** Throws whatever the app throws, leaves unhandled or logs as an error meanwhile. */
  send<Name extends keyof Commands>(
    name: Name,
    ...args: Parameters<Commands[Name]>
  ): Promise<ReturnType<Commands[Name]>> {
    const quoted = JSON.stringify(JSON.stringify(args));
    const code = `obey('${name}', JSON.parse(${quoted}))`;
    this.lastTurn = this.lastTurn.then(() => this.type(code));
    return this.lastTurn as Promise<ReturnType<Commands[Name]>>;
  }

  kill(): void {
    this.child.kill('SIGKILL');
  }

  private async type(code: string): Promise<unknown> {
    this.child.stdin.write(`${code}\n`);
    const problems: string[] = [];
    let result: unknown;
    let line: string | undefined;
    while ((line = (await this.lines.next()).value) !== END_OF_TURN) {
      if (!line?.startsWith('{')) {
        throw new Error(`Hermes stopped: ${line}`);
      }
      const message: Message = JSON.parse(line);
      if (message.kind === 'call') {
        this.calls.push(message);
      } else if (message.kind === 'problem') {
        problems.push(message.text.split('\n', STACK_LINES).join('\n'));
      } else {
        result = message.value;
      }
    }
    if (problems.length > 0) {
      throw new Error(`The app failed: ${problems.join('\n')}`);
    }
    return result;
  }
}
