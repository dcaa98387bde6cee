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
  /** When that was, or when the app started if it was before. */
  private heardTicks: number;
  private readonly run: string;

  constructor(private readonly parts: ClockParts) {
    this.offset = Number(parts.settings.get(OFFSET_KEY));
    this.heardAt = Number(parts.settings.get(HEARD_KEY));
    this.heardTicks = parts.ticks();
    this.run = parts.randomId();
  }

  now(): number {
    return this.parts.phoneTime() + this.offset;
  }

  read(): ClockReading {
    const { offset, heardAt, heardTicks, run, parts } = this;
    const ticks = parts.ticks();
    return {
      phoneTime: parts.phoneTime(),
      ticks,
      offset,
      heardAt,
      sinceHeard: Math.max(0, ticks - heardTicks),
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
    const { phoneTime, ticks, settings } = this.parts;
    const offset = clamp(
      this.offset,
      serverTime - phoneTime(),
      serverTime - sent.phoneTime,
    );
    if (offset !== this.offset) {
      this.offset = offset;
      settings.set(OFFSET_KEY, String(offset));
    }
    this.heardAt = serverTime;
    this.heardTicks = ticks();
    if (
      Math.abs(serverTime - Number(settings.get(HEARD_KEY))) > HEARD_EVERY_MS
    ) {
      settings.set(HEARD_KEY, String(serverTime));
    }
  }

  /**
   * When a reading was really taken, once the offset is right again. If the clock was set meanwhile,
   * the reading came before that or after, and only one of the two usually falls in the time offline.
   * If neither does, as when it was set and set back, only the ticks can tell.
   */
  trueTimeOf(reading: ClockReading): number {
    const now = this.read();
    const isOfThisRun = reading.run === now.run;
    const age = isOfThisRun ? now.ticks - reading.ticks : 0;
    const latest = Math.round(this.now() - age);
    const hasRunOn = now.phoneTime > reading.phoneTime;
    const possible = [reading.offset, ...(hasRunOn ? [now.offset] : [])]
      .map(offset => reading.phoneTime + offset)
      .filter(
        time =>
          time >= reading.heardAt - CLOCK_TOLERANCE_MS &&
          time <= latest + CLOCK_TOLERANCE_MS,
      );
    if (possible.length > 0) {
      return Math.max(...possible);
    }
    return isOfThisRun
      ? latest
      : Math.min(latest, Math.round(reading.heardAt + reading.sinceHeard));
  }
}
