import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { MissingScreen } from '../components/Feedback/MissingScreen';
import { SheetHost } from '../components/Layout/SheetHost';
import { commonTexts } from '../texts/common';
import { colors } from '../theme';
import { linksOver } from './links';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen },
};
const DOCUMENT_TITLE = { formatter: (): string => commonTexts.appName };

const withSheets = ({ children }: { children: ReactElement }): ReactElement => (
  <SheetHost>{children}</SheetHost>
);

export const Navigator = (): ReactElement => {
  const signedIn = false;
  const firstScreen = signedIn ? 'Groups' : 'SignIn';
  const linking = useMemo(() => linksOver(firstScreen), [firstScreen]);
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator
        screenLayout={withSheets}
        screenOptions={{ headerShown: false }}
      >
        {signedIn ? (
          <Stack.Group>
            <Stack.Screen name="Groups" component={MissingScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={MissingScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
