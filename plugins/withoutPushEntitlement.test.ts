import { execFileSync } from 'node:child_process';

it('leaves the app with no claim to Apple’s push service', () => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

  const config = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }));

  expect(Object.keys(config.ios.entitlements)).not.toContain('aps-environment');
});
