import { dotted } from '@league/cards';
import type { Athlete } from '@league/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { AthleteAvatar } from '../../components/Badge/AthleteAvatar';
import { IconButton } from '../../components/Button/IconButton';
import { ListRow } from '../../components/List/ListRow';
import { useAppNavigation } from '../../navigation/hooks';
import { commonTexts } from '../../texts/common';
import { athleteTexts, POSITION_NAMES } from '../../texts/setup';

interface AthleteRowProps {
  athlete: Athlete;
  teamName?: string;
  canEdit: boolean;
}

export const AthleteRow = memo(
  ({ athlete, teamName, canEdit }: AthleteRowProps): ReactElement => {
    const { navigate } = useAppNavigation();
    const { id: athleteId, groupId } = athlete;
    return (
      <ListRow
        title={athlete.name}
        subtitle={dotted(
          athlete.archived ? commonTexts.archived : null,
          athlete.nickname && `“${athlete.nickname}”`,
          teamName,
          athlete.position && POSITION_NAMES[athlete.position],
        )}
        leading={<AthleteAvatar athlete={athlete} />}
        action={
          canEdit && (
            <IconButton
              bare
              icon={Pencil}
              label={athleteTexts.editNamed(athlete.name)}
              onPress={() => navigate('AthleteEditor', { groupId, athleteId })}
            />
          )
        }
        onPress={() => navigate('AthleteProfile', { athleteId })}
      />
    );
  },
);
