import { EventEmitter } from 'node:events';
import type { LeagueTopic } from '@fcl/core/protocol/leagueTopics';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import { logFailure } from '@fcl/server/log';
import { z } from 'zod';
import { Outbox } from './outbox';
import { openPostgresRelay } from './postgresRelay';
import { openSqliteRelay } from './sqliteRelay';

/** Hints that stored data changed. A feature adds its own topics by augmenting this interface. */
export interface Signals {
  /** Without topics, any of it may have. */
  leagueChanged: { leagueId: string; topics?: LeagueTopic[] };
  /** A match's figures or status changed. */
  scoreChanged: { tournamentId: string; matchId: string };
  /** Squads, ranks, fixtures or the tournament's status changed. */
  tournamentChanged: { tournamentId: string };
  /** Close this user's sockets: one session's, or all of them. */
  accessRevoked: { userId: string; sessionId?: string };
  /** Signals from other processes may have been lost: reread whatever is held in memory. */
  signalsMissed: null;
}

export interface Bus {
  /** Tells this process at once, and the others soon. Call it after the commit. */
  publish<Topic extends keyof Signals>(topic: Topic, payload: Signals[Topic]): void;
  tellOthers<Topic extends keyof Signals>(topic: Topic, payload: Signals[Topic]): void;
  /** A listener's failure is logged, and reaches neither the publisher nor other listeners. */
  subscribe<Topic extends keyof Signals>(topic: Topic, listener: (payload: Signals[Topic]) => unknown): void;
  close(): Promise<void>;
}

const decodeSignal = decoder('signal', z.tuple([z.string(), z.unknown()]));

export async function openBus(
  db: Db,
  databaseUrl: string | undefined,
  role: 'server' | 'command',
): Promise<Bus> {
  const local = new EventEmitter().setMaxListeners(0);
  const receive = (signal: string) => void local.emit(...decodeSignal(signal));
  const listener = role === 'server' ? receive : undefined;
  const relay = databaseUrl
    ? await openPostgresRelay(db, databaseUrl, listener)
    : openSqliteRelay(db, listener);
  const outbox = relay.send && new Outbox(relay.send);
  const tellOthers: Bus['tellOthers'] = (topic, payload) => outbox?.add(JSON.stringify([topic, payload]));
  return {
    publish(topic, payload) {
      tellOthers(topic, payload);
      local.emit(topic, payload);
    },
    tellOthers,
    subscribe(topic, listener) {
      local.on(topic, async (payload) => {
        try {
          await listener(payload);
        } catch (error) {
          logFailure(`A listener to "${topic}" failed`, error);
        }
      });
    },
    async close() {
      local.removeAllListeners();
      await outbox?.close();
      await relay.close();
    },
  };
}
