import { useState } from 'react';
import type { Answer } from './AccountPage';

interface Refusing {
  /** Why the server said no to the page's last call. */
  refusal: Answer['error'];
  /** Makes the call, and says whether the server accepted it. */
  attempt: (call: () => Promise<Answer>) => Promise<boolean>;
}

export const useRefusal = (): Refusing => {
  const [refusal, setRefusal] = useState<Answer['error']>();
  return {
    refusal,
    attempt: async call => {
      setRefusal(undefined);
      const { error } = await call();
      setRefusal(error);
      return !error;
    },
  };
};
