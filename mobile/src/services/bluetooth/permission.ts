import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12 = 31;

/** iOS asks by itself, and reports a refusal as a state of the adapter. */
function needed(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasPermission() {
  const answers = await Promise.all(needed().map((each) => PermissionsAndroid.check(each)));
  return answers.every(Boolean);
}

/** After "never ask again" Android refuses without a question, and only Settings can undo it. */
export async function askPermission() {
  if (await hasPermission()) return true;
  const answers = await PermissionsAndroid.requestMultiple(needed());
  return needed().every((permission) => answers[permission] === 'granted');
}
