import { isReopened, type Match } from '@league/rules';
import type { ReactElement } from 'react';
import { STATUS_NAMES } from '../../texts/common';
import type { ColorName } from '../../theme';
import { Badge } from './Badge';

type Shown = keyof typeof STATUS_NAMES;

const COLORS: Record<Shown, ColorName> = {
  scheduled: 'muted',
  in_progress: 'success',
  reopened: 'amber',
  finished: 'gold',
  cancelled: 'danger',
};

export const StatusBadge = ({
  match,
}: {
  match: Pick<Match, 'status' | 'lineUpFixed'>;
}): ReactElement => {
  const status = isReopened(match) ? 'reopened' : match.status;
  return <Badge label={STATUS_NAMES[status]} color={COLORS[status]} />;
};
