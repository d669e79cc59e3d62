import { GymAdminScreen } from '@/features/gyms/screens/GymAdminScreen';
import { GymCreateScreen } from '@/features/gyms/screens/GymCreateScreen';
import { GymLadderCreateScreen } from '@/features/gyms/screens/GymLadderCreateScreen';
import { MyGymsScreen } from '@/features/gyms/screens/MyGymsScreen';
import { JoinByCodeScreen } from '@/features/gyms/screens/JoinByCodeScreen';
import { ReviewQueueScreen } from '@/features/review/screens/ReviewQueueScreen';
import { ReviewWeighInScreen } from '@/features/review/screens/ReviewWeighInScreen';
import { WeighInDetailScreen } from '@/features/weighIn/screens/WeighInDetailScreen';
import { WeighInScreen } from '@/features/weighIn/screens/WeighInScreen';
import { titled } from './titled';

/** Weigh-ins, their review, and the gyms that they can be sent to. */
export const weighInScreens = {
  WeighIn: { screen: WeighInScreen, linking: 'weigh-in', options: titled('weighIn.title') },
  WeighInDetail: {
    screen: WeighInDetailScreen,
    linking: 'weigh-in/:weighInId',
    options: titled('weighIn.detail.title'),
  },
  ReviewQueue: {
    screen: ReviewQueueScreen,
    linking: 'review/weigh-ins',
    options: titled('review.title'),
  },
  ReviewWeighIn: {
    screen: ReviewWeighInScreen,
    linking: 'review/weigh-ins/:weighInId',
    options: titled('review.decisionTitle'),
  },
  Gyms: { screen: MyGymsScreen, linking: 'gyms', options: titled('gyms.title') },
  GymCreate: { screen: GymCreateScreen, linking: 'gyms/new', options: titled('gyms.create.title') },
  JoinByCode: {
    screen: JoinByCodeScreen,
    linking: 'gyms/join',
    options: titled('gyms.join.title'),
  },
  GymAdmin: { screen: GymAdminScreen, linking: 'gyms/:gymId', options: titled('gyms.admin.title') },
  GymLadderCreate: {
    screen: GymLadderCreateScreen,
    linking: 'gyms/:gymId/new-ladder',
    options: titled('gyms.ladder.title'),
  },
};
