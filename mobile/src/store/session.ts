import { create } from 'zustand';

type Session =
  | { status: 'starting' }
  | { status: 'signedOut'; cause: 'none' | 'expired' | 'signInFailed' }
  | { status: 'signedIn'; accountId: string; isDemo: boolean };

export const useSession = create<Session>(() => ({ status: 'starting' }));

const accountIdIn = (session: Session) =>
  session.status === 'signedIn' ? session.accountId : null;

export const currentAccountId = () => accountIdIn(useSession.getState());
export const useAccountId = () => useSession(accountIdIn);
export const useIsDemo = () =>
  useSession((session) => session.status === 'signedIn' && session.isDemo);
