import { awardText } from '@league/cards';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Feedback/Notice';
import { scoreText } from '../../../texts/report';
import { awardTexts as texts } from '../../../texts/rulings';
import type { ReportView } from '../model/reportView';

/** Says why the score is not that of the events. */
export const AwardNotice = ({
  view: { match, teams, report },
}: {
  view: ReportView;
}): ReactElement | null => {
  if (!match.award || match.status === 'cancelled') {
    return null;
  }
  const sentences = [
    `${awardText(match.award, teams)}.`,
    match.status !== 'finished' && texts.onceFinished,
    report.homeGoals + report.awayGoals > 0 &&
      texts.recorded(scoreText(report)),
  ];
  return (
    <Notice text={sentences.filter(Boolean).join(' ')} className="mb-2 py-2" />
  );
};
