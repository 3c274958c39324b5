import { squadsRefusal } from '@fcl/core/league/squadsProblem';
import { copyBackRefusal, planRehearsal, rehearsalRefusal } from '@fcl/core/mocks/planMock';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { loadOwnInstructions, saveOwnInstructions } from '@fcl/server/drafts/instructions';
import { loadOwnSeat } from '@fcl/server/drafts/seating';
import { loadDraftId, loadLeague, loadTeams, type League } from '@fcl/server/leagues/league';
import { enforce, notFound } from '@fcl/server/refused';
import { loadPlayers } from '@fcl/server/tournaments/players';
import { loadRealTeams } from '@fcl/server/tournaments/tournament';
import type { FastifyInstance } from 'fastify';
import { requireMock } from './loadMocks';
import { openMock } from './openMock';

async function loadLeagueSeat(db: Db, leagueId: string, userId: string) {
  return loadOwnSeat(db, await loadDraftId(db, leagueId), userId);
}

export async function rehearse(app: FastifyInstance, { id, tournamentId, rules }: League, userId: string) {
  const { db } = app.context;
  const realTeams = await loadRealTeams(db, tournamentId);
  enforce(rehearsalRefusal(rules, realTeams));
  const teams = (await loadTeams(db, id)).map((team) => ({ ...team, isMine: team.userId === userId }));
  enforce(squadsRefusal(rules, { teams, players: await loadPlayers(db, tournamentId) }));
  const instructions = await loadOwnInstructions(db, await loadLeagueSeat(db, id, userId));
  return openMock(app, {
    ...planRehearsal(rules, teams, realTeams, Math.random),
    userId,
    tournamentId,
    rehearsal: { leagueId: id, instructions },
  });
}

export async function copyBack(context: Context, draftId: string, userId: string): Promise<void> {
  const { db } = context;
  const { rehearsedLeagueId } = await requireMock(db, draftId, userId);
  if (!rehearsedLeagueId) throw notFound('league');
  const rehearsed = await loadOwnInstructions(db, await loadOwnSeat(db, draftId, userId));
  const seat = await loadLeagueSeat(db, rehearsedLeagueId, userId);
  enforce(copyBackRefusal((await loadLeague(db, rehearsedLeagueId)).phase));
  await saveOwnInstructions(context, seat, rehearsed);
}
