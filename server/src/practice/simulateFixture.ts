import { hash } from 'node:crypto';
import { seededRandom } from '@fcl/core/random';
import type { Recording } from '@fcl/core/scorecard/recording';
import { simulateMatch } from '@fcl/core/scorecard/simulateMatch';
import { playoffPairing } from '@fcl/core/tournament/practiceFixtures';
import type { Db } from '@fcl/server/db/database';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { loadPlayers } from '@fcl/server/tournaments/players';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { loadMatches } from '@fcl/server/tournaments/tournament';

/** Invents a Practice Cup match. Its seed is the cup and the match number, so every process invents the same one. */
export async function simulateFixture(
  db: Db,
  cup: TournamentRow,
  matchId: string,
): Promise<Recording | null> {
  const matches = await loadMatches(db, cup.id);
  const match = matches.find(({ id }) => id === matchId);
  const { homeId, awayId } = match?.homeId ? match : playoffPairing(matchId, matches);
  if (!match || !homeId || !awayId) return null;

  const teams = await TeamDirectory.load(db, cup.id);
  const players = await loadPlayers(db, cup.id);
  const squadOf = (id: string) => ({
    ...teams.require(id),
    players: players.filter(({ realTeamId }) => realTeamId === id),
  });
  const seed = hash('sha256', `${cup.slug} ${match.number}`, 'buffer').readInt32BE();
  return simulateMatch(squadOf(homeId), squadOf(awayId), seededRandom(seed));
}
