import type { Clock } from './clock';
import type { Db } from './db/database';
import type { Notifier } from './notifier';
import type { Settings } from './settings';
import type { Bus } from './signals/bus';

/** One league, those of one tournament, or all. */
export interface Leagues {
  leagueId?: string;
  tournamentId?: string;
}

/** What every feature needs from the outside world. */
export interface Context {
  settings: Settings;
  db: Db;
  bus: Bus;
  clock: Clock;
  notifier: Notifier;
  /** Writes a line for the host to read. */
  print(line: string): void;
  /** Does whatever has fallen due in these leagues. A change calls it first, outside its transaction. */
  catchUp(among: Leagues): Promise<void>;
  /** Lays out its leagues' periods again if a tournament's fixtures have changed. A change to one calls it last. */
  followFixtures(tournamentId: string): Promise<void>;
  close(): Promise<void>;
}
