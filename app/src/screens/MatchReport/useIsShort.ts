import { useWindowDimensions } from 'react-native';

/** True where the report must save height: on small phones, and with enlarged text. */
export const useIsShort = (): boolean => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 700;
};
