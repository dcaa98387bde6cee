export type LimitName =
  'groups' | 'championships' | 'teams' | 'coorganizers' | 'photos';

/** Why a write is not allowed. The message is fit to show to an organizer. */
export interface Refusal {
  code: string;
  message: string;
  /** Set when a higher tier would allow the write. */
  limit?: LimitName;
}

export const refuse = (code: string, message: string): Refusal => ({
  code,
  message,
});

/** The same for what does not exist and what is someone else's. */
export const NO_ACCESS = refuse(
  'no_access',
  'This was not found in your groups. It may have been deleted, or you may no longer be a member.',
);
