import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Db } from '@fcl/server/db/database';
import { sql } from 'kysely';
import pg from 'pg';
import type { Receive, Relay } from './relay';

const CHANNEL = 'fcl_signals';
const PAYLOAD_BYTES = 7900;
const CHECK_MS = 250;
const TIMEOUT_MS = 5000;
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
  let client = await connect(databaseUrl, self, receive);
  const stop = new AbortController();

  // A network can drop a quiet connection without a word to either end, so it is asked.
  async function keepConnected() {
    while (await setTimeout(CHECK_MS, true, { signal: stop.signal }).catch(() => false)) {
      await client
        .query('select 1')
        .catch(reconnect)
        .catch(() => undefined);
    }
  }

  async function reconnect() {
    await client.end();
    client = await connect(databaseUrl, self, receive);
    receive(SIGNALS_MISSED);
  }

  const keeping = keepConnected();
  return async () => {
    stop.abort();
    await keeping;
    await client.end();
  };
}

async function connect(connectionString: string, self: string, receive: Receive): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString,
    application_name: CHANNEL,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // The next check reports the loss; unheard, the event would end the process.
  client.on('error', () => undefined);
  client.on('notification', ({ payload = '' }) => {
    const [sender, ...signals] = payload.split('\n');
    if (sender !== self) signals.forEach(receive);
  });
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}
