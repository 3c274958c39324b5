import { lockedRefusal, type Control } from '@fcl/core/league/locks';
import type { Db } from '@fcl/server/db/database';
import { enforce } from '@fcl/server/refused';
import type { League } from './league';
import { loadFirstCountedMatchAt } from './periods';

export async function loadProgress(tx: Db, league: League, now: number) {
  return { phase: league.phase, firstCountedMatchAt: await loadFirstCountedMatchAt(tx, league), now };
}

export async function requireUnlocked(tx: Db, league: League, control: Control, now: number): Promise<void> {
  enforce(lockedRefusal([control], await loadProgress(tx, league, now)));
}
