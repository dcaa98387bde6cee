import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type PropsWithChildren, type ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectIsSyncStalled } from '../../store/selectors';
import { troubleTexts as texts } from '../../texts/trouble';
import { EmptyState } from '../Feedback/EmptyState';
import { Loading } from '../Feedback/Loading';
import { Scroll } from '../Layout/Scroll';
import { SyncButton } from './SyncButton';

/** Stands in for what a phone has not downloaded yet. `children` are further buttons for when that fails. */
export const FirstSync = ({ children }: PropsWithChildren): ReactElement =>
  useStoreSelector(selectIsSyncStalled) ? (
    <Scroll>
      <EmptyState icon={CloudOff} {...texts.notLoaded}>
        <SyncButton label={texts.retry} />
        {children}
      </EmptyState>
    </Scroll>
  ) : (
    <Loading />
  );
