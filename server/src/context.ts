import { prepareUpgrade } from './backup/prepareUpgrade';
import { type Clock, systemClock } from './clock';
import { type Db, openDatabase } from './db/database';
import { consoleNotifier, type Notifier } from './notifier';
import type { Settings } from './settings';
import { type Bus, openBus } from './signals/bus';

/** What every feature needs from the outside world. */
export interface Context {
  settings: Settings;
  db: Db;
  bus: Bus;
  clock: Clock;
  notifier: Notifier;
  /** Writes a line for the host to read. */
  print(line: string): void;
  close(): Promise<void>;
}

export async function openContext(
  settings: Settings,
  role: 'server' | 'command',
  standIns: Partial<Pick<Context, 'db' | 'clock' | 'notifier' | 'print'>> = {},
): Promise<Context> {
  if (!standIns.db) await prepareUpgrade(settings);
  const db = standIns.db ?? (await openDatabase(settings));
  const bus = await openBus(db, settings.databaseUrl, role);
  return {
    settings,
    db,
    bus,
    clock: systemClock,
    notifier: consoleNotifier,
    print: console.log,
    ...standIns,
    async close() {
      await bus.close();
      await db.destroy();
    },
  };
}
