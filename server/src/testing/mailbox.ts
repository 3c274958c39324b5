import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';

/** Just enough of an SMTP server, on loopback, to receive mail. It knows no address that starts with "nobody". */
export async function startMailbox() {
  const messages: string[] = [];
  const listener = createServer((socket) => {
    let message: string[] | null = null;
    const say = (line: string) => void socket.write(`${line}\r\n`);
    say('220 ready');
    createInterface(socket)
      .on('error', () => socket.destroy())
      .on('line', (line) => {
        if (message && line !== '.') return void message.push(line);
        if (message) messages.push(message.join('\n'));
        message = line === 'DATA' ? [] : null;
        if (line.startsWith('RCPT TO:<nobody')) return say(`550 unknown: ${line}`);
        say(message ? '354 go on' : '250 ok');
      });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, messages, close: () => void listener.close() };
}
