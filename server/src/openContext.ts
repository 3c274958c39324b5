import { prepareUpgrade } from './backup/prepareUpgrade';
import { catchUp } from './catchUp';
import { systemClock } from './clock';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { consoleNotifier } from './notifier';
import type { Settings } from './settings';
import { openBus } from './signals/bus';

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
    catchUp(this: Context, among) {
      return catchUp(this, among);
    },
    async close() {
      await bus.close();
      await db.destroy();
    },
  };
}
