import type { FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

/** Who may call a route at all: anyone, any signed-in account, or an account with a profile. */
export type Access = 'public' | 'account' | 'athlete';

export interface Viewer {
  userId: string;
  isReviewer: boolean;
}

export interface Account {
  authSubject: string;
  /** Null until Profile setup is done. */
  viewer: Viewer | null;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    account: Account | null;
  }
}

export function accountOf(request: Pick<FastifyRequest, 'account'>): Account {
  if (!request.account) throw new Refusal(401, 'signedOut', 'Sign in to continue.');
  return request.account;
}

export function viewerOf(request: Pick<FastifyRequest, 'account'>): Viewer {
  const { viewer } = accountOf(request);
  if (!viewer) throw new Refusal(403, 'profileNeeded', 'Set up your profile first.');
  return viewer;
}
