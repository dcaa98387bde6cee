import { dotted } from '@league/cards';
import { memo, type ReactElement } from 'react';
import { CheckboxRow } from '../../../components/Input/CheckboxRow';
import { AppText } from '../../../components/Text/AppText';
import { attendanceTexts as texts } from '../../../texts/report';
import { suspensionTexts } from '../../../texts/rulings';
import { gaps } from '../../../theme';
import type { Mark } from '../model/edits';
import type { SquadMember } from '../model/squads';

interface AttendanceRowProps extends SquadMember {
  name: string;
  isGuest: boolean;
  /** Left out when the report is read-only. */
  onMark: ((mark: Mark) => void) | undefined;
}

export const AttendanceRow = memo(
  ({
    athlete,
    teamId,
    present,
    isSuspended,
    name,
    isGuest,
    onMark,
  }: AttendanceRowProps): ReactElement => (
    <CheckboxRow
      label={name}
      warning={isSuspended ? suspensionTexts.suspended : undefined}
      detail={dotted(!present && texts.absent, isGuest && texts.guest)}
      leading={
        athlete.number !== null && (
          <AppText
            tabular
            weight="bold"
            className="min-w-[18px] text-center text-sm text-gold"
          >
            {athlete.number}
          </AppText>
        )
      }
      checked={present}
      disabled={!onMark}
      style={gaps.small}
      onChange={checked =>
        onMark?.({
          athleteId: athlete.id,
          teamId,
          present: checked,
          deleted: false,
        })
      }
    />
  ),
);
