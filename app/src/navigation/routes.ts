import type { LimitName, RankingCategory, RankingScope } from '@league/rules';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ShareSubject =
  | { kind: 'table'; championshipId: string; day?: string }
  | {
      kind: 'ranking';
      groupId: string;
      category: RankingCategory;
      scope: RankingScope;
    }
  | { kind: 'player'; athleteId: string }
  | { kind: 'result'; matchId: string };

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email?: string } | undefined;
  ResetCode: { email: string };
  ResetLink: { token: string };
  ConfirmAddress: undefined;
  RenewSession: undefined;
  Groups: undefined;
  GroupEditor: { groupId?: string } | undefined;
  Group: { groupId: string };
  TeamEditor: { groupId: string; teamId?: string };
  AthleteEditor: { groupId: string; athleteId?: string; teamId?: string };
  AthleteProfile: { athleteId: string };
  ChampionshipEditor: { groupId: string; championshipId?: string };
  Championship: { championshipId: string };
  DayTable: { championshipId: string; day: string };
  TeamSeason: { championshipId: string; teamId: string };
  AdjustmentEditor: {
    championshipId: string;
    teamId: string;
    adjustmentId?: string;
  };
  MatchEditor: { championshipId: string; matchId?: string };
  /** `after` is the game whose Next began this one. */
  MatchReport: { matchId: string; after?: string; wasFixture?: boolean };
  DayTeams: { championshipId: string; day?: string };
  ResultEntry: { matchId: string; after?: string };
  SharePreview: { subject: ShareSubject };
  Subscription: { limit?: LimitName; groupId?: string } | undefined;
  Settings: undefined;
  NeedsAttention: undefined;
  MatchLink: { shareToken: string };
  Invite: { token: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
