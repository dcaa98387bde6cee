import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { serverAddress } from '../device/serverAddress';
import type { Routes } from './routes';

/** The browser build lives under this path, since `/m/…` is the server's own page. */
const BROWSER_BASE = '/app';

const screens: NonNullable<LinkingOptions<Routes>['config']>['screens'] = {
  MatchLink: 'm/:shareToken',
  Invite: 'invite/:token',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  PasswordReset: 'password-reset',
  ResetCode: 'password-reset/:email',
  ResetLink: 'reset/:token',
  ConfirmAddress: 'confirm-address',
  RenewSession: 'sign-in-again',
  Groups: 'groups',
  GroupEditor: 'group-editor',
  Group: 'groups/:groupId',
  TeamEditor: 'groups/:groupId/team',
  AthleteEditor: 'groups/:groupId/athlete',
  ChampionshipEditor: 'groups/:groupId/championship',
  AthleteProfile: 'athletes/:athleteId',
  Championship: 'championships/:championshipId',
  DayTable: 'championships/:championshipId/table/:day',
  TeamSeason: 'championships/:championshipId/teams/:teamId',
  AdjustmentEditor: 'championships/:championshipId/teams/:teamId/adjustment',
  MatchEditor: 'championships/:championshipId/match',
  MatchReport: 'matches/:matchId',
  DayTeams: 'championships/:championshipId/teams',
  ResultEntry: 'matches/:matchId/result',
  SharePreview: {
    path: 'share/:subject',
    stringify: { subject: ({ kind }) => kind },
  },
  Subscription: 'subscription',
  Settings: 'settings',
  NeedsAttention: 'needs-attention',
};

/** A link opens its screen on top of `firstScreen`, so that Back stays in the app. */
export const linksOver = (
  firstScreen: 'Groups' | 'SignIn',
): LinkingOptions<Routes> => ({
  prefixes: ['leaguemanager://', serverAddress],
  // The library's own stops waiting after 150 ms, which a starting phone can take.
  getInitialURL: () => Linking.getInitialURL(),
  config: { initialRouteName: firstScreen, screens },
  getPathFromState: (state, config) =>
    BROWSER_BASE + getPathFromState(state, config),
  getStateFromPath: (path, config) => {
    const state = getStateFromPath(
      path.startsWith(`${BROWSER_BASE}/`)
        ? path.slice(BROWSER_BASE.length)
        : path,
      config,
    );
    // A preview's address does not say what to draw.
    if (!state || state.routes.some(({ name }) => name === 'SharePreview')) {
      return undefined;
    }
    // A route's own `path`, which has lost the base, would go back into the address bar.
    return {
      ...state,
      routes: state.routes.map(({ name, params }) => ({ name, params })),
    };
  },
});
