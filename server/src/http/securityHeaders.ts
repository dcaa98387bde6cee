import {
  IncomingMessage,
  ServerResponse,
  type OutgoingHttpHeaders,
} from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
import pick from 'lodash-es/pick.js';

const secure = helmet({
  contentSecurityPolicy: {
    directives: {
      'img-src': ["'self'", 'data:', 'blob:'],
      'connect-src': ["'self'", 'data:', 'blob:'],
      'font-src': ["'self'", 'data:'],
      'style-src': ["'self'", "'unsafe-inline'"],
      // It would break a server that is tried over plain http on a home network.
      'upgrade-insecure-requests': null,
    },
  },
  // Chat apps show our images on their own pages.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

const sample = new ServerResponse(new IncomingMessage(new Socket()));
secure(sample.req, sample, () => {});

/** The same on every reply of an open route, so Helmet is asked once. */
export const OPEN_HEADERS = sample.getHeaders();

/** A browser sends no bearer token for a page or an image, so Helmet's others would guard nothing. */
export const SESSION_HEADERS: OutgoingHttpHeaders = {
  ...pick(OPEN_HEADERS, 'strict-transport-security', 'x-content-type-options'),
  'content-security-policy': "default-src 'self';frame-ancestors 'none'",
  'cache-control': 'no-store',
};
