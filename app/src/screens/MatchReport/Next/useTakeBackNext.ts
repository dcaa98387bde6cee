import { isReopened } from '@league/rules';
import { useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { nextTexts as texts } from '../../../texts/matchDay';
import { clearClock } from '../Clock/storedClock';
import type { OpenMatch } from '../model/useOpenMatch';
import { useSetStatus } from '../Status/useSetStatus';

/** For Undo, while a game that Next began has no event. It leads back to the game before. */
export const useTakeBackNext = ({
  match,
  teams,
  report,
}: OpenMatch): { label: string; undo: () => Promise<void> } | undefined => {
  const { after, wasFixture } =
    useRoute<ScreenProps<'MatchReport'>['route']>().params;
  const navigation = useAppNavigation();
  const setStatus = useSetStatus(match.id);
  if (
    !after ||
    match.status !== 'in_progress' ||
    isReopened(match) ||
    report.timeline.length > 0
  ) {
    return undefined;
  }
  return {
    label: texts.start(texts.pairing(teams.home.name, teams.away.name)),
    undo: async () => {
      if (await setStatus(wasFixture ? 'scheduled' : 'cancelled')) {
        clearClock(match.id);
        navigation.replace('MatchReport', { matchId: after });
      }
    },
  };
};
