import { createSession, getMe } from '@fcl/core/protocol/accounts';
import { MINUTE } from '@fcl/core/time';
import { GUESS_LIMITS } from '@fcl/server/sessions/guesses';
import { readSettings } from '@fcl/server/settings';
import { newCertificate } from '@fcl/server/testing/certificate';
import { MAIL_LOGIN, startMailbox } from '@fcl/server/testing/mailbox';
import { beginSignIn, postForm } from '@fcl/server/testing/signIn';
import { serverWith } from '@fcl/server/testing/storage';
import { describe, expect, test } from 'vitest';
import { codesForWaiting } from './hostCodes';

const ask = (server, email = 'asha@example.com') => postForm(beginSignIn(server).pageUrl, { email });

async function mailingServer(options) {
  const mailbox = await startMailbox(options);
  return { mailbox, server: await serverWith({ SMTP_URL: mailbox.url, MAIL_FROM: 'club@example.com' }) };
}

test('the code is mailed and not printed, and Home has no console sign-in to note', async () => {
  const { mailbox, server } = await mailingServer();
  const earlier = await server.addUser();
  server.clock.advance(MINUTE);
  const { askForCode, enterCode } = beginSignIn(server);
  const page = await askForCode(earlier.email);

  expect(await (await fetch(page)).text()).toContain('We have mailed');
  const [mail] = mailbox.messages;
  expect(mail).toContain(`To: ${earlier.email}`);
  expect(mail).toContain('From: Fantasy Cricket League <club@example.com>');
  await server.call(createSession, { body: await enterCode(page, mailbox.lastCode()) });
  expect(String(server.printed)).not.toContain(earlier.email);
  expect((await earlier.call(getMe)).consoleSignIns).toEqual([]);
});

test('mail that is refused is reported to the user, and to the host without the address', async () => {
  const { server } = await mailingServer();
  expect(await (await ask(server, 'nobody@example.com')).text()).toContain('could not be mailed');
  expect(server.printed.at(-1)).toContain('550');
  expect(server.printed.at(-1)).not.toContain('nobody');
});

test('a code that could not be mailed uses no allowance', async () => {
  let isDown = true;
  const onMailFrom = (_address, _session, answer) => answer(isDown ? new Error('Try later') : undefined);
  const { mailbox, server } = await mailingServer({ onMailFrom });
  for (let asked = 0; asked <= GUESS_LIMITS.signInRequest.max; asked++)
    expect((await ask(server)).status).toBe(503);
  isDown = false;
  await ask(server);
  expect(mailbox.lastCode()).toMatch(/^\d{6}$/);
});

test('while mail is down, a code from the host still lets a friend in', async () => {
  const { server } = await mailingServer({
    onMailFrom: (_address, _session, answer) => answer(new Error('Down')),
  });
  const { pageUrl, enterCode } = beginSignIn(server);
  const page = await (await postForm(pageUrl, { email: 'asha@example.com' })).text();
  const codePage = server.url + /action="(\/auth\/code[^"]*)/.exec(page)[1].replaceAll('&#38;', '&');
  const [{ code }] = await codesForWaiting(server.context);
  expect(await server.call(createSession, { body: await enterCode(codePage, code) })).toHaveProperty('token');
});

describe('a mail password', () => {
  test.for([
    ['STARTTLS', false],
    ['TLS', true],
  ])('is sent over %s', async ([, secure]) => {
    const { key, cert } = newCertificate();
    const mailbox = await startMailbox({ key, cert, secure, authOptional: false });
    await ask(await serverWith({ SMTP_URL: `${mailbox.urlWithLogin}?tls.ca=${encodeURIComponent(cert)}` }));
    expect(mailbox.logins).toEqual([{ isEncrypted: true }]);
    expect(mailbox.messages).toEqual([expect.stringContaining(`League <${MAIL_LOGIN.username}>`)]);
  });

  test.for([
    ['offers no encryption', () => ({})],
    ['cannot prove who it is', () => (({ key, cert }) => ({ key, cert }))(newCertificate())],
  ])('is kept from a server that %s', async ([, options]) => {
    const mailbox = await startMailbox(options());
    expect((await ask(await serverWith({ SMTP_URL: mailbox.urlWithLogin }))).status).toBe(503);
    expect(mailbox.logins).toEqual([]);
  });
});

test('the sender is one that a real server takes, or the host is asked for one', () => {
  const SMTP_URL = 'smtp://apikey:secret@mail.example.com';
  expect(readSettings({ SMTP_URL, PUBLIC_URL: 'https://cricket.example.org' }).mailFrom).toBe(
    'no-reply@cricket.example.org',
  );
  expect(() => readSettings({ SMTP_URL })).toThrow('MAIL_FROM');
  expect(() => readSettings({ SMTP_URL, PUBLIC_URL: 'http://192.168.1.20:3000' })).toThrow('MAIL_FROM');
});
