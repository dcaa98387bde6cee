import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { commonTexts } from '../../texts/common';
import { Header } from '../Layout/Header';
import { Screen } from '../Layout/Screen';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';
import { useIsAwaitingData } from './useIsAwaitingData';

const { header, title, message } = commonTexts.missing;

/** Stands in for a screen whose record is gone, or has not arrived yet. */
export const MissingScreen = (): ReactElement =>
  useIsAwaitingData() ? (
    <Screen header={<Header title={commonTexts.loading} />}>
      <Loading />
    </Screen>
  ) : (
    <Screen scroll header={<Header title={header} />}>
      <EmptyState icon={SearchX} title={title} message={message} />
    </Screen>
  );
