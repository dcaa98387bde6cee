import { refuse, type Refusal } from '@league/rules';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDiskFull } from '../database/room';
import { ApiError } from './errors';

export const NOT_FOUND = refuse(
  'not_found',
  'There is nothing at this address.',
);

const UNREADABLE = refuse('bad_request', 'The request could not be read.');

const DISK_FULL = refuse(
  'disk_full',
  "The server's disk is full, so it can save nothing until its operator frees some space.",
);

/** What to say for the faults that Fastify and its plugins find. */
const BY_STATUS: Record<number, Refusal> = {
  403: NOT_FOUND,
  404: NOT_FOUND,
  413: refuse('too_large', 'That is too large to send.'),
  429: refuse('too_fast', 'Too many requests. Wait a minute and try again.'),
};

export const replyWithError = (
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  if (error instanceof ApiError) {
    return reply.code(error.status).send(error.refusal);
  }
  const status = error.statusCode ?? 500;
  if (status < 500) {
    const refusal = BY_STATUS[status];
    return reply.code(refusal ? status : 400).send(refusal ?? UNREADABLE);
  }
  // Only the stack: a database error's other fields quote the row.
  request.log.error({ stack: error.stack }, 'Request failed');
  request.server.room.doubt();
  if (isDiskFull(error)) {
    return reply.code(507).send(DISK_FULL);
  }
  return reply
    .code(500)
    .send(refuse('server_error', 'The server had a problem. Try again soon.'));
};
