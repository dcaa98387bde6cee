import { checkMeeting, restoredStatus } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { useConfirm } from '../../../components/Feedback/Confirm';
import { useStoreSelector } from '../../../store/hooks';
import { selectMatches } from '../../../store/selectors';
import { statusTexts as texts } from '../../../texts/report';
import type { OpenMatch } from '../model/useOpenMatch';
import { useSetStatus } from './useSetStatus';

/** Gives a cancelled match back the status that it had. */
export const RestoreButton = ({
  open: { match, championship, teams },
}: {
  open: OpenMatch;
}): ReactElement => {
  const confirm = useConfirm();
  const setStatus = useSetStatus(match.id);
  const matches = useStoreSelector(state =>
    selectMatches(state, championship.id),
  );
  const restore = async (): Promise<void> => {
    const status = restoredStatus(match);
    if (
      !checkMeeting({ ...match, status }, championship, matches) ||
      (await confirm(texts.replayQuestion(teams.home.name, teams.away.name)))
    ) {
      await setStatus(status);
    }
  };
  return <Button label={texts.restore} onPress={restore} />;
};
