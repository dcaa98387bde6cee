import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { commonTexts } from '../../texts/common';
import { Header } from '../Layout/Header';
import { Screen } from '../Layout/Screen';
import { EmptyState } from './EmptyState';

const { header, title, message } = commonTexts.missing;

/** Stands in for a screen whose record is gone. */
export const MissingScreen = (): ReactElement => (
  <Screen scroll header={<Header title={header} />}>
    <EmptyState icon={SearchX} title={title} message={message} />
  </Screen>
);
