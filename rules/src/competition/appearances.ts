import { readLineUp, type LineUpEntry } from '../match/lineUp';
import type { MatchReport } from '../match/report';
import type { MatchSheet } from '../records/types';

/** Who played in a finished match, and who was marked absent. Nobody plays in a walkover. */
export const readAppearances = (
  sheet: MatchSheet,
  report: MatchReport,
): LineUpEntry[] => {
  const isWalkover = sheet.match.award && report.timeline.length === 0;
  const lineUp = [...readLineUp(sheet, [], report).values()];
  return isWalkover ? lineUp.filter(entry => !entry.present) : lineUp;
};
