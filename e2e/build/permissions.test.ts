import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getConfig } from 'expo/config';
import { XML } from 'expo/config-plugins';

import { appLinkOf } from '../../src/services/device/checkoutLinks';
import { darkColors } from '../../src/styles/darkColors';
import { expo, nativeLibraries, ROOT } from './expo';

let generated;

beforeAll(async () => {
  const introspection = JSON.parse(await expo(['config', '--type', 'introspect', '--json']));
  generated = introspection._internal.modResults;
});

describe('the iOS app', () => {
  const reasons = () =>
    Object.entries(generated.ios.infoPlist).filter(
      // A build step of the development launcher takes its own request out of a release.
      ([key, reason]) => key.endsWith('UsageDescription') && !reason.includes('Expo Dev Launcher'),
    );

  it('asks only for what it uses', () => {
    const asked = reasons().map(([key]) => key.replace('UsageDescription', ''));

    expect(asked.sort()).toEqual([
      'NSCamera',
      'NSFaceID',
      'NSHealthShare',
      'NSHealthUpdate',
      'NSMicrophone',
      'NSPhotoLibrary',
      'NSPhotoLibraryAdd',
    ]);
  });

  it('gives its own reason for each request', () => {
    const stockReasons = reasons().filter(([, reason]) => !/^Plumlet .+\.$/.test(reason));

    expect(stockReasons).toEqual([]);
  });

  it('claims HealthKit, and not Apple’s push service', () => {
    expect(Object.keys(generated.ios.entitlements)).toEqual(['com.apple.developer.healthkit']);
  });

  it('runs in the background only for scheduled work', () => {
    expect(generated.ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  it('has the scenes without which iOS 27 ends it at launch', () => {
    expect(generated.ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('declares only the system’s encryption, which is what SQLCipher is built on', () => {
    const podspec = readFileSync(
      path.join(ROOT, 'node_modules/expo-sqlite/ios/ExpoSQLite.podspec'),
      'utf8',
    );

    expect(generated.ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
    expect(podspec).toContain('-DSQLCIPHER_CRYPTO_CC');
  });

  it('gives a reason for each system call that a library’s privacy manifest lists', async () => {
    const { privacyManifests } = getConfig(ROOT, { skipPlugins: true }).exp.ios;
    const listed = (await nativeLibraries())
      .map((folder) => path.join(folder, 'ios/PrivacyInfo.xcprivacy'))
      .filter(existsSync)
      .flatMap(
        (file) => readFileSync(file, 'utf8').match(/NSPrivacyAccessedAPICategory\w+/g) ?? [],
      );

    expect(listed).not.toEqual([]);
    expect(
      privacyManifests.NSPrivacyAccessedAPITypes.map((type) => type.NSPrivacyAccessedAPIType),
    ).toEqual(expect.arrayContaining(listed));
  });

  it('has no scheme that a shop’s page could open', () => {
    const schemes = generated.ios.infoPlist.CFBundleURLTypes.flatMap(
      (type) => type.CFBundleURLSchemes,
    );

    expect(schemes).toContain('plumlet');
    expect(schemes.filter((scheme) => appLinkOf(`${scheme}://log`))).toEqual([]);
  });

  it('follows the phone into the dark', () => {
    expect(generated.ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('allows plain HTTP only on the local network', () => {
    expect(generated.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('the Android app', () => {
  /** As Gradle merges them: every manifest's permissions, less those that the app's removes. */
  async function mergedPermissions() {
    const files = (await nativeLibraries())
      .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const ofLibraries = await Promise.all(files.map((file) => XML.readXMLAsync({ path: file })));
    const requests = [generated.android.manifest, ...ofLibraries].flatMap(
      ({ manifest }) => manifest['uses-permission'] ?? [],
    );
    const nameOf = ({ $ }) => $['android:name'];
    const removed = requests.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    return new Set(requests.map(nameOf).filter((name) => !removed.includes(name)));
  }

  it('has a splash in the night theme’s colour', () => {
    expect(generated.android.colorsNight.resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: darkColors.background,
    });
  });

  it('asks only for the permissions that its config gives a reason for', async () => {
    const { permissions } = getConfig(ROOT, { skipPlugins: true }).exp.android;

    expect(await mergedPermissions()).toEqual(new Set(permissions));
  });

  it('stays out of Google’s backups', () => {
    const [application] = generated.android.manifest.manifest.application;

    expect(application.$['android:allowBackup']).toBe('false');
  });
});
