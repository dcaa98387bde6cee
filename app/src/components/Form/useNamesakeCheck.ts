import { findNamesake, foldName, type Named } from '@league/rules';
import { useConfirm } from '../Feedback/Confirm';
import type { Question } from '../../texts/common';

/** Asks before a record takes a name that another one has, but for case or accents. */
export const useNamesakeCheck = (
  records: readonly Named[],
  question: (namesake: string) => Question,
): ((name: string, stored?: Named) => Promise<boolean>) => {
  const confirm = useConfirm();
  return async (name, stored) => {
    const keepsName = stored && foldName(stored.name) === foldName(name);
    const namesake = keepsName ? undefined : findNamesake(name, records);
    return !namesake || confirm(question(namesake.name));
  };
};
