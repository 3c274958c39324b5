import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { textFrame } from './textFrame';

test.each([4, 125, 126, 65_535, 65_536])('a client reads a frame of %i bytes as text', async (bytes) => {
  const text = `🏏${'x'.repeat(bytes - 4)}`;
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (_, request) => request.socket.write(textFrame(text)));
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  onTestFinished(() => [client, server].forEach((end) => end.close()));

  const [data, isBinary] = await once(client, 'message');
  expect([String(data), isBinary]).toEqual([text, false]);
});
