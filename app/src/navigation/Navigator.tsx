import { APP_NAME } from '@league/cards';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { SheetHost } from '../components/Layout/SheetHost';
import { PasswordReset } from '../screens/Account/PasswordReset';
import { SignIn } from '../screens/Account/SignIn';
import { SignUp } from '../screens/Account/SignUp';
import { AthleteEditorScreen } from '../screens/Athlete/AthleteEditorScreen';
import { AthleteProfile } from '../screens/AthleteProfile/AthleteProfile';
import { ChampionshipScreen } from '../screens/Championship/ChampionshipScreen';
import { ChampionshipEditorScreen } from '../screens/Championship/ChampionshipEditorScreen';
import { GroupScreen } from '../screens/Groups/GroupScreen';
import { GroupEditorScreen } from '../screens/Groups/GroupEditorScreen';
import { GroupsScreen } from '../screens/Groups/GroupsScreen';
import { MatchEditorScreen } from '../screens/Match/MatchEditorScreen';
import { MatchLink } from '../screens/MatchLink/MatchLink';
import { MatchReportEditor } from '../screens/MatchReport/MatchReportEditor';
import { SharePreview } from '../screens/Share/SharePreview';
import { InviteLink } from '../screens/Members/InviteLink';
import { Settings } from '../screens/Settings/Settings';
import { Subscription } from '../screens/Subscription/Subscription';
import { NeedsAttentionScreen } from '../screens/Sync/NeedsAttentionScreen';
import { TeamEditorScreen } from '../screens/Team/TeamEditorScreen';
import { useStoreSelector } from '../store/hooks';
import { selectSessionPhase, selectUser } from '../store/selectors';
import { colors } from '../theme';
import { linksOver } from './links';
import type { Routes } from './routes';
import { useReachedLimit } from './useReachedLimit';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen },
};
const DOCUMENT_TITLE = { formatter: (): string => APP_NAME };

const withSheets = ({ children }: { children: ReactElement }): ReactElement => (
  <SheetHost>{children}</SheetHost>
);

export const Navigator = (): ReactElement => {
  const signedIn = useStoreSelector(state => selectUser(state) !== null);
  const phase = useStoreSelector(selectSessionPhase);
  const firstScreen = signedIn ? 'Groups' : 'SignIn';
  const linking = useMemo(() => linksOver(firstScreen), [firstScreen]);
  const container = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  useReachedLimit(container, isReady);
  return (
    <NavigationContainer
      ref={container}
      onReady={() => setReady(true)}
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
            <Stack.Screen name="Groups" component={GroupsScreen} />
            <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
            <Stack.Screen name="Group" component={GroupScreen} />
            <Stack.Screen name="TeamEditor" component={TeamEditorScreen} />
            <Stack.Screen
              name="AthleteEditor"
              component={AthleteEditorScreen}
            />
            <Stack.Screen
              name="ChampionshipEditor"
              component={ChampionshipEditorScreen}
            />
            <Stack.Screen name="Championship" component={ChampionshipScreen} />
            <Stack.Screen
              name="NeedsAttention"
              component={NeedsAttentionScreen}
            />
            <Stack.Screen name="MatchEditor" component={MatchEditorScreen} />
            <Stack.Screen name="MatchReport" component={MatchReportEditor} />
            <Stack.Screen name="AthleteProfile" component={AthleteProfile} />
            <Stack.Screen name="SharePreview" component={SharePreview} />
            <Stack.Screen name="Subscription" component={Subscription} />
            <Stack.Screen name="Settings" component={Settings} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignIn} />
            <Stack.Screen name="SignUp" component={SignUp} />
          </Stack.Group>
        )}
        {phase === 'expired' && (
          <Stack.Screen name="RenewSession" component={SignIn} />
        )}
        {phase !== 'active' && (
          <Stack.Screen name="PasswordReset" component={PasswordReset} />
        )}
        <Stack.Screen name="MatchLink" component={MatchLink} />
        <Stack.Screen name="Invite" component={InviteLink} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
