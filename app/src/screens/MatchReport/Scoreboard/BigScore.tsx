import type { Score } from '@league/rules';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/Text/AppText';
import { afterPaint } from '../../../device/afterPaint';
import { announce } from '../../../device/announce';
import { reportTexts, scoreText } from '../../../texts/report';
import type { ReportView } from '../model/reportView';
import { useIsShort } from '../useIsShort';

/** Widths of the score's characters, in font sizes. */
const DIGIT = 0.7;
const DASH = 0.6;

interface BigScoreProps extends Pick<ReportView, 'teams'> {
  score: Score;
}

export const BigScore = ({ teams, score }: BigScoreProps): ReactElement => {
  const fontSize = useIsShort() ? 32 : 46;
  const spoken = reportTexts.spokenScore(
    teams.home.name,
    teams.away.name,
    score,
  );
  const lastSpoken = useRef(spoken);
  useEffect(() => {
    if (lastSpoken.current !== spoken) {
      lastSpoken.current = spoken;
      afterPaint(() => announce(spoken));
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
        aria-label={spoken}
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
