import { awardInForce, isReopened, isToCheck, type Match } from '@league/rules';
import type { ReactElement } from 'react';
import { checkTexts } from '../../texts/checkResult';
import { STATUS_NAMES } from '../../texts/common';
import type { ColorName } from '../../theme';
import { Badge } from './Badge';

type Shown = keyof typeof STATUS_NAMES;

const COLORS: Record<Shown, ColorName> = {
  scheduled: 'muted',
  in_progress: 'success',
  reopened: 'amber',
  finished: 'gold',
  awarded: 'amber',
  cancelled: 'danger',
};

export const StatusBadge = ({
  match,
}: {
  match: Pick<Match, 'status' | 'lineUpFixed' | 'award'> &
    Partial<Pick<Match, 'needsCheck'>>;
}): ReactElement => {
  if (isToCheck(match)) {
    return <Badge label={checkTexts.title} color="amber" />;
  }
  const status =
    (awardInForce(match) && 'awarded') ||
    (isReopened(match) && 'reopened') ||
    match.status;
  return <Badge label={STATUS_NAMES[status]} color={COLORS[status]} />;
};
