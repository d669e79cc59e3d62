import Constants from 'expo-constants';

/** Loaded lazily: a build without the operator's Firebase files has no native side to call. */
async function withCrashlytics(
  use: (library: typeof import('@react-native-firebase/crashlytics')) => unknown,
) {
  if (Constants.expoConfig?.extra?.hasFirebase !== true) return;
  await use(await import('@react-native-firebase/crashlytics'));
}

/** Keeps the type and the stack. A message can quote whatever the app was handling. */
function withoutMessage(error: unknown) {
  const original = error instanceof Error ? error : new Error();
  const frames = (original.stack ?? '').split(original.message).join('').split('\n');
  const bare = new Error(original.name);
  bare.stack = frames.filter((line) => /^\s*at /.test(line)).join('\n');
  return bare;
}

export const crashReports = {
  /** The user id is the only thing a report says about the person. */
  identify: (userId: string) =>
    withCrashlytics(({ getCrashlytics, setUserId }) => setUserId(getCrashlytics(), userId)),

  record: (error: unknown) =>
    withCrashlytics(({ getCrashlytics, recordError }) =>
      recordError(getCrashlytics(), withoutMessage(error)),
    ),
};
