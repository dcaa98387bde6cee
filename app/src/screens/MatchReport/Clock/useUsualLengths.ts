import type { MatchLength, Modality } from '@league/rules';
import { useStoreSelector } from '../../../store/hooks';
import { selectGroup } from '../../../store/selectors';

type Lengths = [MatchLength, ...MatchLength[]];

const halves = (minutes: number): MatchLength => ({ periods: 2, minutes });
const onePeriod = (minutes: number): MatchLength => ({ periods: 1, minutes });

const USUAL_LENGTHS: Record<Modality, Lengths> = {
  field: [halves(45), halves(40), halves(35), halves(30), onePeriod(30)],
  society: [halves(25), halves(20), halves(15), onePeriod(15), onePeriod(10)],
};

/** The commonest first. */
export const useUsualLengths = (groupId: string): Lengths =>
  useStoreSelector(
    state => USUAL_LENGTHS[selectGroup(state, groupId)?.modality ?? 'field'],
  );
