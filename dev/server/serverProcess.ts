import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Settings } from '../../server/settings';

type Command = [program: string, ...args: string[]];

const PRODUCTION_ENTRY: Command = [process.execPath, '--import', 'tsx', 'server/main.ts'];
const LISTENING = /"Server listening at (.+?)"/;

const environmentFor = (settings: Settings) => ({
  DATABASE_URL: settings.databaseUrl,
  HOST: settings.host,
  PORT: String(settings.port),
  PUBLIC_URL: settings.publicUrl,
  MEDIA_DIR: settings.mediaDir,
  SMTP_URL: settings.smtpUrl,
  MAIL_FROM: settings.mailFrom,
  PRINT_CHECKOUT_URL: settings.printShop?.checkoutUrl,
  PRINT_SHOP_SECRET: settings.printShop?.secret,
  PRINT_PRICES_URL: settings.printShop?.pricesUrl,
  PRINT_FORMATS: settings.printShop?.formats?.join(),
  TRUSTED_PROXIES: settings.trustedProxies?.join(),
});

/** The production entry in a process of its own. It rejects, with the output, if that won't start. */
export async function startServerProcess(settings: Settings, command = PRODUCTION_ENTRY) {
  const [program, ...args] = command;
  const child = spawn(program, args, {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, ...environmentFor(settings) },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const log: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    function onLine(line: string) {
      log.push(line);
      const [, address] = LISTENING.exec(line) ?? [];
      if (address) resolve(address);
    }
    createInterface(child.stdout).on('line', onLine);
    createInterface(child.stderr).on('line', onLine);
    exitCode.then((code) => reject(new Error(`Exited with ${code}: ${log.join('\n')}`)), reject);
  });

  /** Resolves with the exit code, which is null if the signal itself ended the process. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return { url, pid: Number(child.pid), log, stop };
}
