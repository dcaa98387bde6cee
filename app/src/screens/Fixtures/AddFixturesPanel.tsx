import { zodResolver } from '@hookform/resolvers/zod';
import { missingRounds, mostLegs, type Championship } from '@league/rules';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { useLongSave, useSaveAll } from '../../components/Form/useSaveAll';
import { useUnsavedPanel } from '../../components/Form/useUnsavedPanel';
import { ChoiceField } from '../../components/Input/Choices';
import { NumberField } from '../../components/Input/TextField';
import { Panel } from '../../components/Layout/Panel';
import { Row } from '../../components/Layout/Row';
import { Scroll } from '../../components/Layout/Scroll';
import { AppText } from '../../components/Text/AppText';
import { randomId } from '../../device/randomId';
import { useToday } from '../../device/useToday';
import { commonIds } from '../../store/actions/commonIds';
import type { DraftWrite } from '../../store/actions/save';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectChampionshipTeams, selectMatches } from '../../store/selectors';
import { showToast } from '../../store/slices/toast';
import { fixtureTexts as texts } from '../../texts/fixtures';
import { ClockField } from '../Match/ClockField';
import { DayField } from '../Match/DayField';
import { joinKickoff } from '../Match/typedKickoff';
import { fixturesForm, fixturesValues, roundDays } from './fixturesForm';

const MOST_FIXTURES = 2000;

const LEGS = [
  { value: 1, label: texts.once },
  { value: 2, label: texts.homeAndAway },
];

interface AddFixturesPanelProps {
  championship: Championship;
  onClose: () => void;
}

export const AddFixturesPanel = ({
  championship: { id, groupId, format },
  onClose,
}: AddFixturesPanelProps): ReactElement => {
  const dispatch = useStoreDispatch();
  const saveAll = useSaveAll(groupId);
  const { isSaving, showBusyThen } = useLongSave();
  const teams = useStoreSelector(state => selectChampionshipTeams(state, id));
  const matches = useStoreSelector(state => selectMatches(state, id));
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(fixturesForm),
    defaultValues: fixturesValues(matches, useToday()),
  });
  const close = useUnsavedPanel(formState.isDirty && !isSaving, onClose);
  const typed = useWatch({ control });
  const legs = typed.legs === 2 ? mostLegs(format) : 1;
  const rounds = useMemo(() => {
    const playing = teams.filter(team => !team.archived).map(team => team.id);
    return missingRounds(playing, matches, legs);
  }, [teams, matches, legs]);
  const count = rounds.flat().length;

  const submit = handleSubmit(values => {
    const commonId = dispatch(commonIds());
    const writes = roundDays(values, rounds.length).flatMap((day, round) => {
      const kickoff = joinKickoff(day, values.clock);
      return (rounds[round] ?? []).map((sides): DraftWrite => ({
        kind: 'matches',
        record: {
          ...sides,
          ...commonId('matches', id, sides.homeTeamId, sides.awayTeamId),
          shareToken: randomId(),
          championshipId: id,
          kickoff,
        },
      }));
    });
    if (saveAll(writes)) {
      dispatch(showToast({ tone: 'success', text: texts.added(count) }));
      onClose();
    }
  });

  const describe = (): string => {
    if (count === 0) {
      return texts.noneMissing;
    }
    if (count > MOST_FIXTURES) {
      return texts.tooMany(count, MOST_FIXTURES);
    }
    const { data } = fixturesForm.safeParse(typed);
    return data ? texts.span(roundDays(data, rounds.length)) : '';
  };

  return (
    <Panel
      title={texts.open}
      footer={
        <>
          <AppText role="status" className="min-h-[20px] text-sm">
            {describe()}
          </AppText>
          <Button
            label={texts.add(count)}
            busy={isSaving}
            disabled={count === 0 || count > MOST_FIXTURES}
            onPress={() => showBusyThen(submit)}
          />
        </>
      }
      onClose={close}
    >
      <Scroll>
        {mostLegs(format) > 1 && (
          <ChoiceField
            control={control}
            name="legs"
            label={texts.legs}
            options={LEGS}
          />
        )}
        <DayField control={control} name="day" label={texts.firstDate} />
        <Row>
          <ClockField control={control} name="clock" className="w-[40%]" />
          <NumberField
            control={control}
            name="interval"
            className="flex-1"
            label={texts.interval}
            selectTextOnFocus
          />
        </Row>
      </Scroll>
    </Panel>
  );
};
