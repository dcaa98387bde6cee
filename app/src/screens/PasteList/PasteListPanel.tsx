import { dotted } from '@league/cards';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { useLongSave, useSaveAll } from '../../components/Form/useSaveAll';
import { useUnsavedPanel } from '../../components/Form/useUnsavedPanel';
import { Choices, optionsFrom } from '../../components/Input/Choices';
import { Field } from '../../components/Input/Field';
import { Input } from '../../components/Input/Input';
import { Panel } from '../../components/Layout/Panel';
import { List } from '../../components/List/List';
import { AppText } from '../../components/Text/AppText';
import { useAppNavigation } from '../../navigation/hooks';
import { commonIds } from '../../store/actions/commonIds';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { pasteTexts as texts } from '../../texts/pasteList';
import { listWrites, type NamedAthlete } from './listWrites';
import { planList } from './planList';
import { PreviewRow } from './PreviewRow';
import type { Numbering } from './reading/rows';
import { useListContext } from './useListContext';

const NUMBERINGS = optionsFrom(texts.numberings);

interface PasteListPanelProps {
  groupId: string;
  /** For a caller that adds them to something of its own: all that the list names, new or not. */
  onNamed?: (named: NamedAthlete[]) => void;
  onClose: () => void;
}

export const PasteListPanel = ({
  groupId,
  onNamed,
  onClose,
}: PasteListPanelProps): ReactElement => {
  const { navigate } = useAppNavigation();
  const dispatch = useStoreDispatch();
  const saveAll = useSaveAll(groupId);
  const { isSaving, showBusyThen } = useLongSave();
  const context = useListContext(groupId);
  const [text, setText] = useState('');
  const [numbering, setNumbering] = useState<Numbering>();
  const plan = useMemo(
    () => planList(text, context, numbering),
    [text, context, numbering],
  );
  const problems = plan.rows.filter(row => row.outcome === 'problem');
  const headings = plan.rows.filter(row => row.outcome === 'heading');
  const athletes = plan.rows.filter(row => 'listed' in row);
  const added = athletes.filter(row => row.outcome === 'new').length;
  const found = athletes.length - added;
  const count = onNamed ? added + found : added;
  const close = useUnsavedPanel(
    count + problems.length > 0 && !isSaving,
    onClose,
  );
  const meetsTier =
    context.mayAddTeams &&
    problems.some(row => row.detail === context.noTeamRoom);

  const add = (): void => {
    const { writes, named } = listWrites(
      plan,
      groupId,
      context.teams,
      dispatch(commonIds()),
    );
    if (!saveAll(writes)) {
      return;
    }
    if (onNamed) {
      onNamed(named);
    } else {
      const done = texts.added(added, problems.length);
      dispatch(showToast({ tone: 'success', text: done }));
    }
    onClose();
  };

  const summary = dotted(
    added > 0 && texts.counts.athletes(added),
    found > 0 && texts.counts.found(found),
    plan.newTeams.size > 0 && texts.counts.teams(plan.newTeams.size),
    problems.length > 0 && texts.counts.problems(problems.length),
    headings.length > 0 && texts.counts.headings(headings.length),
  );
  const header = (
    <>
      <Field label={texts.list} error={plan.refusal} className="mb-3">
        <Input
          autoFocus
          multiline
          label={texts.list}
          placeholder={texts.example}
          invalid={plan.refusal !== undefined}
          onChangeText={setText}
        />
      </Field>
      {plan.numbering && (
        <Field label={texts.numbers} className="mb-3">
          <Choices
            label={texts.numbers}
            options={NUMBERINGS}
            value={plan.numbering}
            onChange={setNumbering}
          />
        </Field>
      )}
      <AppText role="status" weight="semibold" className="mb-2 text-sm">
        {summary}
      </AppText>
      {meetsTier && (
        <Button
          variant="link"
          label={texts.seeTiers}
          onPress={() => navigate('Subscription', { limit: 'teams', groupId })}
        />
      )}
    </>
  );

  return (
    <Panel
      fills
      title={texts.open}
      footer={
        <Button
          label={texts.add(count)}
          busy={isSaving}
          disabled={count === 0}
          onPress={() => showBusyThen(add)}
        />
      }
      onClose={close}
    >
      <List
        data={[...problems, ...athletes, ...headings]}
        ListHeaderComponent={header}
        renderItem={({ item }) => <PreviewRow row={item} />}
      />
    </Panel>
  );
};
