import { TEAMS_CHANGED } from '@league/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button/Button';
import { useConfirm } from '../../components/Feedback/Confirm';
import { Card } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { useAppNavigation } from '../../navigation/hooks';
import { placeReport } from '../../store/actions/placeReport';
import { discardWrite, retryWrites } from '../../store/actions/queue';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import type { StuckWrite } from '../../sync/queue';
import { billedGroup } from '../../sync/verdicts';
import { attentionTexts as texts } from '../../texts/sync';
import { gaps } from '../../theme';
import { describeDependents, describeWrite } from './describeWrite';
import { useStuckReason } from './useStuckReason';

export const StuckCard = ({ stuck }: { stuck: StuckWrite }): ReactElement => {
  const { write, refusal, dependents } = stuck;
  const dispatch = useStoreDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { title, detail } = useStoreSelector(
    state => describeWrite(state, write),
    shallowEqual,
  );
  const reason = useStuckReason(stuck);
  const waiting = useStoreSelector(state => describeDependents(state, stuck));
  const groupId = useStoreSelector(state =>
    billedGroup(state.replica.ledger, write),
  );

  const place = async (): Promise<void> => {
    const refused = await dispatch(placeReport(stuck));
    dispatch(
      showToast(
        refused
          ? { tone: 'error', text: refused.message }
          : { tone: 'success', text: texts.placed },
      ),
    );
  };

  const discard = async (): Promise<void> => {
    const question = texts.confirmDiscard(dependents.length + 1);
    if (await confirm({ ...question, danger: true })) {
      await dispatch(discardWrite(stuck));
    }
  };

  return (
    <View role="group" aria-label={title} className="mb-3">
      <Card>
        <AppText weight="semibold">{title}</AppText>
        {detail ? (
          <AppText className="mt-0.5 text-[13px] text-muted">{detail}</AppText>
        ) : null}
        <AppText
          className={`mt-2 text-sm ${reason ? 'text-danger' : 'text-muted'}`}
        >
          {reason ?? texts.passed}
        </AppText>
        {dependents.length > 0 && (
          <>
            <AppText className="mt-2 text-sm text-muted">
              {texts.dependents(dependents.length)}
            </AppText>
            <AppText selectable className="mt-1 text-sm leading-[22px]">
              {waiting}
            </AppText>
          </>
        )}
        {refusal.code === TEAMS_CHANGED.code && (
          <Button className="mt-3" label={texts.placeReport} onPress={place} />
        )}
        {refusal.limit && (
          <Button
            variant="link"
            label={texts.upgrade}
            onPress={() =>
              navigation.navigate('Subscription', {
                limit: refusal.limit,
                groupId,
              })
            }
          />
        )}
        <View className="mt-3 flex-row" style={gaps.small}>
          <Button
            variant="danger"
            className="flex-1"
            label={texts.discard}
            onPress={discard}
          />
          <Button
            variant="outline"
            className="flex-1"
            label={texts.retry}
            onPress={() => dispatch(retryWrites([stuck]))}
          />
        </View>
      </Card>
    </View>
  );
};
