import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import mapValues from 'lodash-es/mapValues.js';
import noop from 'lodash-es/noop.js';
import { name as appName } from '../release/app.json';
import { bundlePath } from '../release/bundle';
import { Display } from './display';
import { Hermes } from './hermes';
import { Keyboard } from './keyboard';
import { prepareLayout, type View } from './layout';
import type { Model } from './models';
import { pictureOf } from './picture';
import type { Callback, NativeCall, Props } from './protocol';
import {
  DELAYS_MS,
  standInsFor,
  type StandIn,
  type Surroundings,
} from './standIns';

const MOST_TURNS = 2000;

/** All of a phone but its user. It carries calls, layout and time between the app and Node. */
export class Device implements Surroundings {
  isOnline = true;
  /** Every call that the app has made to a compiled module. */
  readonly calls: NativeCall[] = [];
  // These four last as long as one run of the app.
  display!: Display;
  keyboard!: Keyboard;
  protected hermes!: Hermes;
  private standIns!: Record<string, StandIn>;
  private readonly lastTold = new Map<number, string>();
  private readonly unanswered = new Set<Promise<void>>();
  private storage: Props = {};
  protected skippedMs = 0;

  /** `folder` holds the phone's files and databases. */
  constructor(
    readonly model: Model,
    readonly serverUrl: string,
    readonly folder: string,
    private readonly bundle = bundlePath(model.platform),
  ) {
    mkdirSync(folder, { recursive: true });
  }

  /** Starts the app, by a link or its icon, killing it first if it runs. */
  async launch(link: string | null = null): Promise<void> {
    this.kill();
    await prepareLayout();
    this.hermes = await Hermes.start();
    this.display = new Display(this.model);
    this.keyboard = new Keyboard(this.model);
    this.lastTold.clear();
    this.standIns = {
      ...standInsFor(this, link),
      Storage: { keep: (storage: Props) => (this.storage = storage) },
      Views: this.keyboard.commands,
    };
    await this.hermes.send('setUp', {
      modules: mapValues(this.standIns, each => ({ ...each.constants })),
      storage: this.storage,
      skippedMs: this.skippedMs,
    });
    await this.hermes.send('run', readFileSync(this.bundle, 'utf8'));
    await this.hermes.send('start', appName);
    await this.wait(1000);
  }

  kill(): void {
    this.hermes?.kill();
  }

  /** Lets time pass on the phone, which takes none here. */
  async wait(ms = 0): Promise<void> {
    for (let left = ms; ;) {
      const step = Math.min(left, (await this.comeToRest()) ?? left);
      if (step <= 0) {
        return;
      }
      left -= step;
      this.skippedMs += step;
      await this.hermes.send('skip', step);
    }
  }

  emit(name: string, payload: unknown): Promise<void> {
    return this.hermes.send('deviceEvent', name, payload);
  }

  callBack(callback: Callback, ...args: unknown[]): Promise<void> {
    return this.hermes.send('callBack', callback, args);
  }

  writePicture(file: string): void {
    writeFileSync(file, pictureOf(this.display, this.keyboard.height));
  }

  protected tell(view: View, event: string, payload: Props): Promise<void> {
    return this.hermes.send('viewEvent', view.node.tag, event, payload);
  }

  /** Does all that is due now, and says how long it is until the next timer. */
  private async comeToRest(): Promise<number | null> {
    for (let turn = 0; turn < MOST_TURNS; turn++) {
      const unanswered = [...this.unanswered];
      const { tree, nextTimerMs } = await this.hermes.send('status');
      if (tree) {
        this.display.show(tree);
        await this.reportLayout();
      } else if (nextTimerMs === 0) {
        await this.hermes.send('skip', 0);
      } else if (this.hermes.calls.length > 0) {
        this.hermes.calls.splice(0).forEach(call => this.take(call));
      } else if (unanswered.length > 0) {
        await Promise.race(unanswered);
      } else if (!(await this.moveFocus())) {
        return nextTimerMs;
      }
    }
    throw new Error('The app never comes to rest.');
  }

  /** Calls overlap: a query may wait for the call that creates its database. */
  private take(call: NativeCall): void {
    const answered = this.serve(call);
    this.unanswered.add(answered);
    // One that fails stays, for `comeToRest` to throw.
    answered.then(() => this.unanswered.delete(answered), noop);
  }

  private async serve(call: NativeCall): Promise<void> {
    const { id, module, method, args } = call;
    this.calls.push(call);
    const standIn = this.standIns[module]?.[method];
    const value =
      typeof standIn === 'function' ? await standIn(...(args as [])) : null;
    await this.hermes.send('answer', id, value, DELAYS_MS[method]);
  }

  private async reportLayout(): Promise<void> {
    const { display, model } = this;
    const frames = display.views.map(v => [v.node.tag, display.frameOf(v)]);
    await this.hermes.send('setFrames', Object.fromEntries(frames));
    for (const view of display.views) {
      const { node, box } = view;
      const measures = JSON.stringify(box);
      if (this.lastTold.get(node.tag) === measures) {
        continue;
      }
      if (node.type === 'RNCSafeAreaProvider') {
        this.lastTold.set(node.tag, measures);
        const { insets } = model;
        await this.tell(view, 'topInsetsChange', { insets, frame: box });
      } else if (node.props.onLayout) {
        this.lastTold.set(node.tag, measures);
        await this.tell(view, 'topLayout', { layout: box });
      }
    }
  }

  /** False if it stays where it is. */
  private async moveFocus(): Promise<boolean> {
    const before = this.keyboard.input;
    this.keyboard.follow(this.display.views);
    const { input } = this.keyboard;
    if (input?.node.tag === before?.node.tag) {
      return false;
    }
    await (before && this.tell(before, 'topBlur', {}));
    await (input && this.tell(input, 'topFocus', {}));
    for (const [name, payload] of this.keyboard.events(Boolean(before))) {
      await this.emit(name, payload);
    }
    return true;
  }
}
