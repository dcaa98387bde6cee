import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectHasSynced } from '../../store/selectors';
import { commonTexts } from '../../texts/common';
import { Header } from '../Layout/Header';
import { Screen } from '../Layout/Screen';
import { FirstSync } from '../Sync/FirstSync';
import { EmptyState } from './EmptyState';

const { header, title, message } = commonTexts.missing;

/** Stands in for a screen whose record is gone, or has not arrived yet. */
export const MissingScreen = (): ReactElement =>
  !useStoreSelector(selectHasSynced) ? (
    <Screen header={<Header title={commonTexts.loading} />}>
      <FirstSync />
    </Screen>
  ) : (
    <Screen scroll header={<Header title={header} />}>
      <EmptyState icon={SearchX} title={title} message={message} />
    </Screen>
  );
