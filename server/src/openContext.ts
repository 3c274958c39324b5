import { prepareUpgrade } from './backup/prepareUpgrade';
import { catchUp } from './catchUp';
import { SteadyClock } from './clock';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { followFixturesOf } from './fixtures/followFixtures';
import { consoleNotifier } from './notifier';
import type { Settings } from './settings';
import { openBus } from './signals/bus';
import { keepMarking, resumeFromMark } from './signals/clockMark';

export async function openContext(
  settings: Settings,
  role: 'server' | 'command',
  standIns: Partial<Pick<Context, 'db' | 'clock' | 'notifier' | 'print'>> = {},
): Promise<Context> {
  if (!standIns.db) await prepareUpgrade(settings);
  const db = standIns.db ?? (await openDatabase(settings));
  const bus = await openBus(db, settings.databaseUrl, role);
  const clock = new SteadyClock();
  resumeFromMark(clock, settings.dataDir);
  const stopMarking = role === 'server' ? keepMarking(clock, settings.dataDir) : undefined;
  return {
    settings,
    db,
    bus,
    clock,
    notifier: consoleNotifier,
    print: console.log,
    ...standIns,
    catchUp(this: Context, among) {
      return catchUp(this, among);
    },
    followFixtures(this: Context, tournamentId) {
      return followFixturesOf(this, tournamentId);
    },
    async close() {
      stopMarking?.();
      await bus.close();
      await db.destroy();
    },
  };
}
