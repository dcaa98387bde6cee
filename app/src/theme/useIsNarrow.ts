import { useWindowDimensions } from 'react-native';

/** True on the smallest phones, and on larger ones whose text is enlarged. */
export const useIsNarrow = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
};
