import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { onForeground } from './foreground';

/** As `YYYY-MM-DD`. An app left open last week reads it again on coming back. */
export const useToday = (): string =>
  useSyncExternalStore(onForeground, () => dayjs().format('YYYY-MM-DD'));
