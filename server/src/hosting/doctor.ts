import type { Context } from '@fcl/server/context';
import type { Settings } from '@fcl/server/settings';
import { checkClock } from './checks/clock';
import type { Finding } from './checks/finding';
import { checkMail } from './checks/mail';
import { checkPublicAddress, checkServer, checkSockets } from './checks/reach';
import { checkResults } from './checks/results';
import { checkSources } from './checks/sources';
import { checkBackups, checkDatabase, checkDisk } from './checks/storage';

/** Answers null where it does not apply. It changes nothing. */
type Check<Subject> = (subject: Subject) => Promise<Finding | null>;

const OF_SETTINGS: Record<string, Check<Settings>> = {
  Disk: checkDisk,
  Backups: checkBackups,
  Server: checkServer,
  'Public address': checkPublicAddress,
  Sockets: checkSockets,
  Mail: checkMail,
};

/** These run once the database is known to be sound. */
const OF_DATA: Record<string, Check<Context>> = {
  Clock: checkClock,
  Sources: checkSources,
  Results: checkResults,
};

/** Gives each finding under its name, as soon as it is made. */
export async function* examine(settings: Settings, openContext: () => Promise<Context>) {
  const database = await checkDatabase(settings);
  yield { name: 'Database', ...database };
  yield* runChecks(OF_SETTINGS, settings);
  if (database.verdict === 'fault') return;
  const context = await openContext();
  try {
    yield* runChecks(OF_DATA, context);
  } finally {
    await context.close();
  }
}

async function* runChecks<Subject>(checks: Record<string, Check<Subject>>, subject: Subject) {
  for (const [name, check] of Object.entries(checks)) {
    const finding = await check(subject);
    if (finding) yield { name, ...finding };
  }
}
