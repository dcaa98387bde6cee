import { isAxiosError } from 'axios';
import { StorageError } from '../database/tables';

/** Why syncing fails, where it is neither the connection nor the session. */
export type SyncFault = 'server' | 'serverFull' | 'storage' | 'unexpected';

export const isUnanswered = (error: unknown): boolean =>
  isAxiosError(error) && !error.response;

export const faultOf = (error: unknown): SyncFault | null => {
  if (!isAxiosError(error)) {
    return error instanceof StorageError ? 'storage' : 'unexpected';
  }
  switch (error.response?.status) {
    case undefined:
    case 401:
      return null;
    case 507:
      return 'serverFull';
    default:
      return 'server';
  }
};
