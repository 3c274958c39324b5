import { groupBy } from '@fcl/core/groupBy';
import { inferRole } from '@fcl/core/tournament/roles';
import type { Context } from '@fcl/server/context';
import { changeTournament } from './changeTournament';
import { parsePast } from './players';
import { loadTournament } from './tournament';

/** Gives a role, from their figures so far, to each player who was listed without one. */
export async function inferRoles(context: Context, tournamentId: string): Promise<void> {
  const { kind } = await loadTournament(context.db, tournamentId);
  const players = await context.db
    .selectFrom('players')
    .leftJoin('lines', 'lines.playerId', 'players.id')
    .select(({ fn }) => [
      'players.id',
      'role',
      'past',
      fn.sum<number | null>('ballsFaced').as('ballsFaced'),
      fn.sum<number | null>('ballsBowled').as('ballsBowled'),
      fn.sum<number | null>('stumpings').as('stumpings'),
    ])
    .where('tournamentId', '=', tournamentId)
    .where((eb) => eb('role', 'is', null).or('isRoleInferred', '=', 1))
    // A replay's roles were inferred from results that it now holds back.
    .$if(kind === 'replay', (query) => query.where('role', 'is', null))
    .groupBy('players.id')
    .execute();
  const changes = players.flatMap((player) => {
    const past = parsePast(player.past);
    const total = (name: 'ballsFaced' | 'ballsBowled' | 'stumpings') =>
      (player[name] ?? 0) + (past?.[name] ?? 0);
    const role = inferRole({
      ballsFaced: total('ballsFaced'),
      ballsBowled: total('ballsBowled'),
      stumpings: total('stumpings'),
    });
    return role === player.role ? [] : { id: player.id, role };
  });
  if (changes.length === 0) return;
  await changeTournament(context, tournamentId, async (tx) => {
    for (const [role, changed] of groupBy(changes, (change) => change.role)) {
      const ids = changed.map(({ id }) => id);
      await tx.updateTable('players').set({ role, isRoleInferred: 1 }).where('id', 'in', ids).execute();
    }
  });
}
