import { hash, randomBytes } from 'node:crypto';

/** 32 unguessable letters and digits: a server-made id, a session token or a link's secret. */
export const randomToken = (): string => randomBytes(16).toString('hex');

/** What is stored in place of a token, so that a copy of the database opens nothing. */
export const fingerprint = (token: string): string => hash('sha256', token);
