import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './expo.mjs';

const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

/** What the config plugins would write into the native projects, and which libraries are linked. */
function nativeSettings(FIREBASE_DIR: string) {
  const config = JSON.parse(expo(['config', '--type', 'introspect', '--json'], { FIREBASE_DIR }));
  const { ios, android } = config._internal.modResults;
  const linked = (platform: string) =>
    Object.keys(
      JSON.parse(
        expo(
          ['react-native-config', '--json', '--platform', platform],
          { FIREBASE_DIR },
          'autolinking',
        ),
      ).dependencies,
    );
  return {
    plist: ios.infoPlist,
    pods: ios.podfileProperties,
    manifest: android.manifest.manifest,
    plugins: Object.keys(config._internal.pluginHistory),
    linked: [linked('ios'), linked('android')],
  };
}

function checkPermissions({ plist, manifest, linked }: ReturnType<typeof nativeSettings>) {
  assert.match(plist.NSBluetoothAlwaysUsageDescription, /monitor/);
  assert.match(plist.NSCameraUsageDescription, /scale/);
  assert.equal(plist.NSMicrophoneUsageDescription, undefined);
  assert.equal(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.ok(plist.UIBackgroundModes.includes('bluetooth-central'));
  assert.match(JSON.stringify(plist.CFBundleURLTypes), /"ergladder"/);

  const asked = JSON.stringify([manifest['uses-permission'], manifest['uses-permission-sdk-23']]);
  for (const permission of ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION']) {
    assert.ok(asked.includes(`android.permission.${permission}`), `${permission} is declared`);
  }
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.match(JSON.stringify(manifest.application), /"android:scheme":"ergladder"/);
  for (const libraries of linked) assert.ok(libraries.includes('react-native-ble-plx'));
}

function checkFirebase(settings: ReturnType<typeof nativeSettings>, isExpected: boolean) {
  for (const names of [settings.plugins, ...settings.linked]) {
    const found = FIREBASE.filter((name) => names.includes(name));
    assert.deepEqual(found, isExpected ? FIREBASE : []);
  }
  assert.equal(settings.pods['ios.useFrameworks'], isExpected ? 'dynamic' : undefined);
}

export function checkNativeConfig() {
  const folder = mkdtempSync(join(tmpdir(), 'erg-ladder-firebase-'));
  try {
    const plain = nativeSettings(folder);
    checkPermissions(plain);
    checkFirebase(plain, false);

    writeFileSync(join(folder, 'google-services.json'), '{}');
    writeFileSync(join(folder, 'GoogleService-Info.plist'), '<plist version="1.0"><dict/></plist>');
    checkFirebase(nativeSettings(folder), true);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
