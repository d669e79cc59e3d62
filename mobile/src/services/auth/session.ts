import { randomUUID } from 'expo-crypto';
import { currentAccountId, useSession } from '@/store/session';
import { answerOf, api, fetchWithToken } from '../api/client';
import { clearReads, restoreReads } from '../queries/diskCache';
import { meQuery } from '../queries/me';
import { queryClient } from '../queries/queryClient';
import {
  dropCredentials,
  heldCredentials,
  keepCredentials,
  loadCredentials,
  type Credentials,
} from './credentials';
import type { Tokens } from './oauth';
import { finishSignInVisit } from './signInPage';

function open({ accountId, isDemo }: Credentials) {
  useSession.setState({ status: 'signedIn', accountId, isDemo }, true);
}

export async function beginSession({ accessToken, refreshToken }: Tokens, isDemo = false) {
  const me = await answerOf(
    api.GET('/api/me', { fetch: (request) => fetchWithToken(request, accessToken) }),
  );
  const { accountId } = me;
  const credentials = { accountId, accessToken, refreshToken, isDemo, deviceToken: randomUUID() };
  await keepCredentials(credentials);
  await restoreReads(accountId);
  queryClient.setQueryData(meQuery.queryKey, me);
  open(credentials);
}

/** Runs once at launch, behind the splash screen. It needs no network to resume a session. */
export async function resumeSession() {
  useSession.subscribe((session) => {
    if (session.status === 'signedOut') void clearReads();
  });
  const [visit] = await Promise.allSettled([
    finishSignInVisit().then((tokens) => tokens && beginSession(tokens)),
  ]);
  if (currentAccountId()) return;
  // A keychain restored from another phone cannot be read; signing in again replaces it.
  const credentials = await loadCredentials().catch(() => null);
  if (credentials) {
    await restoreReads(credentials.accountId);
    open(credentials);
  } else {
    const cause = visit.status === 'rejected' ? 'signInFailed' : 'none';
    useSession.setState({ status: 'signedOut', cause }, true);
  }
}

/** Ends this device's tokens. Offline it still forgets them, and the device held the only copy. */
export async function signOut() {
  const credentials = heldCredentials();
  if (credentials && !credentials.isDemo) {
    const body = { deviceToken: credentials.deviceToken };
    await Promise.allSettled([api.POST('/api/sign-out', { body })]);
  }
  await dropCredentials('none');
}
