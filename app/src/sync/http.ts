import type { Refusal } from '@league/rules';
import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';
import type { ClockReading } from '../database/rows';
import { syncTexts } from '../texts/sync';
import type { ServerClock } from './serverClock';

/** `status` is 0 when no reply came. */
export interface ServerError extends Refusal {
  status: number;
}

const TIMEOUT_MS = 30_000;

export const bearer = (token: string): { Authorization: string } => ({
  Authorization: `Bearer ${token}`,
});

export const toServerError = (error: unknown): ServerError => {
  const response = isAxiosError<Partial<Refusal> | null>(error)
    ? error.response
    : undefined;
  if (!response) {
    return { status: 0, code: 'unreachable', message: syncTexts.unreachable };
  }
  const {
    code = 'server_fault',
    message = syncTexts.serverFault,
    limit,
  } = response.data ?? {};
  return { status: response.status, code, message, ...(limit && { limit }) };
};

/** Whether the same request could succeed later, with nothing changed by the user. */
export const isPassing = (status: number): boolean =>
  [0, 401, 408, 429].includes(status) || status >= 500;

/** The client for all calls to our server. Each reply also sets the clock. */
export const createHttp = (
  defaults: CreateAxiosDefaults,
  clock: ServerClock,
): AxiosInstance => {
  const http = axios.create({ timeout: TIMEOUT_MS, ...defaults });
  const sentAt = new WeakMap<object, ClockReading>();
  http.interceptors.request.use(request => {
    sentAt.set(request, clock.read());
    return request;
  });
  http.interceptors.response.use((response: AxiosResponse) => {
    const serverTime = Date.parse(response.headers['x-server-time']);
    const sent = sentAt.get(response.config);
    if (serverTime && sent) {
      clock.observe(serverTime, sent);
    }
    return response;
  });
  return http;
};
