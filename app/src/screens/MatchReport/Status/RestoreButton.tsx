import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { statusTexts as texts } from '../../../texts/report';
import type { OpenMatch } from '../model/useOpenMatch';
import { useSetStatus } from './useSetStatus';

export const RestoreButton = ({
  open: { match },
}: {
  open: OpenMatch;
}): ReactElement => {
  const setStatus = useSetStatus(match.id);
  return (
    <Button label={texts.restore} onPress={() => setStatus('scheduled')} />
  );
};
