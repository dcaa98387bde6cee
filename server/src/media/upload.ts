import { refuse } from '@league/rules';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, readInput } from '../http/errors';
import { MEDIA_LIMITS, MEGABYTE } from './limits';

export const FORM_LIMITS = {
  fileSize: MEDIA_LIMITS.fileMegabytes * MEGABYTE,
  files: 1,
  fields: 10,
  fieldSize: 200,
};

const NO_FILE = 'Send one picture as the "file" part of a multipart form.';

const uploadSchema = z
  .object({
    file: z.custom<Buffer>(Buffer.isBuffer, NO_FILE),
    purpose: z
      .enum(['photo', 'share'], 'purpose must be photo or share.')
      .default('share'),
    groupId: z
      .string('groupId must be an id.')
      .regex(/^[A-Za-z0-9]+$/, 'groupId must be an id.')
      .optional(),
  })
  .refine(
    ({ purpose, groupId }) => purpose === 'share' || groupId,
    'A photo needs the groupId of its team or athlete.',
  );

const readParts = async (request: FastifyRequest): Promise<unknown> => {
  // The sender hung up while waiting its turn: no part would ever come.
  if (request.raw.destroyed) {
    throw new Error('The upload was given up.');
  }
  const parts = new Map<string, unknown>();
  for await (const part of request.parts()) {
    if (part.type === 'file') {
      parts.set('file', await part.toBuffer());
    } else {
      parts.set(part.fieldname, part.value);
    }
  }
  return Object.fromEntries(parts);
};

const explain = (error: FastifyError): never => {
  throw error.code === 'FST_REQ_FILE_TOO_LARGE'
    ? new ApiError(
        413,
        refuse(
          'too_large',
          `A picture can be at most ${MEDIA_LIMITS.fileMegabytes} MB. Choose a smaller one.`,
        ),
      )
    : new ApiError(400, refuse('invalid_input', NO_FILE));
};

/** The form's parts, in any order. The file's own name and stated type are ignored. */
export const readUpload = async (
  request: FastifyRequest,
): Promise<z.output<typeof uploadSchema>> =>
  readInput(uploadSchema, await readParts(request).catch(explain));
