import { TOTAL_NAMES } from '@league/cards';
import type { AthleteTotals, Career } from '@league/rules';
import chunk from 'lodash-es/chunk.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Layout/Card';
import { Row } from '../../components/Layout/Row';
import { AppText, type AppTextProps } from '../../components/Text/AppText';
import { SectionTitle } from '../../components/Text/Heading';
import { profileTexts as texts } from '../../texts/share';

const FIGURES = Object.keys(texts.columns) as (keyof AthleteTotals)[];

const Cell = (props: AppTextProps): ReactElement => (
  <AppText
    tabular
    role="cell"
    maxFontSizeMultiplier={1.15}
    className="flex-1 text-center text-[13px]"
    {...props}
  />
);

const YearCell = ({ style, ...props }: AppTextProps): ReactElement => (
  <AppText
    tabular
    role="cell"
    maxFontSizeMultiplier={1.15}
    className="w-11"
    style={style}
    {...props}
  />
);

const YearTable = ({ years }: Pick<Career, 'years'>): ReactElement => (
  <View role="table" aria-label={texts.byYear}>
    <View role="row" className="flex-row py-1.5">
      <YearCell role="columnheader" className="text-xs text-muted">
        {texts.year}
      </YearCell>
      {FIGURES.map(figure => (
        <Cell
          key={figure}
          role="columnheader"
          aria-label={TOTAL_NAMES[figure]}
          className="flex-1 text-center text-xs text-muted"
        >
          {texts.columns[figure]}
        </Cell>
      ))}
    </View>
    {years.map(totals => (
      <View
        key={totals.year}
        role="row"
        className="flex-row border-t border-line py-3"
      >
        <YearCell weight="semibold" className="text-[13px] text-gold">
          {totals.year}
        </YearCell>
        {FIGURES.map(figure => (
          <Cell key={figure}>{totals[figure]}</Cell>
        ))}
      </View>
    ))}
  </View>
);

export const CareerTotals = ({ totals, years }: Career): ReactElement => (
  <>
    <SectionTitle>{texts.career}</SectionTitle>
    {chunk(FIGURES, 3).map(row => (
      <Row key={row[0]} className="mb-2">
        {row.map(figure => (
          <Card
            key={figure}
            accessible
            role="group"
            aria-label={`${TOTAL_NAMES[figure]}: ${totals[figure]}`}
            className="flex-1 items-center px-1 py-2.5"
          >
            <AppText tabular weight="bold" className="text-xl">
              {totals[figure]}
            </AppText>
            <AppText className="text-center text-xs text-amber">
              {TOTAL_NAMES[figure]}
            </AppText>
          </Card>
        ))}
      </Row>
    ))}
    <SectionTitle>{texts.byYear}</SectionTitle>
    {years.length > 0 ? (
      <YearTable years={years} />
    ) : (
      <AppText className="text-sm text-muted">{texts.noMatches}</AppText>
    )}
  </>
);
