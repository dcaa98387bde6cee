import clamp from 'lodash-es/clamp.js';
import type { SettingsStore } from '../device/types';

const OFFSET_KEY = 'clockOffset';

/** The phone's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  private offset: number;

  constructor(
    readonly phoneTime: () => number,
    private readonly settings: SettingsStore,
  ) {
    this.offset = Number(settings.get(OFFSET_KEY));
  }

  now(): number {
    return this.phoneTime() + this.offset;
  }

  /**
   * The server read its clock between `sentAt` and now. The offset moves only as far as that
   * requires, so a slow reply, or one handled after the app slept, cannot spoil a good one.
   */
  observe(serverTime: number, sentAt: number): void {
    const offset = clamp(
      this.offset,
      serverTime - this.phoneTime(),
      serverTime - sentAt,
    );
    if (offset !== this.offset) {
      this.offset = offset;
      this.settings.set(OFFSET_KEY, String(offset));
    }
  }
}
