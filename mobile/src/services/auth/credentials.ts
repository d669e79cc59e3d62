import { TokenError } from 'expo-auth-session';
import { z } from 'zod';
import { secrets } from '@/lib/secrets';
import { useSession } from '@/store/session';
import { ApiProblem } from '../api/problem';
import { refreshTokens, tokensSchema } from './oauth';

const KEY = 'credentials.v1';
const RENEWAL_TIMEOUT_MS = 15_000;

const credentialsSchema = tokensSchema.extend({
  accountId: z.string(),
  /** Made at sign-in, so that it links no two accounts on one phone. */
  deviceToken: z.string(),
  isDemo: z.boolean(),
});

export type Credentials = z.infer<typeof credentialsSchema>;

let held: Credentials | null = null;
let renewal: Promise<void> | null = null;

export const heldCredentials = () => held;

async function readStored() {
  const stored = await secrets.read(KEY);
  return stored === null ? null : credentialsSchema.parse(JSON.parse(stored));
}

export async function loadCredentials() {
  held = await readStored();
  return held;
}

export async function keepCredentials(credentials: Credentials) {
  held = credentials;
  await secrets.write(KEY, JSON.stringify(credentials));
}

export async function dropCredentials(cause: 'none' | 'expired') {
  const dropped = held;
  held = null;
  useSession.setState({ status: 'signedOut', cause }, true);
  // Another browser tab may have signed in as someone else since.
  if ((await readStored())?.accountId === dropped?.accountId) await secrets.remove(KEY);
}

export function accessTokenOf(accountId: string | null) {
  if (held?.accountId !== accountId) throw ApiProblem.signedOut();
  return held.accessToken;
}

async function renew(stale: Credentials) {
  const stored = await readStored();
  if (stored?.accountId !== stale.accountId || !stored.refreshToken) {
    return dropCredentials('expired');
  }
  if (stored.accessToken !== stale.accessToken) {
    // Another browser tab renewed first, and a refresh token works only once.
    held = stored;
    return;
  }
  try {
    const { accessToken, refreshToken = stored.refreshToken } = await refreshTokens(
      stored.refreshToken,
    );
    if (held === stale) await keepCredentials({ ...stored, accessToken, refreshToken });
  } catch (error) {
    // Anything but the server's own "no" is a network fault, which must not sign anyone out.
    if (!(error instanceof TokenError && error.code.startsWith('invalid_'))) throw error;
    if (held === stale) await dropCredentials('expired');
  }
}

/** Replaces a refused access token, once for all callers, or else signs out. */
export async function renewAccessToken(refusedToken: string) {
  if (held?.accessToken !== refusedToken) return;
  let timer: ReturnType<typeof setTimeout> | undefined;
  renewal ??= Promise.race([
    renew(held),
    new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(ApiProblem.unreachable()), RENEWAL_TIMEOUT_MS);
    }),
  ]).finally(() => {
    clearTimeout(timer);
    renewal = null;
  });
  await renewal;
}
