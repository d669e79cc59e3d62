import { focusManager, QueryObserver } from '@tanstack/react-query';
import type { Schemas } from '@/types/api';
import { heldCredentials } from '../auth/credentials';
import { POLL_EVERY_MS } from '../queries/live';
import { queryClient } from '../queries/queryClient';
import { acknowledge, inboxQuery, storeDeviceToken } from './inbox';
import type { PushHandler, PushMessage, PushService } from './pushService';

export const TEST_MESSAGE_EVERY_MS = 15 * 60_000;

/**
 * Push without a vendor: it asks the server while the app is in front, and at once on its return.
 * The server keeps a notification until it is acknowledged, so a closed app catches up.
 */
export function createPollingPush({ sendsTests }: { sendsTests: boolean }): PushService {
  const handlers = new Set<PushHandler>();
  const delivered = new Set<string>();
  const isHeard = () => handlers.size > 0 && focusManager.isFocused();
  const emit = (messages: PushMessage[]) => handlers.forEach((handler) => handler(messages));

  async function deliver(notifications: Schemas['Notification'][]) {
    if (notifications.length === 0 || !isHeard()) return;
    const fresh = notifications.filter(({ id }) => !delivered.has(id));
    fresh.forEach(({ id }) => delivered.add(id));
    if (fresh.length > 0) emit(fresh);
    await acknowledge(notifications.map(({ id }) => id));
  }

  return {
    register(userId) {
      let isTokenStored = false;
      async function storeToken() {
        const token = heldCredentials()?.deviceToken;
        if (isTokenStored || !token) return;
        await storeDeviceToken(userId, token);
        isTokenStored = true;
      }

      const polled = { ...inboxQuery, refetchInterval: POLL_EVERY_MS };
      const stopPolling = new QueryObserver(queryClient, polled).subscribe((inbox) => {
        if (!inbox.isSuccess || inbox.isFetching) return;
        // Whichever fails is tried again with the next answer.
        void Promise.allSettled([storeToken(), deliver(inbox.data.notifications)]);
      });
      const sendTest = () => isHeard() && emit([{ kind: 'test', challenge: null }]);
      const testTimer = sendsTests ? setInterval(sendTest, TEST_MESSAGE_EVERY_MS) : undefined;
      return () => {
        stopPolling();
        clearInterval(testTimer);
      };
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
