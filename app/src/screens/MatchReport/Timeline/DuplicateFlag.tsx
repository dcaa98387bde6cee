import type { PossibleDuplicate } from '@league/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { AppText } from '../../../components/Text/AppText';
import { save } from '../../../store/actions/save';
import { useStoreDispatch } from '../../../store/hooks';
import { timelineTexts as texts } from '../../../texts/report';
import { removeEvent } from '../model/edits';
import { describeEvent } from '../model/reportView';
import type { StepProps } from '../model/steps';

export const DuplicateFlag = ({
  open,
  apply,
  goTo,
  original,
  copy,
}: StepProps & PossibleDuplicate): ReactElement => {
  const dispatch = useStoreDispatch();
  // Keeping both changes no result, so it must not reopen the match or beat a correction.
  const keepBoth = (): void => {
    dispatch(
      save(
        'events',
        { ...copy, notDuplicate: true },
        { justAfterStored: true },
      ),
    );
    goTo(null);
  };
  const removeOne = (): void => {
    apply(removeEvent(open, copy));
    goTo(null);
  };
  return (
    <View
      role="group"
      aria-label={texts.duplicate}
      className="mb-2 rounded-2xl border border-amber bg-card px-3 pt-2"
    >
      <AppText weight="semibold" className="text-sm">
        {texts.duplicate}
      </AppText>
      <AppText className="text-[13px] text-muted">
        {texts.enteredTwice(describeEvent(original, open))}
      </AppText>
      <View className="flex-row flex-wrap justify-end">
        <Button variant="link" label={texts.keepBoth} onPress={keepBoth} />
        <Button variant="link" label={texts.removeOne} onPress={removeOne} />
      </View>
    </View>
  );
};
