import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { bearer, toServerError, type ServerError } from '../../sync/http';
import type { Services } from '../services';
import { sessionExpired } from '../slices/session';

export type { ServerError };

const callServer: BaseQueryFn<
  AxiosRequestConfig,
  unknown,
  ServerError
> = async (request, { extra, dispatch }) => {
  const services = extra as Services;
  const { account } = services;
  try {
    const { data } = await services.http.request({
      ...request,
      headers: { ...request.headers, ...(account && bearer(account.token)) },
    });
    return { data };
  } catch (cause) {
    const error = toServerError(cause);
    // Under /auth, 401 means a wrong password.
    if (
      error.status === 401 &&
      !request.url?.startsWith('/auth/') &&
      account &&
      account === services.account
    ) {
      dispatch(sessionExpired());
    }
    return { error };
  }
};

/** Calls that need the server's answer. Each area injects its endpoints from a file beside this one. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: callServer,
  endpoints: () => ({}),
});
