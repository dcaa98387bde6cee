import { CARD_SIZE } from '@league/cards';
import { PixelRatio } from 'react-native';

/** The size in points at which a card covers exactly its own number of this screen's pixels. */
export const cardLayoutSize = (): { width: number; height: number } => ({
  width: CARD_SIZE.width / PixelRatio.get(),
  height: CARD_SIZE.height / PixelRatio.get(),
});
