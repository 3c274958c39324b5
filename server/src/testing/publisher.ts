import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A web server on loopback that publishes one file under every path, with an ETag, as Cricsheet does. */
export async function startPublisher() {
  let listener: RequestListener = (_, response) => response.writeHead(404).end();
  const statuses: number[] = [];
  const server = createServer((request, response) => {
    response.on('close', () => statuses.push(response.statusCode));
    listener(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Of every answer so far. */
    statuses,
    publish(content: string | Uint8Array) {
      const etag = `"${hash('sha1', content)}"`;
      listener = ({ headers }, response) =>
        headers['if-none-match'] === etag
          ? response.writeHead(304).end()
          : response.writeHead(200, { etag }).end(content);
    },
    answerWith(misbehaviour: RequestListener) {
      listener = misbehaviour;
    },
    close: () => server.close().closeAllConnections(),
  };
}
