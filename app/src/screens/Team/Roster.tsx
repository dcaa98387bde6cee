import type { Team } from '@league/rules';
import sortBy from 'lodash-es/sortBy.js';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { useSightFirst } from '../../components/List/rowsInView';
import { AppText } from '../../components/Text/AppText';
import { SectionTitle } from '../../components/Text/Heading';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useStoreSelector } from '../../store/hooks';
import { selectAthletes, selectMayWrite } from '../../store/selectors';
import { teamTexts as texts } from '../../texts/setup';
import { AthleteRow } from '../Athlete/AthleteRow';

const ROWS = { rowHeight: 70, taken: 600 };

export const Roster = memo(({ team }: { team: Team }): ReactElement => {
  const mayEdit = useStoreSelector(state =>
    selectMayWrite(state, team.groupId, 'athletes'),
  );
  const openNew = useOpenNew(team.groupId);
  const athletes = useStoreSelector(state =>
    selectAthletes(state, team.groupId),
  );
  const roster = sortBy(
    athletes.filter(({ teamId, archived }) => teamId === team.id && !archived),
    athlete => athlete.number,
  );
  const drawn = useSightFirst(roster, ROWS);
  return (
    <>
      <SectionTitle>{texts.roster}</SectionTitle>
      {roster.length === 0 && (
        <AppText className="text-sm text-muted">{texts.emptyRoster}</AppText>
      )}
      {drawn.map(athlete => (
        <AthleteRow key={athlete.id} athlete={athlete} canEdit={mayEdit} />
      ))}
      <Button
        variant="link"
        icon={UserPlus}
        label={texts.addAthletes}
        onPress={() => openNew.athlete(team.id)}
      />
    </>
  );
});
