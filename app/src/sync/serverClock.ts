import clamp from 'lodash-es/clamp.js';
import type { ClockReading } from '../database/rows';
import type { SettingsStore } from '../device/types';

const OFFSET_KEY = 'clockOffset';
const HEARD_KEY = 'serverHeardAt';
const HEARD_EVERY_MS = 60_000;

/** Two times this close count as the same. */
export const CLOCK_TOLERANCE_MS = 2000;

interface ClockParts {
  phoneTime: () => number;
  /** Milliseconds that nobody can set. They start anew with the app, and may pause while the phone sleeps. */
  ticks: () => number;
  settings: SettingsStore;
  randomId: () => string;
}

/** The phone's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  private offset: number;
  /** A time that the server has told of. Whatever is done afterwards is later. */
  private heardAt: number;
  private readonly run: string;

  constructor(private readonly parts: ClockParts) {
    this.offset = Number(parts.settings.get(OFFSET_KEY));
    this.heardAt = Number(parts.settings.get(HEARD_KEY));
    this.run = parts.randomId();
  }

  now(): number {
    return this.parts.phoneTime() + this.offset;
  }

  read(): ClockReading {
    const { offset, heardAt, run, parts } = this;
    return {
      phoneTime: parts.phoneTime(),
      ticks: parts.ticks(),
      offset,
      heardAt,
      run,
    };
  }

  /** False if the phone's clock was set since `reading`, or the phone slept, or the app restarted. */
  isSteadySince(reading: ClockReading): boolean {
    const now = this.read();
    const drift =
      now.phoneTime - reading.phoneTime - (now.ticks - reading.ticks);
    return now.run === reading.run && Math.abs(drift) <= CLOCK_TOLERANCE_MS;
  }

  /**
   * The server read its clock between `sent` and now. The offset moves only as far as that
   * requires, so a slow reply cannot spoil a good one.
   */
  observe(serverTime: number, sent: ClockReading): void {
    if (!this.isSteadySince(sent)) {
      return;
    }
    const { phoneTime, settings } = this.parts;
    const offset = clamp(
      this.offset,
      serverTime - phoneTime(),
      serverTime - sent.phoneTime,
    );
    if (offset !== this.offset) {
      this.offset = offset;
      settings.set(OFFSET_KEY, String(offset));
    }
    if (Math.abs(serverTime - this.heardAt) > HEARD_EVERY_MS) {
      this.heardAt = serverTime;
      settings.set(HEARD_KEY, String(serverTime));
    }
  }

  /**
   * When a reading was really taken, once the offset is right again. If the clock was set meanwhile,
   * the reading came before that or after, and only one of the two usually falls in the time offline.
   */
  trueTimeOf(reading: ClockReading): number {
    const age =
      reading.run === this.run ? this.parts.ticks() - reading.ticks : 0;
    const latest = Math.round(this.now() - age);
    const possible = [reading.offset, this.offset]
      .map(offset => reading.phoneTime + offset)
      .filter(
        time =>
          time >= reading.heardAt - CLOCK_TOLERANCE_MS &&
          time <= latest + CLOCK_TOLERANCE_MS,
      );
    return possible.length > 0 ? Math.max(...possible) : latest;
  }
}
