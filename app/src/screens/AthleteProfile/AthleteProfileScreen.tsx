import { dotted } from '@league/cards';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AthleteAvatar } from '../../components/Badge/AthleteAvatar';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { Loading } from '../../components/Feedback/Loading';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { AppText } from '../../components/Text/AppText';
import { Heading } from '../../components/Text/Heading';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAthlete,
  selectMayWrite,
  selectTeam,
} from '../../store/selectors';
import { useCareer } from '../../store/sheetHooks';
import { commonTexts } from '../../texts/common';
import { profileTexts as texts } from '../../texts/share';
import { colors } from '../../theme';
import { CareerTotals } from './CareerTotals';

export const AthleteProfileScreen = ({
  route,
  navigation,
}: ScreenProps<'AthleteProfile'>): ReactElement => {
  const { athleteId } = route.params;
  const athlete = useStoreSelector(state => selectAthlete(state, athleteId));
  const team = useStoreSelector(state => selectTeam(state, athlete?.teamId));
  const mayEdit = useStoreSelector(state =>
    selectMayWrite(state, athlete?.groupId, 'athletes'),
  );
  const career = useCareer(athleteId);
  if (!athlete) {
    return <MissingScreen />;
  }
  const { groupId, nickname, number, birthYear } = athlete;
  const details = dotted(
    nickname && `“${nickname}”`,
    number === null ? null : texts.number(number),
    athlete.position,
    team?.name,
    birthYear === null ? null : texts.born(birthYear),
    athlete.archived ? commonTexts.archived : null,
  );
  const edit = (): void =>
    navigation.navigate('AthleteEditor', { groupId, athleteId });
  const share = (): void =>
    navigation.navigate('SharePreview', {
      subject: { kind: 'player', athleteId },
    });

  return (
    <Screen
      scroll
      header={
        <Header title={texts.title}>
          {mayEdit && (
            <IconButton icon={Pencil} label={texts.edit} onPress={edit} />
          )}
        </Header>
      }
      footer={<Button label={texts.share} icon={Share2} onPress={share} />}
    >
      <View
        className="h-20 rounded-3xl opacity-40"
        style={{ backgroundColor: team?.color ?? colors.action }}
      />
      <View className="-mt-12 self-center rounded-full bg-screen p-1">
        <AthleteAvatar athlete={athlete} size={88} />
      </View>
      <Heading className="mt-1 text-center text-xl">{athlete.name}</Heading>
      <AppText className="mt-1 text-center text-sm text-muted">
        {details}
      </AppText>
      {career ? <CareerTotals {...career} /> : <Loading />}
    </Screen>
  );
};
