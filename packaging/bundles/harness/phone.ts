import { Device } from './device';
import { nameOf, roleOf, shownWithin } from './display';
import type { View } from './layout';
import { networkState } from './standIns';

type Name = string | RegExp;

/** Longer than a double tap. */
const PAUSE_MS = 700;

const matches = (name: Name, text: string): boolean =>
  typeof name === 'string' ? name === text : name.test(text);

/** A phone in someone's hand. Controls go by their role and accessible name. */
export class Phone extends Device {
  private edits = 0;

  /** In the window in front, scrolled into view or not. */
  all(role: string, name: Name = /^/): View[] {
    return this.display.windows
      .slice(-1)
      .flatMap(shownWithin)
      .filter(view => roleOf(view) === role && matches(name, nameOf(view)));
  }

  names(role: string): string[] {
    return this.all(role).map(nameOf);
  }

  /** Those that a finger can have without scrolling. */
  inView(role: string, name: Name): View[] {
    return this.all(role, name).filter(view => !this.obstacleTo(view));
  }

  /** Of several, the last, which is the one on top. */
  find(role: string, name: Name): View {
    const view = this.all(role, name).at(-1);
    if (!view) {
      const others = this.names(role).join(' | ');
      throw new Error(`There is no ${role} ${name}, only: ${others}`);
    }
    return view;
  }

  /** Scrolls to a control, and fails unless it is then wholly in reach. */
  reach(role: string, name: Name): View {
    const view = this.find(role, name);
    this.display.scrollTo(view);
    const obstacle = this.obstacleTo(view);
    if (obstacle) {
      const frame = JSON.stringify(this.display.frameOf(view));
      throw new Error(`The ${role} ${name} is ${obstacle}: ${frame}`);
    }
    return view;
  }

  /**
   * Touches a view and lifts the finger. Gives the real milliseconds from the lift until
   * React has committed its urgent work. The rest is done by the next `wait`.
   */
  async press(view: View): Promise<number> {
    const { x: pageX, y: pageY } = this.display.centreOf(view);
    const target = this.display.viewAt({ x: pageX, y: pageY }) ?? view;
    const touch = { identifier: 0, target: target.node.tag, pageX, pageY };
    const timestamp = Date.now() + this.skippedMs;
    const event = { ...touch, timestamp, changedTouches: [touch] };
    await this.tell(target, 'topTouchStart', { ...event, touches: [touch] });
    await this.wait(50);
    const lifted = performance.now();
    await this.tell(target, 'topTouchEnd', { ...event, touches: [] });
    return performance.now() - lifted;
  }

  async tap(name: Name, role = 'button'): Promise<void> {
    await this.press(this.reach(role, name));
    await this.wait(PAUSE_MS);
  }

  async focus(name: Name): Promise<void> {
    this.keyboard.wanted = this.reach('textbox', name).node.tag;
    await this.wait(PAUSE_MS);
    if (this.keyboard.input !== this.reach('textbox', name)) {
      throw new Error(`The textbox ${name} lost the focus.`);
    }
  }

  /** Replaces an input's text, and leaves the keyboard up. */
  async type(name: Name, text: string): Promise<void> {
    await this.focus(name);
    const input = this.find('textbox', name);
    await this.tell(input, 'topChange', { text, eventCount: ++this.edits });
    await this.wait(PAUSE_MS);
  }

  async enter(): Promise<void> {
    const { input, hasEnterKey } = this.keyboard;
    if (!input || !hasEnterKey) {
      throw new Error('There is no Enter key.');
    }
    if (input.node.props.submitBehavior !== 'submit') {
      this.keyboard.wanted = undefined;
    }
    await this.tell(input, 'topSubmitEditing', {});
    await this.wait(PAUSE_MS);
  }

  /** Android's key. An iPhone has the button in the header. */
  async back(): Promise<void> {
    await (this.model.platform === 'ios'
      ? this.press(this.reach('button', 'Back'))
      : this.emit('hardwareBackPress', { timeStamp: Date.now() }));
    await this.wait(PAUSE_MS);
  }

  async openLink(url: string): Promise<void> {
    await this.emit('url', { url });
    await this.wait(PAUSE_MS);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    await this.emit('netInfo.networkStatusDidChange', networkState(isOnline));
    await this.wait(PAUSE_MS);
  }

  /** The first argument of each call to a compiled module's method. */
  asked(method: string): unknown[] {
    return this.calls
      .filter(call => call.method === method)
      .map(({ args }) => args[0]);
  }

  obstacleTo(view: View): string | null {
    return this.display.obstacleTo(view, this.keyboard.height);
  }
}
