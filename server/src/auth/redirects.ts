const LOOPBACK_NAMES = ['localhost', '127.0.0.1'];
const APP_SCHEME = 'ergladder:';

function originsOf(publicUrl: string) {
  const { hostname } = new URL(publicUrl);
  if (!LOOPBACK_NAMES.includes(hostname)) return [publicUrl];
  return LOOPBACK_NAMES.map((name) => publicUrl.replace(hostname, name));
}

/** The only addresses that are ever given an authorization code. */
export const redirectUrisFor = (publicUrl: string) => [
  `${APP_SCHEME}//signed-in`,
  ...originsOf(publicUrl).map((origin) => `${origin}/signed-in`),
];

/** The same, as a content security policy spells them. */
export const redirectSourcesFor = (publicUrl: string) => [APP_SCHEME, ...originsOf(publicUrl)];
