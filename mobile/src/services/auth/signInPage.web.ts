import { serverUrl } from '@/lib/serverUrl';
import { discovery, exchangeCode, signInRequest, type Tokens } from './oauth';

const redirectUri = `${serverUrl}/signed-in`;
const VISIT_KEY = 'signInVisit';

/** Over plain HTTP beyond localhost, a browser withholds the hashing that signing in needs. */
export const needsHttps = !window.isSecureContext;

/** Leaves the app for the sign-in page, since phone browsers block pop-ups. */
export async function visitSignInPage(): Promise<Tokens | null> {
  const request = signInRequest(redirectUri);
  const url = await request.makeAuthUrlAsync(discovery);
  const visit = { state: request.state, verifier: request.codeVerifier ?? '' };
  sessionStorage.setItem(VISIT_KEY, new URLSearchParams(visit).toString());
  window.location.assign(url);
  return null;
}

/** Gives the tokens when this launch is the return from the sign-in page. */
export async function finishSignInVisit(): Promise<Tokens | null> {
  if (!window.location.href.startsWith(redirectUri)) return null;
  const answer = new URLSearchParams(window.location.search);
  const visit = new URLSearchParams(sessionStorage.getItem(VISIT_KEY) ?? '');
  sessionStorage.removeItem(VISIT_KEY);
  window.history.replaceState(null, '', '/');

  const code = answer.get('code');
  const verifier = visit.get('verifier');
  if (!code || !verifier || answer.get('state') !== visit.get('state')) {
    throw new Error('The answer does not belong to a sign-in that this tab began.');
  }
  return exchangeCode(code, verifier, redirectUri);
}
