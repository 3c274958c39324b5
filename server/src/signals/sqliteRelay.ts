import type { Db } from '@fcl/server/db/database';
import { logLastingFailure } from '@fcl/server/log';
import type { Receive, Relay } from './relay';

const POLL_MS = 100;

/** SQLite has one server, so signals only travel from `fcl` to it, through a table. */
export function openSqliteRelay(db: Db, receive?: Receive): Relay {
  if (!receive) return { send: (signals) => leave(db, signals), close: async () => undefined };
  let collecting: Promise<void> | undefined;
  const timer = setInterval(() => {
    collecting ??= collect(db, receive)
      .catch((error: unknown) => logLastingFailure('Could not read signals', error))
      .finally(() => (collecting = undefined));
  }, POLL_MS);
  return {
    async close() {
      clearInterval(timer);
      await collecting;
    },
  };
}

function leave(db: Db, signals: string[]): Promise<void> {
  return db.transaction().execute(async (tx) => {
    for (const signal of signals) await tx.insertInto('signals').orIgnore().values({ signal }).execute();
  });
}

async function collect(db: Db, receive: Receive): Promise<void> {
  // Reading first takes no write lock while there is nothing to collect.
  if (!(await db.selectFrom('signals').selectAll().limit(1).executeTakeFirst())) return;
  for (const { signal } of await db.deleteFrom('signals').returningAll().execute()) receive(signal);
}
