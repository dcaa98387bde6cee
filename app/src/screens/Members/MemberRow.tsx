import { dotted } from '@league/cards';
import type { Membership } from '@league/rules';
import Crown from 'lucide-react-native/icons/crown';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/Badge/IconTile';
import { IconButton } from '../../components/Button/IconButton';
import type { Question } from '../../texts/common';
import { ListRow } from '../../components/List/ListRow';
import { memberTexts as texts, ROLE_NAMES } from '../../texts/members';

interface MemberRowProps {
  member: Membership;
  isOwn: boolean;
  onResend: (email: string) => void;
  /** Only the owner has it. */
  onRemove?: (question: Question) => void;
}

const ROLE_ICONS = { owner: Crown, coorganizer: UserRound };

export const MemberRow = ({
  member: { displayName, email, role, status },
  isOwn,
  onResend,
  onRemove,
}: MemberRowProps): ReactElement => {
  const name = displayName ?? email ?? texts.someone;
  const isInvited = status === 'invited';
  const resend = isInvited && email ? (): void => onResend(email) : undefined;
  const question = isInvited ? texts.withdraw(name) : texts.remove(name);
  return (
    <ListRow
      title={isOwn ? texts.you(name) : name}
      subtitle={
        isInvited
          ? dotted(texts.invited, resend && texts.tapToResend)
          : ROLE_NAMES[role]
      }
      leading={<IconTile icon={isInvited ? Mail : ROLE_ICONS[role]} />}
      action={
        onRemove &&
        role !== 'owner' && (
          <IconButton
            bare
            icon={X}
            label={texts.removeLabel(name)}
            onPress={() => onRemove(question)}
          />
        )
      }
      onPress={resend}
    />
  );
};
