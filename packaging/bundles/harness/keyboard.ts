import type { View } from './layout';
import { KEYBOARD_HEIGHT, type Model } from './models';
import type { Props } from './protocol';
import { isInput } from './text';

/** The on-screen keyboard, which is up while an input in front has the focus. */
export class Keyboard {
  /** The tag of the input that is to have the focus. */
  wanted: number | undefined;
  input: View | undefined;
  private readonly seen = new Set<number>();

  /** What React Native asks of an input. */
  readonly commands = {
    focus: (tag: number): void => {
      this.wanted = tag;
    },
    blur: (tag: number): void => {
      this.wanted = this.wanted === tag ? undefined : this.wanted;
    },
  };

  constructor(private readonly model: Model) {}

  get height(): number {
    return this.input ? KEYBOARD_HEIGHT : 0;
  }

  /** An iPhone's number pads get a key above them only if the input names one. */
  get hasEnterKey(): boolean {
    const { keyboardType, returnKeyType } = this.input?.node.props ?? {};
    const isPad = String(keyboardType).endsWith('-pad');
    return (
      this.model.platform === 'android' || !isPad || Boolean(returnKeyType)
    );
  }

  /** Moves the focus as the views now ask. */
  follow(views: View[]): void {
    const inputs = views.filter(({ node }) => isInput(node));
    for (const { tag, props } of inputs.map(({ node }) => node)) {
      this.wanted = props.autoFocus && !this.seen.has(tag) ? tag : this.wanted;
      this.seen.add(tag);
    }
    this.input = inputs.find(({ node }) => node.tag === this.wanted);
    this.wanted = this.input?.node.tag;
  }

  /** What the platform sends once the focus has moved. Android is silent while the keyboard stays up. */
  events(wasUp: boolean): [name: string, payload: Props][] {
    const { platform, width, height, insets } = this.model;
    const change = this.input ? 'Show' : 'Hide';
    const stages = {
      ios: ['Will', 'Did'],
      android: wasUp && this.input ? [] : ['Did'],
    };
    const uncounted = platform === 'android' && this.input ? insets.bottom : 0;
    const endCoordinates = {
      screenX: 0,
      screenY: height - this.height,
      width,
      height: this.height - uncounted,
    };
    return stages[platform].map(stage => [
      `keyboard${stage}${change}`,
      { duration: 0, easing: 'keyboard', endCoordinates },
    ]);
  }
}
