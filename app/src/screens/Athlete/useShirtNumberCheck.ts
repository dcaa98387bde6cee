import type { Athlete } from '@league/rules';
import { useConfirm } from '../../components/Feedback/Confirm';
import { athleteTexts } from '../../texts/setup';

type Shirt = Pick<Athlete, 'teamId' | 'number'>;

const isSame = (a: Shirt, b: Shirt): boolean =>
  a.teamId !== null &&
  a.number !== null &&
  a.teamId === b.teamId &&
  a.number === b.number;

/** Asks before an athlete takes a team-mate's shirt number, by a new number or by a transfer. */
export const useShirtNumberCheck = (
  athletes: readonly Athlete[],
): ((shirt: Shirt, stored?: Athlete) => Promise<boolean>) => {
  const confirm = useConfirm();
  return async (shirt, stored) => {
    const keepsShirt = stored && isSame(shirt, stored);
    const wearer = keepsShirt
      ? undefined
      : athletes.find(other => !other.archived && isSame(shirt, other));
    return !wearer || confirm(athleteTexts.numberTaken(wearer));
  };
};
