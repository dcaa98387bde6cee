import { isReopened, type Match, type MatchStatus } from '@league/rules';
import type { ReactElement } from 'react';
import { STATUS_NAMES } from '../../texts/common';
import type { ColorName } from '../../theme';
import { Badge } from './Badge';

const COLORS: Record<MatchStatus, ColorName> = {
  scheduled: 'muted',
  in_progress: 'success',
  finished: 'gold',
  cancelled: 'danger',
};

export const StatusBadge = ({ match }: { match: Match }): ReactElement =>
  isReopened(match) ? (
    <Badge label={STATUS_NAMES.reopened} color="amber" />
  ) : (
    <Badge label={STATUS_NAMES[match.status]} color={COLORS[match.status]} />
  );
