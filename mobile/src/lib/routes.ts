import type { EventKind, Machine } from '@erg/core/race/event';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';

/** A gym's review work, or without `gymId` the platform's. */
type ReviewScope = { gymId?: string } | undefined;

export type TabRoutes = { Ladders: undefined; Challenges: undefined; Profile: undefined };

/** Parameters show in the browser's address bar, so they hold ids and never personal data. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without a ladder it is "My standings". */
  Standings: { ladderId?: string } | undefined;
  ChallengeCreate: { ladderId: string; entryId: string };
  ChallengeDetail: { challengeId: string };
  DisputeQueue: ReviewScope;
  /** A challenge, a time trial or practice. */
  ConnectMonitor:
    | { challengeId: string }
    | { ladderId: string }
    | { machine: Machine; eventKind: EventKind; eventValue: number };
  Race: undefined;
  RaceDiagnostics: { resultId: string };
  Practice: undefined;
  MyResults: undefined;
  ResultsReview: ReviewScope;
  WeighIn: { gymId?: string } | undefined;
  WeighInDetail: { weighInId: string };
  ReviewQueue: ReviewScope;
  ReviewWeighIn: { weighInId: string };
  Gyms: undefined;
  GymCreate: undefined;
  JoinByCode: undefined;
  GymAdmin: { gymId: string };
  GymLadderCreate: { gymId: string };
  ProfileEdit: undefined;
  AccountDeletion: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StaticScreenProps<Routes[Name]>;
