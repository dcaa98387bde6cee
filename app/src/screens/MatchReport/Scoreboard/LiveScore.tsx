import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/Text/AppText';
import { announce } from '../../../device/announce';
import { reportTexts, scoreText } from '../../../texts/report';
import type { ReportView } from '../model/reportView';

/** The report as of the last tap, which the rest of the editor has yet to catch up with. */
export const LatestReport = createContext<ReportView | null>(null);

export const LiveScore = ({
  view,
  isShort,
}: {
  view: ReportView;
  isShort: boolean;
}): ReactElement => {
  const { teams, report } = useContext(LatestReport) ?? view;
  const spoken = reportTexts.spokenScore(
    teams.home.name,
    teams.away.name,
    report,
  );
  const lastSpoken = useRef(spoken);
  useEffect(() => {
    if (lastSpoken.current !== spoken) {
      lastSpoken.current = spoken;
      announce(spoken);
    }
  }, [spoken]);

  return (
    <AppText
      tabular
      testID="score"
      role="heading"
      aria-level={2}
      aria-label={spoken}
      weight="bold"
      maxFontSizeMultiplier={1.2}
      style={isShort ? styles.short : styles.tall}
    >
      {scoreText(report)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  short: { fontSize: 32, lineHeight: 36 },
  tall: { fontSize: 46, lineHeight: 54 },
});
