import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { DAY, HOUR } from '@fcl/core/time';
import { keepBackup } from '@fcl/server/backup/automaticBackups';
import { readSettings } from '@fcl/server/settings';
import { newCertificate } from '@fcl/server/testing/certificate';
import { commandLine, SLOW } from '@fcl/server/testing/commandLine';
import { startMailbox } from '@fcl/server/testing/mailbox';
import { freePort } from '@fcl/server/testing/postgres';
import { newStorage, serverWith } from '@fcl/server/testing/storage';
import { addTournament } from '@fcl/server/testing/tournaments';
import { expect, onTestFinished, test, vi } from 'vitest';
import { checkMail } from './checks/mail';
import { checkPublicAddress } from './checks/reach';
import { checkDatabase, checkDisk } from './checks/storage';
import { examine } from './doctor';

const mends = (verdict, words) => ({ verdict, mend: expect.stringContaining(words) });

async function runningServer(storage) {
  const env = { ...(storage ?? (await newStorage())), PORT: String(await freePort()) };
  return { env, server: await serverWith(env) };
}

async function findingsOn({ context }) {
  const findings = {};
  for await (const finding of examine(context.settings, async () => ({ ...context, close: async () => {} })))
    findings[finding.name] = finding;
  return findings;
}

test('a healthy server passes, and a stopped one fails with the way to start it', SLOW, async () => {
  const { env, server } = await runningServer();
  const report = await commandLine(env)('doctor');
  for (const name of ['Database', 'Server', 'Public address', 'Sockets', 'Mail', 'Results'])
    expect(report).toMatch(new RegExp(`^ok +${name}: `, 'm'));

  await server.close();
  await expect(commandLine(env)('doctor')).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/FAULT +Server: .*\n +Start it/),
  });
});

test('overdue results, a clock that went back and a missing backup are each found', async () => {
  const { server } = await runningServer(await newStorage(null));
  await addTournament(server);
  server.clock.advance(3 * DAY);
  await server.addUser();
  vi.spyOn(Date, 'now').mockReturnValue(server.clock.now() - HOUR);
  const findings = await findingsOn(server);
  expect(findings).toMatchObject({
    Results: mends('warning', 'fcl match overdue -t '),
    Clock: mends('fault', 'set-ntp'),
    Backups: mends('warning', 'each day'),
  });

  await keepBackup(server.context.settings, 'daily');
  expect((await findingsOn(server)).Backups.verdict).toBe('ok');
});

test('the wrong folder is told from a damaged database, and nothing is made there', async () => {
  const settings = readSettings(await newStorage(null));
  expect(await checkDatabase(settings)).toMatchObject(mends('fault', 'FCL_DATA_DIR'));
  expect(fs.readdirSync(settings.dataDir)).toEqual([]);
  fs.writeFileSync(join(settings.dataDir, 'fcl.sqlite'), 'not a database'.repeat(100));
  expect(await checkDatabase(settings)).toMatchObject(mends('fault', 'fcl restore'));
});

test('a disk that is nearly full is a fault', async () => {
  const { server } = await runningServer(await newStorage(null));
  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 2560, bsize: 4096 });
  syncBuiltinESMExports();
  onTestFinished(() => (statfs.mockRestore(), syncBuiltinESMExports()));
  expect(await checkDisk(server.context.settings)).toMatchObject({
    verdict: 'fault',
    text: '10 MB is free.',
  });
});

test('a public address that leads nowhere, or is not encrypted, is named', async () => {
  const { server } = await runningServer();
  const check = (PUBLIC_URL) => checkPublicAddress(readSettings({ PUBLIC_URL }));
  expect(await check(`https://127.0.0.1:${await freePort()}`)).toMatchObject(
    mends('fault', 'points at this machine'),
  );
  expect(await check(server.url)).toMatchObject(mends('warning', 'HTTPS'));
});

test('mail is tried as far as the login, and each failure has its own mend', async () => {
  const { key, cert } = newCertificate();
  const [secure, plain] = [await startMailbox({ key, cert }), await startMailbox()];
  const check = (url) => checkMail(readSettings({ SMTP_URL: `${url}?tls.ca=${encodeURIComponent(cert)}` }));
  expect(await check(secure.urlWithLogin)).toMatchObject({ verdict: 'ok' });
  expect(await check(secure.urlWithLogin.replace('word', 'wrong'))).toMatchObject(
    mends('fault', 'user and password'),
  );
  expect(await check(plain.urlWithLogin)).toMatchObject(mends('fault', 'STARTTLS'));
  expect(secure.messages).toEqual([]);
});
