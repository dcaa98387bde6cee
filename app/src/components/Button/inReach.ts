import { createContext, type RefObject } from 'react';

/** Whether the keys inside may act. A ref, so that hiding them draws none of them again. */
export const InReach = createContext<RefObject<boolean>>({ current: true });
