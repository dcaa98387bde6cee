import { APP_NAME } from '@league/cards';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { PanelHost } from '../components/Layout/PanelHost';
import { ConfirmAddressScreen } from '../screens/Account/ConfirmAddressScreen';
import {
  PasswordResetScreen,
  ResetCodeScreen,
} from '../screens/Account/PasswordResetScreen';
import { ResetLinkScreen } from '../screens/Account/ResetLinkScreen';
import { AccountSignInScreen } from '../screens/Account/AccountSignInScreen';
import { AccountSignUpScreen } from '../screens/Account/AccountSignUpScreen';
import { AthleteEditorScreen } from '../screens/Athlete/AthleteEditorScreen';
import { AthleteProfileScreen } from '../screens/AthleteProfile/AthleteProfileScreen';
import { ChampionshipScreen } from '../screens/Championship/ChampionshipScreen';
import { ChampionshipEditorScreen } from '../screens/Championship/ChampionshipEditorScreen';
import { GroupScreen } from '../screens/Groups/GroupScreen';
import { GroupEditorScreen } from '../screens/Groups/GroupEditorScreen';
import { GroupsScreen } from '../screens/Groups/GroupsScreen';
import { MatchEditorScreen } from '../screens/Match/MatchEditorScreen';
import { DayTableScreen } from '../screens/Matches/DayTableScreen';
import { DayTeamsScreen } from '../screens/MatchDay/DayTeams/DayTeamsScreen';
import { ResultEntryScreen } from '../screens/MatchDay/Result/ResultEntryScreen';
import { MatchLinkScreen } from '../screens/MatchLink/MatchLinkScreen';
import { MatchReportScreen } from '../screens/MatchReport/MatchReportScreen';
import { SharePreviewScreen } from '../screens/Share/SharePreviewScreen';
import { InviteScreen } from '../screens/Members/InviteScreen';
import { AccountSettingsScreen } from '../screens/Settings/AccountSettingsScreen';
import { SubscriptionScreen } from '../screens/Subscription/SubscriptionScreen';
import { NeedsAttentionScreen } from '../screens/Sync/NeedsAttentionScreen';
import { TeamEditorScreen } from '../screens/Team/TeamEditorScreen';
import { AdjustmentEditorScreen } from '../screens/TeamSeason/AdjustmentEditorScreen';
import { TeamSeasonScreen } from '../screens/TeamSeason/TeamSeasonScreen';
import { useStoreSelector } from '../store/hooks';
import { selectSessionPhase, selectUser } from '../store/selectors';
import { colors } from '../theme';
import { linksOver } from '../navigation/links';
import type { Routes } from '../navigation/routes';
import { useAccountSwitch } from './useAccountSwitch';
import { useAddressPrompt } from './useAddressPrompt';
import { useReachedLimit } from './useReachedLimit';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen },
};
const DOCUMENT_TITLE = { formatter: (): string => APP_NAME };

const withPanels = ({ children }: { children: ReactElement }): ReactElement => (
  <PanelHost>{children}</PanelHost>
);

export const Navigator = (): ReactElement => {
  const signedIn = useStoreSelector(state => selectUser(state) !== null);
  const phase = useStoreSelector(selectSessionPhase);
  const firstScreen = signedIn ? 'Groups' : 'SignIn';
  const linking = useMemo(() => linksOver(firstScreen), [firstScreen]);
  const container = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  useAddressPrompt(container);
  useReachedLimit(container, isReady);
  useAccountSwitch();
  return (
    <NavigationContainer
      ref={container}
      onReady={() => setReady(true)}
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator
        screenLayout={withPanels}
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
            <Stack.Screen name="DayTable" component={DayTableScreen} />
            <Stack.Screen name="TeamSeason" component={TeamSeasonScreen} />
            <Stack.Screen
              name="AdjustmentEditor"
              component={AdjustmentEditorScreen}
            />
            <Stack.Screen name="MatchEditor" component={MatchEditorScreen} />
            <Stack.Screen name="MatchReport" component={MatchReportScreen} />
            <Stack.Screen name="DayTeams" component={DayTeamsScreen} />
            <Stack.Screen name="ResultEntry" component={ResultEntryScreen} />
            <Stack.Screen
              name="AthleteProfile"
              component={AthleteProfileScreen}
            />
            <Stack.Screen name="SharePreview" component={SharePreviewScreen} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
            <Stack.Screen name="Settings" component={AccountSettingsScreen} />
            <Stack.Screen
              name="ConfirmAddress"
              component={ConfirmAddressScreen}
            />
          </Stack.Group>
        ) : (
          <Stack.Screen name="SignIn" component={AccountSignInScreen} />
        )}
        {phase === 'expired' && (
          <Stack.Screen name="RenewSession" component={AccountSignInScreen} />
        )}
        {phase !== 'active' && (
          <Stack.Group>
            <Stack.Screen name="SignUp" component={AccountSignUpScreen} />
            <Stack.Screen
              name="PasswordReset"
              component={PasswordResetScreen}
            />
            <Stack.Screen name="ResetCode" component={ResetCodeScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="ResetLink" component={ResetLinkScreen} />
        <Stack.Screen name="MatchLink" component={MatchLinkScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
