import type { crashReports as onPhone } from './crashReports';

/** Crashlytics has no browser SDK, so the browser app reports nothing. */
export const crashReports: typeof onPhone = {
  identify: () => undefined,
  record: () => undefined,
};
