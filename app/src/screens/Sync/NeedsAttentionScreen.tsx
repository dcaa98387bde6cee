import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { List } from '../../components/List/List';
import { AppText } from '../../components/Text/AppText';
import { retryWrites } from '../../store/actions/queue';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectStuckWrites } from '../../store/selectors';
import { attentionTexts as texts } from '../../texts/sync';
import { StuckCard } from './StuckCard';

export const NeedsAttentionScreen = (): ReactElement => {
  const dispatch = useStoreDispatch();
  const stuck = useStoreSelector(selectStuckWrites);
  return (
    <Screen
      header={<Header title={texts.title} />}
      footer={
        stuck.length > 1 && (
          <Button
            label={texts.retryAll}
            onPress={() => dispatch(retryWrites(stuck))}
          />
        )
      }
    >
      <List
        data={stuck}
        keyExtractor={({ write }) => write.id}
        renderItem={({ item }) => <StuckCard stuck={item} />}
        ListHeaderComponent={
          stuck.length > 0 ? (
            <AppText className="mb-3 text-sm text-muted">{texts.intro}</AppText>
          ) : undefined
        }
        ListEmptyComponent={<EmptyState icon={CircleCheck} {...texts.empty} />}
      />
    </Screen>
  );
};
