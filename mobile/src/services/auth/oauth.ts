import { AuthRequest, exchangeCodeAsync, Prompt, refreshAsync } from 'expo-auth-session';
import { serverUrl } from '@/lib/serverUrl';

const clientId = 'erg-ladder-app';

export const discovery = {
  authorizationEndpoint: `${serverUrl}/api/auth/oauth2/authorize`,
  tokenEndpoint: `${serverUrl}/api/auth/oauth2/token`,
};

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
}

/** Always asks for the password, so that a shared phone does not slip into the last account. */
export const signInRequest = (redirectUri: string) =>
  new AuthRequest({ clientId, redirectUri, scopes: ['offline_access'], prompt: Prompt.Login });

export const exchangeCode = (code: string, verifier: string, redirectUri: string) =>
  exchangeCodeAsync(
    { clientId, code, redirectUri, extraParams: { code_verifier: verifier } },
    discovery,
  );

export const refreshTokens = (refreshToken: string) =>
  refreshAsync({ clientId, refreshToken }, discovery);
