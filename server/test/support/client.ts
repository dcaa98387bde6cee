// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { LIMITS, RECORD_SCHEMAS } from '@league/rules';
import { newId } from './records';

/** Calls a running server over HTTP. Replies are `{status, headers, body}`. */
export const clientOf = (url, token = '') => {
  const send = async (method, path, body?: object, headers = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get('content-type') ?? '';
    const text = /json|text/.test(type) ? bytes.toString() : bytes;
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes('json') ? JSON.parse(text) : text,
    };
  };

  /** The body of a reply that must be 2xx. */
  const must = async (method, path, body?: object) => {
    const reply = await send(method, path, body);
    if (reply.status >= 300) {
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    }
    return reply.body;
  };

  return {
    token,
    send,
    must,
    get: (path, headers = {}) => send('GET', path, undefined, headers),
    post: (path, body?: object) => send('POST', path, body),
    delete: (path, body?: object) => send('DELETE', path, body),

    /** Writes one record through its own route, and gives it back. */
    save: async (kind, record) => {
      await must('POST', `/${kind}`, record);
      return record;
    },

    /** Writes `{teams: [...], athletes: [...]}` in batches, in the order given. */
    saveAll: async recordsByKind => {
      const writes = Object.entries(recordsByKind).flatMap(([kind, records]) =>
        records.map(record => ({ kind, record })),
      );
      while (writes.length > 0) {
        const { results } = await must('POST', '/writes', {
          writes: writes.splice(0, LIMITS.writesPerBatch),
        });
        const refused = results.find(result => !result.ok);
        if (refused) {
          throw new Error(`A write was refused: ${JSON.stringify(refused)}`);
        }
      }
    },

    /** Every page after `since`, joined into one reply. */
    pull: async (since = '') => {
      const pages = [];
      do {
        const from = encodeURIComponent(pages.at(-1)?.cursor ?? since);
        pages.push(await must('GET', `/sync?since=${from}`));
      } while (pages.at(-1).hasMore);
      const joined = [...Object.keys(RECORD_SCHEMAS), 'memberships'].map(
        kind => [kind, pages.flatMap(page => page[kind])],
      );
      return { ...pages.at(-1), ...Object.fromEntries(joined), pages };
    },
  };
};

/** Signs up as a person would, on the given tier. A client with `user`, `email` and `password`. */
export const register = async (
  url,
  { tier = 'premium', displayName = 'Sam' } = {},
) => {
  const email = `${newId()}@example.com`;
  const password = 'offside trap';
  const { token } = await clientOf(url).must('POST', '/auth/signup', {
    email,
    password,
    displayName,
  });
  const client = clientOf(url, token);
  const { user } = await client.must('POST', '/me/tier', { tier });
  return { ...client, user, email, password };
};
