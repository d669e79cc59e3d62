import { discovery, exchangeCode, signInRequest, type Tokens } from './oauth';

const redirectUri = 'ergladder://signed-in';

export const needsHttps: boolean = false;

/** Opens the server's sign-in page. Null when the person closes it. */
export async function visitSignInPage(): Promise<Tokens | null> {
  const request = signInRequest(redirectUri);
  const result = await request.promptAsync(discovery, { preferEphemeralSession: true });
  if (result.type === 'error') throw new Error('The sign-in page refused the request.');
  if (result.type !== 'success') return null;
  return exchangeCode(result.params.code ?? '', request.codeVerifier ?? '', redirectUri);
}

/** On a phone the visit ends inside `visitSignInPage`, so a launch has none to finish. */
export const finishSignInVisit = (): Promise<Tokens | null> => Promise.resolve(null);
