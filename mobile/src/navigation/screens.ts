import type { ParseKeys } from 'i18next';
import { ChallengeDetailScreen } from '@/features/challenges/screens/ChallengeDetailScreen';
import { ConnectMonitorScreen } from '@/features/connect/screens/ConnectMonitorScreen';
import { RaceDiagnosticsScreen } from '@/features/diagnostics/screens/RaceDiagnosticsScreen';
import { DisputeQueueScreen } from '@/features/disputes/screens/DisputeQueueScreen';
import { GymAdminScreen } from '@/features/gyms/screens/GymAdminScreen';
import { GymCreateScreen } from '@/features/gyms/screens/GymCreateScreen';
import { GymLadderCreateScreen } from '@/features/gyms/screens/GymLadderCreateScreen';
import { JoinByCodeScreen } from '@/features/gyms/screens/JoinByCodeScreen';
import { MyGymsScreen } from '@/features/gyms/screens/MyGymsScreen';
import { ChallengeCreateScreen } from '@/features/ladders/screens/ChallengeCreateScreen';
import { StandingsScreen } from '@/features/ladders/screens/StandingsScreen';
import { AccountDeletionScreen } from '@/features/profile/screens/AccountDeletionScreen';
import { ProfileEditScreen } from '@/features/profile/screens/ProfileEditScreen';
import { PracticeScreen } from '@/features/race/screens/PracticeScreen';
import { RaceScreen } from '@/features/race/screens/RaceScreen';
import { MyResultsScreen } from '@/features/results/screens/MyResultsScreen';
import { ResultsReviewScreen } from '@/features/results/screens/ResultsReviewScreen';
import { ReviewQueueScreen } from '@/features/review/screens/ReviewQueueScreen';
import { ReviewWeighInScreen } from '@/features/review/screens/ReviewWeighInScreen';
import { WeighInDetailScreen } from '@/features/weighIn/screens/WeighInDetailScreen';
import { WeighInScreen } from '@/features/weighIn/screens/WeighInScreen';
import { i18n } from '@/lib/i18n';
import { Tabs } from './Tabs';

const at = <Screen, Link>(linking: Link, screen: Screen, title: ParseKeys) => ({
  screen,
  linking,
  options: { title: i18n.t(title) },
});

/** Every screen of the signed-in app, with its address and the title in its header. */
export const screens = {
  Tabs: { screen: Tabs, options: { headerShown: false } },
  Standings: at('standings/:ladderId?', StandingsScreen, 'ladders.standings.title'),
  ChallengeCreate: at(
    'standings/:ladderId/challenge/:entryId',
    ChallengeCreateScreen,
    'ladders.create.title',
  ),
  ChallengeDetail: at('challenges/:challengeId', ChallengeDetailScreen, 'challenges.title'),

  ConnectMonitor: at(
    { path: 'connect', parse: { eventValue: Number } },
    ConnectMonitorScreen,
    'connect.title',
  ),
  Race: {
    screen: RaceScreen,
    linking: 'race',
    options: { title: i18n.t('race.title'), headerShown: false, gestureEnabled: false },
  },
  RaceDiagnostics: at('results/:resultId', RaceDiagnosticsScreen, 'diagnostics.title'),
  Practice: at('practice', PracticeScreen, 'race.practice.title'),
  MyResults: at('results', MyResultsScreen, 'diagnostics.results.title'),

  ProfileEdit: at('profile/edit', ProfileEditScreen, 'profile.edit'),
  AccountDeletion: at('profile/delete', AccountDeletionScreen, 'profile.deletion.title'),
  WeighIn: at('weigh-in', WeighInScreen, 'weighIn.title'),
  WeighInDetail: at('weigh-in/:weighInId', WeighInDetailScreen, 'weighIn.detail.title'),

  Gyms: at('gyms', MyGymsScreen, 'gyms.title'),
  GymCreate: at('gyms/new', GymCreateScreen, 'gyms.create.title'),
  JoinByCode: at('gyms/join', JoinByCodeScreen, 'gyms.join.title'),
  GymAdmin: at('gyms/:gymId', GymAdminScreen, 'gyms.admin.title'),
  GymLadderCreate: at('gyms/:gymId/new-ladder', GymLadderCreateScreen, 'gyms.ladder.title'),

  ReviewQueue: at('review/weigh-ins', ReviewQueueScreen, 'review.title'),
  ReviewWeighIn: at('review/weigh-ins/:weighInId', ReviewWeighInScreen, 'review.decisionTitle'),
  DisputeQueue: at('review/disputes', DisputeQueueScreen, 'disputes.title'),
  ResultsReview: at('review/results', ResultsReviewScreen, 'diagnostics.review.title'),
};
