export { contrast, readableTextOn } from './color';
export { CARD_SIZE, type Card } from './frame';
export { drawPlayerCard } from './playerCard';
export { drawRankingCard } from './rankingCard';
export { creditLines, readCredits } from './result/credits';
export { drawResultCard, resultTitleParts } from './result/resultCard';
export type { Crests } from './result/scoreboard';
export { drawTableCard } from './tableCard';
export { fitsWhole, textWidth } from './text/measure';
export { FONT_WEIGHTS } from './text/write';
export {
  adjustmentText,
  APP_NAME,
  awardText,
  dotted,
  figureText,
  kickoffText,
  pointsChangeText,
  resultText,
  signed,
  TOTAL_NAMES,
} from './texts';
export { default as tokens } from './tokens.json';
