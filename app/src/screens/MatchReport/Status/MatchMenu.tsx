import type { Match, MatchStatus } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { useConfirm } from '../../../components/Feedback/Confirm';
import { Panel } from '../../../components/Layout/Panel';
import { useAppNavigation } from '../../../navigation/hooks';
import { statusTexts as texts } from '../../../texts/report';
import { useSetStatus } from './useSetStatus';

export const MatchMenu = ({
  match,
  onClose,
}: {
  match: Match;
  onClose: () => void;
}): ReactElement => {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const setStatus = useSetStatus(match.id);
  const change = async (status: MatchStatus): Promise<void> => {
    onClose();
    if (status !== 'cancelled' || (await confirm(texts.cancelQuestion))) {
      await setStatus(status);
    }
  };
  const editDetails = (): void => {
    onClose();
    navigation.navigate('MatchEditor', {
      championshipId: match.championshipId,
      matchId: match.id,
    });
  };

  return (
    <Panel
      title={texts.menu}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="outline"
            label={texts.editDetails}
            onPress={editDetails}
          />
          {match.status === 'finished' && (
            <Button
              variant="outline"
              label={texts.reopen}
              onPress={() => change('in_progress')}
            />
          )}
          {match.status !== 'cancelled' && (
            <Button
              variant="danger"
              label={texts.cancel}
              onPress={() => change('cancelled')}
            />
          )}
        </>
      }
    />
  );
};
