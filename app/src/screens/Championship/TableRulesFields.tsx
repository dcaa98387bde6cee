import { TIEBREAK_ORDERS } from '@league/rules';
import { memo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField, optionsFrom } from '../../components/Input/Choices';
import { NumberField } from '../../components/Input/TextField';
import { Row } from '../../components/Layout/Row';
import { tableRulesTexts as texts } from '../../texts/rulings';
import { standingsTexts } from '../../texts/table';
import type {
  ChampionshipValues,
  ParsedChampionship,
} from './championshipForm';

/** The tiebreak order and the suspensions. */
export const TableRulesFields = memo(
  ({
    control,
  }: {
    control: Control<ChampionshipValues, unknown, ParsedChampionship>;
  }): ReactElement => {
    const tiebreak = useWatch({ control, name: 'tiebreak' });
    return (
      <>
        <ChoiceField
          control={control}
          name="tiebreak"
          label={texts.tiebreak}
          hint={standingsTexts.order(TIEBREAK_ORDERS[tiebreak])}
          options={optionsFrom(texts.tiebreaks)}
        />
        <Row>
          {(['redBanMatches', 'yellowsPerBan'] as const).map(name => (
            <NumberField
              key={name}
              control={control}
              name={name}
              className="flex-1"
              placeholder={texts.off}
              {...texts[name]}
            />
          ))}
        </Row>
      </>
    );
  },
);
