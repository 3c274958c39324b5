import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/database';
import type { Receive, Relay } from './relay';

const CHANNEL = 'fcl_signals';
const PAYLOAD_BYTES = 7900;
const RECONNECT_MS = 250;
const CHECK_MS = 5000;
const SIGNALS_MISSED = JSON.stringify(['signalsMissed', null]);

export async function openPostgresRelay(db: Db, databaseUrl: string, receive?: Receive): Promise<Relay> {
  const sender = randomUUID();
  const stopListening = receive && (await listen(databaseUrl, sender, receive));
  return {
    async send(signals) {
      const payloads = pack(sender, signals);
      await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`.execute(db);
    },
    close: async () => stopListening?.(),
  };
}

/** A signal too long to send would fail its batch for ever. Rereading everything stands in for it. */
const fit = (signal: string) => (Buffer.byteLength(signal) < PAYLOAD_BYTES ? signal : SIGNALS_MISSED);

/** Each payload is the sender's id, then as many signals as PostgreSQL allows, one to a line. */
function pack(sender: string, signals: string[]): string[] {
  const payloads: string[][] = [];
  let room = 0;
  for (const signal of signals.map(fit)) {
    const bytes = Buffer.byteLength(signal) + 1;
    if (bytes > room) {
      payloads.push([sender]);
      room = PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(signal);
    room -= bytes;
  }
  return payloads.map((lines) => lines.join('\n'));
}

async function listen(databaseUrl: string, self: string, receive: Receive): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect() {
    client = new pg.Client({
      connectionString: databaseUrl,
      application_name: CHANNEL,
      connectionTimeoutMillis: 10_000,
      query_timeout: CHECK_MS,
    });
    // Every failure, of connecting too, is followed by `end`.
    client.on('error', () => undefined).once('end', reconnectSoon);
    client.on('notification', ({ payload = '' }) => {
      const [sender, ...signals] = payload.split('\n');
      if (sender !== self) signals.forEach(receive);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function reconnectSoon() {
    if (isStopped) return;
    retry = setTimeout(
      () =>
        connect().then(
          () => receive(SIGNALS_MISSED),
          () => client.end(),
        ),
      RECONNECT_MS,
    );
  }

  await connect();
  // A network can drop a quiet connection without a word to either end.
  const check = setInterval(() => {
    const checked = client;
    checked.query('select 1').catch(() => checked.end());
  }, CHECK_MS);
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    clearInterval(check);
    await client.end();
  };
}
