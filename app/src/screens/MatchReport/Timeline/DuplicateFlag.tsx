import type { MatchEvent } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { save } from '../../../store/actions/save';
import { useStoreDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/slices/toast';
import { checkTexts } from '../../../texts/checkResult';
import { timelineTexts as texts } from '../../../texts/report';
import { removeEvent } from '../model/edits';
import { describeEvent } from '../model/reportView';
import type { StepProps } from '../model/steps';
import { Flag } from './Flag';

interface DuplicateFlagProps extends StepProps {
  /** The one of the two to keep or remove: a held twin, or one that counts for now. */
  copy: MatchEvent;
  original?: MatchEvent;
}

export const DuplicateFlag = ({
  open,
  apply,
  goTo,
  copy,
  original = copy,
}: DuplicateFlagProps): ReactElement => {
  const dispatch = useStoreDispatch();
  // Settling a doubt is no correction, so it must not reopen the match or beat one.
  const settle = (verdict: Partial<MatchEvent>): void => {
    const refusal = dispatch(
      save('events', { ...copy, ...verdict }, { justAfterStored: true }),
    );
    if (refusal) {
      dispatch(showToast({ tone: 'error', text: refusal.message }));
    }
    goTo(null);
  };
  const removeOne = (): void => {
    if (copy.heldFor) {
      return settle({ deleted: true });
    }
    apply(removeEvent(open, copy));
    goTo(null);
  };
  const describe = copy.heldFor ? checkTexts.held : texts.enteredTwice;
  return (
    <Flag
      title={texts.duplicate}
      text={describe(describeEvent(original, open))}
    >
      <Button
        variant="link"
        label={texts.keepBoth}
        onPress={() => settle({ notDuplicate: true })}
      />
      <Button variant="link" label={texts.removeOne} onPress={removeOne} />
    </Flag>
  );
};
