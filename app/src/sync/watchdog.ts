import {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { Requester } from './push';
import type { Schedule } from './retryLoop';

export const SILENCE_MS = 5000;
export const PROBE_REST_MS = 3000;
const PROBE_TIMEOUT_MS = 4000;

interface WatchdogParts {
  http: AxiosInstance;
  send: Requester;
  schedule: Schedule;
  onSilence: () => void;
  onBack: () => void;
}

interface Outage {
  wasDown: boolean;
  cancel?: () => void;
}

/**
 * A weak signal hangs a request, and the phone tells of neither its going nor its coming back.
 * This notices both, long before the request's time-out or the next retry.
 */
export class Watchdog {
  private isClosed = false;
  /** The watched request, of which there is one at a time. */
  private current: { control: AbortController; isSilent: boolean } | null =
    null;
  /** Set while probes go out. */
  private outage: Outage | null = null;

  constructor(private readonly parts: WatchdogParts) {}

  readonly request = async <T>(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<T>> => {
    const current = { control: new AbortController(), isSilent: false };
    this.current = current;
    if (this.isClosed) {
      current.control.abort();
    }
    let cancel = (): void => {};
    const listen = (): void => {
      cancel();
      current.isSilent = false;
      // A last report of progress can come after the reply.
      if (this.current === current) {
        cancel = this.parts.schedule(() => {
          current.isSilent = true;
          this.parts.onSilence();
          this.probeUntilBack(true);
        }, SILENCE_MS);
      }
    };
    listen();
    try {
      const reply = await this.parts.send<T>({
        ...config,
        signal: current.control.signal,
        onDownloadProgress: listen,
      });
      // A Wi-Fi portal answers 200 too, with its own page.
      if (typeof reply.data !== 'object') {
        throw new AxiosError('The reply is not from our server.');
      }
      return reply;
    } finally {
      this.current = null;
      cancel();
    }
  };

  /** Only a change from down to up counts, so a server that is up but slow or failing gets its backoff. */
  probeUntilBack(wasDown = false): void {
    if (this.outage || this.isClosed) {
      return;
    }
    const { http, schedule, onBack } = this.parts;
    const outage: Outage = { wasDown };
    const probe = async (): Promise<void> => {
      const isUp = await http
        .get('/health', { timeout: PROBE_TIMEOUT_MS })
        .then(
          ({ data }) => data?.status === 'ok',
          () => false,
        );
      if (this.outage !== outage) {
        return;
      }
      if (isUp && outage.wasDown) {
        if (this.current?.isSilent) {
          this.current.control.abort();
        }
        onBack();
      }
      outage.wasDown = !isUp;
      outage.cancel = schedule(probe, PROBE_REST_MS);
    };
    outage.cancel = schedule(probe, PROBE_REST_MS);
    this.outage = outage;
  }

  stopProbing(): void {
    this.outage?.cancel?.();
    this.outage = null;
  }

  close(): void {
    this.isClosed = true;
    this.stopProbing();
    this.current?.control.abort();
  }
}
