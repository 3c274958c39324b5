import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { Context } from '@fcl/server/context';
import { changeTournament } from '@fcl/server/tournaments/changeTournament';
import type { TestTournament } from './tournaments';

export function markOverseas(
  { context }: { context: Context },
  { id: tournamentId, players }: TestTournament,
  isOverseas: (player: PoolPlayer) => boolean,
) {
  const ids = players.filter(isOverseas).map(({ id }) => id);
  return changeTournament(context, tournamentId, async (tx) => {
    await tx.updateTable('players').set({ origin: 'overseas' }).where('id', 'in', ids).execute();
    await tx
      .updateTable('tournaments')
      .set((eb) => ({ poolVersion: eb('poolVersion', '+', 1) }))
      .where('id', '=', tournamentId)
      .execute();
  });
}
