import type { AddressInfo } from 'node:net';
import { dailyBackupChore } from '@fcl/server/backup/automaticBackups';
import { outliveConsole } from '@fcl/server/hosting/outliveConsole';
import { lockDataFolder } from '@fcl/server/hosting/serverLock';
import { ALL_ADDRESSES, lanAddresses } from '@fcl/server/lanAddresses';
import { openContext } from '@fcl/server/openContext';
import { readSettings } from '@fcl/server/settings';
import type { Command } from 'commander';
import QRCode from 'qrcode';

const SETTINGS_HELP = `
Settings, from the environment:
  PORT               Port to listen on (3000)
  HOST               Address to listen on (127.0.0.1; all addresses with --lan)
  PUBLIC_URL         The address that people open, when a proxy stands in front
  TRUST_PROXY        Proxy addresses whose X-Forwarded-For is believed, such as loopback
  FCL_DATA_DIR       Folder for the SQLite database (./fcl-data)
  DATABASE_URL       postgres://… to use PostgreSQL instead
  SMTP_URL           smtp://… to mail sign-in codes instead of printing them
  MAIL_FROM          The sender of that mail (the SMTP user, or no-reply at PUBLIC_URL)
  SIGN_IN_REDIRECTS  More addresses that sign-in may return to, as Expo Go needs`;

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the web app, the API and the draft rooms on one port')
    .option('--lan', 'let phones on the same network in, and print a QR code for them')
    .addHelpText('after', SETTINGS_HELP)
    .action(serve);
}

async function serve({ lan = false }): Promise<void> {
  // Loaded here so that the other commands start quickly.
  const { buildServer } = await import('@fcl/server/server');
  const settings = readSettings({ ...process.env, ...(lan && { HOST: ALL_ADDRESSES }) });
  outliveConsole();
  const lock = settings.databaseUrl ? null : lockDataFolder(settings.dataDir);
  const app = await buildServer(await openContext(settings, 'server'));
  if (lock) app.chores.add('back up', dailyBackupChore(settings, app.context.clock));
  process.on('exit', () => lock?.release());
  try {
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await app.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.port} is in use. Set PORT to another.`, { cause: error });
  }
  app.chores.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void app.close());

  const { port } = app.server.address() as AddressInfo;
  lock?.announce(`http://localhost:${port}`);
  console.log(`Fantasy Cricket League is at ${settings.publicUrl ?? `http://localhost:${port}`}`);
  console.log(`Data is kept in ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}.`);
  if (!settings.smtpUrl)
    console.log(
      'Sign-in codes will appear here, and "fcl codes" gives one to whoever is waiting. Set SMTP_URL to mail them.',
    );
  if (lan) await printLanAddresses(port);
}

async function printLanAddresses(port: number): Promise<void> {
  const [first, ...others] = lanAddresses(port);
  if (!first) return console.log('This computer is on no network, so phones cannot reach it.');
  console.log(`\nPhones on the same Wi-Fi can open ${first}\n`);
  console.log(await QRCode.toString(first, { type: 'terminal', small: true }));
  if (others.length > 0) console.log(`If that does not open, try ${others.join(' or ')}`);
}
