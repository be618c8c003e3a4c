import { execFileSync } from 'node:child_process';

import { STAY_LOCAL } from '@/dev/process/programs';
import { fromRoot } from '@/dev/process/root';

/** Returns the manifests that `expo prebuild` would generate with `settings` in the environment. */
function generateManifests(settings) {
  const json = execFileSync(
    fromRoot('node_modules/.bin/expo'),
    ['config', '--type', 'introspect', '--json'],
    { cwd: fromRoot(), env: { ...process.env, ...STAY_LOCAL, ...settings }, encoding: 'utf8' },
  );
  const { ios, android } = JSON.parse(json)._internal.modResults;
  return { ios, android: android.manifest.manifest };
}

const getAttributes = (element) => element.$ ?? {};

const { ios, android } = generateManifests({
  EXPO_PUBLIC_APP_URL: 'https://trips.example.com',
  EXPO_PUBLIC_ANDROID_MAP_KEY: 'test-map-key',
});

describe('the Android manifest', () => {
  const [application] = android.application;

  it('requests only the permissions that the app uses', () => {
    const permissionNames = android['uses-permission']
      .map(getAttributes)
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => attributes['android:name']);

    expect(permissionNames.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.READ_CONTACTS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('declares App Links for the invite and trip paths of EXPO_PUBLIC_APP_URL', () => {
    const appLinksFilter = application.activity[0]['intent-filter'].find(
      (filter) => getAttributes(filter)['android:autoVerify'] === 'true',
    );
    const origin = { 'android:scheme': 'https', 'android:host': 'trips.example.com' };

    expect(appLinksFilter.data.map(getAttributes)).toEqual([
      { ...origin, 'android:pathPrefix': '/join/' },
      { ...origin, 'android:pathPrefix': '/trips/' },
    ]);
  });

  it('contains EXPO_PUBLIC_ANDROID_MAP_KEY', () => {
    expect(application['meta-data'].map(getAttributes)).toContainEqual({
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': 'test-map-key',
    });
  });

  it('disables backups', () => {
    expect(getAttributes(application)['android:allowBackup']).toBe('false');
  });
});

describe('the iOS configuration', () => {
  it('has a custom usage description for each permission', () => {
    const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSContactsUsageDescription: expect.stringMatching(/^Awayside /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Awayside /),
      NSMotionUsageDescription: expect.stringMatching(/^Awayside does not /),
    });
  });

  it('declares no background modes', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('declares Universal Links for the host of EXPO_PUBLIC_APP_URL', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:trips.example.com',
    ]);
  });
});
