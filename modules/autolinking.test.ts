import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

function autolinking(task, platform) {
  const command = [require.resolve('expo/bin/autolinking'), task, '-p', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));
}

function modulesOn(platform) {
  const { modules } = autolinking('resolve', platform);
  return Object.fromEntries(modules.map((linked) => [linked.packageName, linked]));
}

describe('the iOS app', () => {
  let modules;
  beforeAll(() => {
    modules = modulesOn('apple');
  });

  const swiftOf = ({ pods }, name) => readFileSync(`${pods[0].podspecDir}/${name}.swift`, 'utf8');

  it('links the subscriber that keeps the journal out of backups', () => {
    const linked = modules['backup-exclusion'];
    const [name] = linked.appDelegateSubscribers;

    expect(swiftOf(linked, name)).toContain(`public class ${name}: ExpoAppDelegateSubscriber`);
  });

  it('links the module that tells a metered network', () => {
    const linked = modules['metered-network'];
    const name = linked.modules[0].class;

    expect(swiftOf(linked, name)).toContain(`public class ${name}: Module`);
  });
});

it('links the module that tells a metered network into the Android app', () => {
  const [{ sourceDir, modules }] = modulesOn('android')['metered-network'].projects;
  const path = modules[0].classifier.replaceAll('.', '/');

  expect(readFileSync(`${sourceDir}/src/main/java/${path}.kt`, 'utf8')).toContain(': Module()');
});

it('links the checkout’s web view into the Android app', () => {
  const { dependencies } = autolinking('react-native-config', 'android');

  expect(dependencies['checkout-web-view'].platforms.android.packageImportPath).toBe(
    'import app.plumlet.checkoutwebview.CheckoutWebViewPackage;',
  );
});
