import { NOTIFICATION_KINDS } from '@erg/core/people/notifications';
import { z } from 'zod';
import { done, endpoint, instant } from '../../http/endpoint';
import { ladderSummarySchema } from '../ladders/endpoints';

const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(NOTIFICATION_KINDS),
    createdAt: instant,
    challenge: z
      .object({ id: z.uuid(), opponentName: z.string(), ladder: ladderSummarySchema })
      .nullable(),
  })
  .meta({ id: 'Notification' });

export const registerDevice = endpoint('PUT', '/devices', {
  summary: "Store this device's token",
  body: z.object({ token: z.uuid(), platform: z.enum(['ios', 'android', 'web']) }),
  response: { 200: done },
});

export const listNotifications = endpoint('GET', '/notifications', {
  summary: 'Notifications not yet acknowledged, oldest first',
  response: {
    200: z
      .object({
        notifications: z.array(notificationSchema),
        /** Open challenges that wait for the caller to answer or to race. */
        waitingOnMe: z.int(),
        /** The caller's review queues that are not empty. `gymId` is null for the platform's. */
        toJudge: z.array(
          z.object({
            kind: z.enum(['weighIns', 'disputes']),
            gymId: z.uuid().nullable(),
            count: z.int(),
          }),
        ),
      })
      .meta({ id: 'Inbox' }),
  },
});

export const acknowledgeNotifications = endpoint('POST', '/notifications/acknowledge', {
  summary: 'Drop notifications that the app has shown',
  body: z.object({ ids: z.array(z.uuid()).max(100) }),
  response: { 200: done },
});
