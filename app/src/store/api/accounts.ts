import type {
  credentialsSchema,
  registrationSchema,
  resetSchema,
  SessionReply,
  Tier,
  User,
} from '@league/rules';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { AppleCredential } from '../../device/types';
import { setUser, startSession } from '../actions/session';
import type { StoreDispatch } from '../createStore';
import { serverApi } from './serverApi';

type Reset = z.output<typeof resetSchema>;

const postTo =
  (url: string) =>
  (data: object): AxiosRequestConfig => ({ method: 'POST', url, data });

interface Request<Reply> {
  dispatch: StoreDispatch;
  queryFulfilled: Promise<{ data: Reply }>;
}

/** A refusal is not handled here: the screen that asked shows it. */
const onQueryStarted = (
  _input: unknown,
  { dispatch, queryFulfilled }: Request<SessionReply>,
): Promise<void> =>
  queryFulfilled.then(
    ({ data }) => dispatch(startSession(data)),
    () => {},
  );

/** For a call that answers with the account as it now is. */
const keepUser = (
  _input: unknown,
  { dispatch, queryFulfilled }: Request<{ user: User }>,
): Promise<void> =>
  queryFulfilled.then(
    ({ data }) => dispatch(setUser(data.user)),
    () => {},
  );

export const accountsApi = serverApi.injectEndpoints({
  endpoints: ({ mutation, query }) => ({
    signUp: mutation<SessionReply, z.output<typeof registrationSchema>>({
      query: postTo('/auth/signup'),
      onQueryStarted,
    }),
    signIn: mutation<SessionReply, z.output<typeof credentialsSchema>>({
      query: postTo('/auth/signin'),
      onQueryStarted,
    }),
    signInWithApple: mutation<SessionReply, AppleCredential>({
      query: postTo('/auth/apple'),
      onQueryStarted,
    }),
    sendResetCode: mutation<unknown, Pick<Reset, 'email'>>({
      query: postTo('/auth/reset'),
    }),
    checkResetCode: mutation<unknown, Omit<Reset, 'password'>>({
      query: postTo('/auth/reset'),
    }),
    setPassword: mutation<SessionReply, Reset>({
      query: postTo('/auth/reset'),
      onQueryStarted,
    }),
    setPasswordByLink: mutation<
      SessionReply,
      Record<'token' | 'password', string>
    >({
      query: ({ token, password }) =>
        postTo(`/auth/reset/${encodeURIComponent(token)}`)({ password }),
      onQueryStarted,
    }),
    setAddress: mutation<{ user: User }, { email: string }>({
      query: postTo('/me/email'),
      onQueryStarted: keepUser,
    }),
    confirmAddress: mutation<{ user: User }, { code: string }>({
      query: postTo('/me/email/confirm'),
      onQueryStarted: keepUser,
    }),
    readUser: query<{ user: User }, void>({ query: () => ({ url: '/me' }) }),
    reportTier: mutation<{ user: User }, { tier: Tier }>({
      query: postTo('/me/tier'),
    }),
    deleteAccount: mutation<unknown, { confirm: string }>({
      query: data => ({ method: 'DELETE', url: '/account', data }),
    }),
  }),
});
