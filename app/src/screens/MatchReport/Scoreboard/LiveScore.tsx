import type { Score } from '@league/rules';
import {
  useEffect,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/Text/AppText';
import { announce } from '../../../device/announce';
import { useLeagueStore } from '../../../store/hooks';
import { selectMatch } from '../../../store/selectors';
import { reportTexts, scoreText } from '../../../texts/report';
import type { ReportView } from '../model/reportView';

/** Widths of the score's characters, in font sizes. */
const DIGIT = 0.7;
const DASH = 0.6;

interface LiveScoreProps {
  view: ReportView;
  /** Set in the editor, where the score follows the store a frame ahead of `view`. */
  matchId: string | undefined;
  fontSize: number;
}

export const LiveScore = ({
  view: { teams, match },
  matchId,
  fontSize,
}: LiveScoreProps): ReactElement => {
  const store = useLeagueStore();
  const score =
    useSyncExternalStore(store.subscribeAtOnce, () =>
      selectMatch(store.getState(), matchId),
    ) ?? match;
  const inWords = (goals: Score): string =>
    reportTexts.spokenScore(teams.home.name, teams.away.name, goals);
  // Said once the score is painted.
  const spoken = inWords(match);
  const lastSpoken = useRef(spoken);
  useEffect(() => {
    if (lastSpoken.current !== spoken) {
      lastSpoken.current = spoken;
      announce(spoken);
    }
  }, [spoken]);

  const text = scoreText(score);
  // A box of its own size, so that a goal lays out nothing else.
  const height = Math.round(fontSize * 1.15);
  const box = {
    width: Math.ceil(((text.length - 1) * DIGIT + DASH) * fontSize),
    height,
  };
  return (
    <View style={box}>
      <AppText
        tabular
        testID="score"
        role="heading"
        aria-level={2}
        aria-label={inWords(score)}
        weight="bold"
        allowFontScaling={false}
        style={[styles.score, box, { fontSize, lineHeight: height }]}
      >
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  score: {
    position: 'absolute',
    top: 0,
    left: 0,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
