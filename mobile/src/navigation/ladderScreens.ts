import { ChallengeDetailScreen } from '@/features/challenges/screens/ChallengeDetailScreen';
import { DisputeQueueScreen } from '@/features/disputes/screens/DisputeQueueScreen';
import { ChallengeCreateScreen } from '@/features/ladders/screens/ChallengeCreateScreen';
import { StandingsScreen } from '@/features/ladders/screens/StandingsScreen';
import { titled } from './titled';

export const ladderScreens = {
  Standings: {
    screen: StandingsScreen,
    linking: 'standings/:ladderId?',
    options: titled('ladders.standings.title'),
  },
  ChallengeCreate: {
    screen: ChallengeCreateScreen,
    linking: 'standings/:ladderId/challenge/:entryId',
    options: titled('ladders.create.title'),
  },
  ChallengeDetail: {
    screen: ChallengeDetailScreen,
    linking: 'challenges/:challengeId',
    options: titled('challenges.title'),
  },
  DisputeQueue: {
    screen: DisputeQueueScreen,
    linking: 'review/disputes',
    options: titled('disputes.title'),
  },
};
