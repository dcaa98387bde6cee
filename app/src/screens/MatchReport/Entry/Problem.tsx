import type { ReactElement } from 'react';
import { Notice } from '../../../components/Feedback/Notice';

/** Why the last tap recorded nothing. */
export const Problem = ({
  text,
}: {
  text: string | undefined;
}): ReactElement | null =>
  text ? <Notice tone="error" text={text} className="mb-2 py-2" /> : null;
