import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from './routes';

export type Navigation = NativeStackNavigationProp<Routes>;

export const useAppNavigation = (): Navigation => useNavigation<Navigation>();

/** Goes back, or to the first screen when a link left nothing underneath. */
export const useGoBack = (): (() => void) => {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      const signedIn = navigation.getState().routeNames.includes('Groups');
      navigation.replace(signedIn ? 'Groups' : 'SignIn');
    }
  };
};
