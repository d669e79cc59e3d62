import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

/** Keeps the type and the stack. A message can quote whatever the app was handling. */
function withoutMessage(error: unknown) {
  const original = error instanceof Error ? error : new Error();
  const lines = (original.stack ?? '').replace(original.message, '').split('\n');
  const bare = new Error(original.name);
  bare.stack = lines.filter((line) => /^\s*at /.test(line)).join('\n');
  return bare;
}

/** Loaded lazily: a build without the operator's Firebase files has no native side to call. */
function load() {
  if (Constants.expoConfig?.extra?.hasFirebase !== true) return null;
  const library = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const crashlytics = library.getCrashlytics();
  // Starting it put its own handler on uncaught errors, and that one would send the message.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(withoutMessage(error), isFatal));
  return { library, crashlytics };
}

let loaded: ReturnType<typeof load> | undefined;
const started = () => (loaded ??= load());

export const crashReports = {
  /** The user id is the only thing a report says about the person. */
  identify(userId: string) {
    const firebase = started();
    void firebase?.library.setUserId(firebase.crashlytics, userId);
  },

  record(error: unknown) {
    const firebase = started();
    firebase?.library.recordError(firebase.crashlytics, withoutMessage(error));
  },
};
