import { RaceDiagnosticsScreen } from '@/features/diagnostics/screens/RaceDiagnosticsScreen';
import { PracticeScreen } from '@/features/race/screens/PracticeScreen';
import { RaceScreen } from '@/features/race/screens/RaceScreen';
import { MyResultsScreen } from '@/features/results/screens/MyResultsScreen';
import { ResultsReviewScreen } from '@/features/results/screens/ResultsReviewScreen';
import { titled } from './titled';

export const raceScreens = {
  Race: {
    screen: RaceScreen,
    linking: 'race',
    options: { ...titled('race.title'), headerShown: false, gestureEnabled: false },
  },
  RaceDiagnostics: {
    screen: RaceDiagnosticsScreen,
    linking: 'results/:resultId',
    options: titled('diagnostics.title'),
  },
  Practice: { screen: PracticeScreen, linking: 'practice', options: titled('race.practice.title') },
  MyResults: {
    screen: MyResultsScreen,
    linking: 'results',
    options: titled('diagnostics.results.title'),
  },
  ResultsReview: {
    screen: ResultsReviewScreen,
    linking: 'review/results',
    options: titled('diagnostics.review.title'),
  },
};
