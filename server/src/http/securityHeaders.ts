import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';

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

/** The same on every reply, so Helmet is asked once. */
export const SECURITY_HEADERS = sample.getHeaders();
