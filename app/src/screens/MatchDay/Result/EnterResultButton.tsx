import type { Match } from '@league/rules';
import type { ReactElement } from 'react';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import { useAppNavigation } from '../../../navigation/hooks';
import { useStoreSelector } from '../../../store/hooks';
import { selectTeam } from '../../../store/selectors';
import { nextTexts, resultTexts as texts } from '../../../texts/matchDay';

/** For the end of a fixture's row. */
export const EnterResultButton = ({
  match,
}: {
  match: Match;
}): ReactElement => {
  const { navigate } = useAppNavigation();
  const pairing = useStoreSelector(state =>
    nextTexts.pairing(
      selectTeam(state, match.homeTeamId)?.name ?? '',
      selectTeam(state, match.awayTeamId)?.name ?? '',
    ),
  );
  return (
    <Tappable
      aria-label={texts.enterFor(pairing)}
      className="min-h-[44px] w-14 justify-center self-stretch border-l border-line px-1"
      onPress={() => navigate('ResultEntry', { matchId: match.id })}
    >
      <AppText
        weight="semibold"
        maxFontSizeMultiplier={1.2}
        className="text-center text-xs text-amber"
      >
        {texts.title}
      </AppText>
    </Tappable>
  );
};
