import { BackHandler } from 'react-native';

/** Takes Android's back button, until the function that it returns is called. */
export function takeBackKey(onBack: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}
