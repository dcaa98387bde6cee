import type { Refusal } from '@league/rules';
import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useStoreSelector, type StoreState } from '../../store/hooks';
import { selectSessionPhase, selectSyncStatus } from '../../store/selectors';
import { Notice } from './Notice';

/** The refusals whose cause the phone can see come and go, by their code. */
const CAUSES: Record<string, (state: StoreState) => boolean> = {
  signed_out: state => selectSessionPhase(state) === 'expired',
  unreachable: state => !selectSyncStatus(state).online,
};

interface RefusalNoticeProps extends ViewProps {
  refusal: Partial<Refusal> | undefined;
}

/** Why a call to the server failed, until its cause has passed. */
export const RefusalNotice = ({
  refusal,
  ...props
}: RefusalNoticeProps): ReactElement | null => {
  const stands = useStoreSelector(state =>
    CAUSES[refusal?.code ?? '']?.(state),
  );
  const [stood, setStood] = useState<Partial<Refusal>>();
  if (stands && stood !== refusal) {
    setStood(refusal);
  }
  return refusal?.message && (stands || stood !== refusal) ? (
    <Notice tone="error" text={refusal.message} {...props} />
  ) : null;
};
