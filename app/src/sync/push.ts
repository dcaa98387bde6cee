import { LIMITS, type BatchReply, type WriteResult } from '@league/rules';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { QueuedWrite } from '../database/rows';
import { isPassing, toServerError } from './http';

export type Requester = <T>(
  config: AxiosRequestConfig,
) => Promise<AxiosResponse<T>>;

const TOO_LARGE = 413;

const send = async (
  request: Requester,
  writes: readonly QueuedWrite[],
  cursor: string | undefined,
): Promise<WriteResult[]> => {
  try {
    const { data } = await request<BatchReply>({
      method: 'POST',
      url: '/writes',
      data: {
        writes: writes.map(({ kind, record }) => ({ kind, record })),
        cursor,
      },
    });
    if (data.results.length !== writes.length) {
      throw new Error('The reply does not answer the writes.');
    }
    return data.results;
  } catch (error) {
    const refusal = toServerError(error);
    if (refusal.status !== TOO_LARGE) {
      throw error;
    }
    return writes.length > 1
      ? send(request, writes.slice(0, writes.length / 2), cursor)
      : [{ ok: false, ...refusal }];
  }
};

/** The server has lost changes since the cursor, and takes no write until they are given back. */
export const mustPullFirst = (error: unknown): boolean =>
  toServerError(error).code === 'pull_first';

export const nextBatch = <T>(writes: readonly T[]): T[] =>
  writes.slice(0, LIMITS.writesPerBatch);

/** The server's final word on the first writes of the batch: at least one, or else it rejects. */
export const pushBatch = async (
  request: Requester,
  writes: readonly QueuedWrite[],
  cursor: string | undefined,
): Promise<WriteResult[]> => {
  const results = await send(request, writes, cursor);
  const open = results.findIndex(each => !each.ok && isPassing(each.status));
  if (open === 0) {
    throw new Error('The server cannot take writes now.');
  }
  return open < 0 ? results : results.slice(0, open);
};
