import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const MAIL_LOGIN = { username: 'club@example.com', password: 'p@ss word' };

/** A real SMTP server on loopback, until the test ends. It knows no address that starts with "nobody". */
export async function startMailbox(options: SMTPServerOptions = {}) {
  const messages: string[] = [];
  const logins: { isEncrypted: boolean }[] = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: options.key ? [] : ['STARTTLS'],
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, answer) {
      logins.push({ isEncrypted: secure });
      const isRight = username === MAIL_LOGIN.username && password === MAIL_LOGIN.password;
      answer(isRight ? null : new Error('Wrong password'), { user: username });
    },
    onRcptTo: ({ address }, _, answer) =>
      answer(address.startsWith('nobody') ? new Error(`unknown: <${address}>`) : undefined),
    onData: (stream, _, answer) => void text(stream).then((mail) => messages.push(mail) && answer()),
    ...options,
  });
  // A client that distrusts the certificate hangs up.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  const address = `127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  const scheme = options.secure ? 'smtps' : 'smtp';
  const login = Object.values(MAIL_LOGIN).map(encodeURIComponent).join(':');
  return {
    url: `${scheme}://${address}`,
    urlWithLogin: `${scheme}://${login}@${address}`,
    messages,
    logins,
    lastCode: () => String(messages.at(-1)?.match(/code is ([\d-]+)/)?.[1]),
  };
}
