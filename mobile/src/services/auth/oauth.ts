import { AuthRequest, exchangeCodeAsync, Prompt, refreshAsync } from 'expo-auth-session';
import { z } from 'zod';
import { serverUrl } from '@/lib/serverUrl';

const clientId = 'erg-ladder-app';

export const discovery = {
  authorizationEndpoint: `${serverUrl}/api/auth/oauth2/authorize`,
  tokenEndpoint: `${serverUrl}/api/auth/oauth2/token`,
};

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});

export type Tokens = z.infer<typeof tokensSchema>;

/** Always asks for the password, so that a shared phone does not slip into the last account. */
export const signInRequest = (redirectUri: string) =>
  new AuthRequest({ clientId, redirectUri, scopes: ['offline_access'], prompt: Prompt.Login });

export const exchangeCode = (code: string, verifier: string, redirectUri: string) =>
  exchangeCodeAsync(
    { clientId, code, redirectUri, extraParams: { code_verifier: verifier } },
    discovery,
  );

/** The library takes any JSON without an `error` for tokens, a proxy's error page included. */
export const refreshTokens = async (refreshToken: string) =>
  tokensSchema.parse(await refreshAsync({ clientId, refreshToken }, discovery));
