import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { SetupError } from '../server/settings';
import { DEMO_PASSWORD, DEMO_PEOPLE } from './seed/demoPeople';
import { seedDemoFamilies } from './seed/seedDemoFamilies';
import { networkAddress } from './server/networkAddress';
import { startDevServer } from './server/startDevServer';

const serverPort = process.env.PORT ?? '4000';
const expoPort = process.env.EXPO_PORT ?? '8081';

function startExpo() {
  const command = [require.resolve('expo/bin/cli'), 'start', __dirname, '--port', expoPort];
  return spawn(process.execPath, command, {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      // These two keep Expo from fetching anything, so that it starts without internet.
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEV_SERVER_PORT: serverPort,
    },
  });
}

function printAddresses() {
  const logins = Object.values(DEMO_PEOPLE).map(
    ({ email, about }) => `  ${email.padEnd(20)}${about}`,
  );
  console.log(`
Browser preview   http://localhost:${expoPort}
On a phone        http://${networkAddress()}:${expoPort}, in a development build
Server            http://localhost:${serverPort}

Test logins, all with the password "${DEMO_PASSWORD}":
${logins.join('\n')}

Ctrl-C stops everything.
`);
}

async function main() {
  const server = await startDevServer(Number(serverPort));
  await seedDemoFamilies(server);
  printAddresses();

  const expo = startExpo();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  await server.stop();
  process.exitCode = expo.exitCode ?? 0;
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
