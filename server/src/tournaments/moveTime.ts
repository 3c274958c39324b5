import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { isCounted } from '@fcl/core/scoring/season';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import { sql } from 'kysely';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { markFixturesFollowed } from '@fcl/server/leagues/followFixtures';
import { updateLeague } from '@fcl/server/leagues/league';
import { changeTournament } from './changeTournament';
import { updateMatch } from './matchEdits';
import { loadMatches, type StoredMatch } from './tournament';

/** Every instant later than `after` moves by `byMs`, but none to before `after`. */
interface TimeMove {
  after: number;
  byMs: number;
}

const FOREVER_MS = 1e14;

const moved = (instant: number, { after, byMs }: TimeMove) =>
  instant > after ? Math.max(after, instant + byMs) : instant;

function movedColumn(column: 'startAt' | 'endAt', { after, byMs }: TimeMove) {
  const instant = sql.ref(column);
  return sql<number>`case when ${instant} <= ${after} then ${instant}
    when ${instant} + ${byMs} < ${after} then ${after} else ${instant} + ${byMs} end`;
}

export const openLeagueIds = (tx: Db, tournamentId: string) =>
  tx
    .selectFrom('leagues')
    .select('id')
    .where('tournamentId', '=', tournamentId)
    .where('phase', '!=', 'ended');

/** Runs a change to a tournament that also changes its leagues' periods, with all of them locked. */
export async function changeCalendar(
  context: Context,
  tournamentId: string,
  change: (tx: Db) => Promise<void>,
): Promise<void> {
  const leagues = await changeTournament(context, tournamentId, async (tx) => {
    const locked = await tx
      .updateTable('leagues')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('id', 'in', openLeagueIds(tx, tournamentId))
      .returning('id')
      .execute();
    await change(tx);
    return locked;
  });
  for (const { id } of leagues) context.bus.publish('leagueChanged', { leagueId: id });
}

/** Moves matches, periods and trade deadlines together, so that each match stays in its period. */
export async function moveTime(tx: Db, tournamentId: string, move: TimeMove): Promise<void> {
  const startAt = movedColumn('startAt', move);
  await tx
    .updateTable('matches')
    .set((eb) => ({
      startAt,
      shiftedByMs: sql`${eb.ref('shiftedByMs')} + ${startAt} - ${eb.ref('startAt')}`,
      version: eb('version', '+', 1),
    }))
    .where('tournamentId', '=', tournamentId)
    .where('startAt', '>', move.after)
    .execute();

  const leagueIds = openLeagueIds(tx, tournamentId);
  await tx
    .updateTable('periods')
    .set({ startAt, endAt: movedColumn('endAt', move) })
    .where('leagueId', 'in', leagueIds)
    .execute();
  // A period that lay wholly in the skipped days held no match.
  await tx
    .deleteFrom('periods')
    .where('leagueId', 'in', leagueIds)
    .whereRef('startAt', '=', 'endAt')
    .execute();

  for (const league of await leagueIds.select('rules').execute()) {
    const rules = JSON.parse(league.rules) as LeagueRules;
    const tradeDeadlineAt = rules.tradeDeadlineAt && moved(rules.tradeDeadlineAt, move);
    if (tradeDeadlineAt === rules.tradeDeadlineAt) continue;
    await updateLeague(tx, league.id, { rules: JSON.stringify({ ...rules, tradeDeadlineAt }) });
  }
}

/** Just after now and after every match begun, so that all done so far counts as before it. */
const nextInstant = (matches: StoredMatch[], now: number) =>
  Math.max(now, ...matches.filter(isCounted).map(({ startAt }) => startAt)) + 1;

/** Skips the wait for the next match or, when none is left, for the end of the leagues' last periods. */
export function skipTheWait(context: Context, tournamentId: string): Promise<void> {
  return changeCalendar(context, tournamentId, async (tx) => {
    const matches = await loadMatches(tx, tournamentId);
    const after = nextInstant(matches, context.clock.now());
    const next = matches.find((match) => !isFinished(match));
    const byMs = next ? after - next.startAt : -FOREVER_MS;
    if (byMs >= 0) return;
    await moveTime(tx, tournamentId, { after, byMs });
    await markFixturesFollowed(tx, tournamentId);
  });
}

/** Starts one match now, ahead of its listed time. A league that would have counted it, and has not begun, begins now. */
export async function startEarly(context: Context, match: StoredMatch): Promise<void> {
  const startAt = context.clock.now() + 1;
  if (match.startAt <= startAt) return;
  await changeCalendar(context, match.tournamentId, async (tx) => {
    await updateMatch(tx, match.id, { startAt, shiftedByMs: match.shiftedByMs + startAt - match.startAt });
    await tx
      .updateTable('periods')
      .set({ startAt })
      .where('leagueId', 'in', openLeagueIds(tx, match.tournamentId))
      .where((eb) => eb.between('startAt', startAt, match.startAt))
      .where('startAt', '=', ({ selectFrom }) =>
        selectFrom('periods as own')
          .select(({ fn }) => fn.min('own.startAt').as('first'))
          .whereRef('own.leagueId', '=', 'periods.leagueId'),
      )
      .execute();
    await markFixturesFollowed(tx, match.tournamentId);
  });
}
