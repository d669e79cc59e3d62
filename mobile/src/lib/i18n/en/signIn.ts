export const signIn = {
  tagline: 'Challenge a rank above yours, race it on the erg, and climb.',
  action: 'Sign in or sign up',
  expired: 'You were signed out. Sign in again: races saved on this device will then upload.',
  signInFailed: 'Signing in did not finish. Check your connection and try again.',
  needsHttps:
    'A browser allows signing in and Bluetooth only over HTTPS. Ask whoever runs this server for its https:// address.',
  demo: 'Demo: sign in as',
  persona: {
    athlete: 'Athlete',
    rival: 'Rival',
    stranger: 'Stranger',
    newcomer: 'Newcomer',
    gymAdmin: 'Gym admin',
    reviewer: 'Reviewer',
  },
} as const;
