import { refuse } from '@league/rules';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, readInput } from '../http/errors';
import { MEDIA_LIMITS, MEGABYTE } from './limits';

export const FORM_LIMITS = {
  fileSize: MEDIA_LIMITS.fileMegabytes * MEGABYTE,
  files: 1,
  fields: 10,
  fieldSize: 64 * 1024,
};

const NO_FILE = 'Send one picture as the "file" part of a multipart form.';

const NOT_IDS = 'athleteIds must be ids, separated by commas.';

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
    athleteIds: z
      .string(NOT_IDS)
      .regex(/^[A-Za-z0-9,]*$/, NOT_IDS)
      .default(''),
    showsPhoto: z
      .stringbool('showsPhoto must be true or false.')
      .default(false),
  })
  .refine(
    ({ purpose, groupId }) => purpose === 'share' || groupId,
    'A photo needs the groupId of its team or athlete.',
  )
  .refine(
    ({ athleteIds, groupId }) => !athleteIds || groupId,
    'athleteIds need the groupId of those athletes.',
  );

export type Upload = z.output<typeof uploadSchema>;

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
export const readUpload = async (request: FastifyRequest): Promise<Upload> =>
  readInput(uploadSchema, await readParts(request).catch(explain));
