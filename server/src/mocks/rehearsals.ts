import { reviseInstructions } from '@fcl/core/draft/instructions';
import { planRehearsal, rehearsalRefusal } from '@fcl/core/mocks/planMock';
import { NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { changeInstructions, loadInstructions } from '../drafts/instructions';
import { loadDraftPool } from '../drafts/pools';
import { loadSeating, requireSeat } from '../drafts/seating';
import { enforce, notFound } from '../http/errors';
import { loadDraftId, loadTeams, type League } from '../leagues/league';
import { loadRealTeams } from '../tournaments/tournament';
import { requireMock } from './loadMocks';
import { openMock } from './openMock';

async function loadSeat(db: Db, draftId: string, userId: string) {
  const seating = await loadSeating(db, draftId);
  const { teamId } = requireSeat(seating, userId);
  const instructions = (await loadInstructions(db, draftId)).get(teamId) ?? NO_INSTRUCTIONS;
  return { seating, seat: { draftId, teamId }, instructions };
}

async function loadLeagueSeat(db: Db, leagueId: string, userId: string) {
  return loadSeat(db, await loadDraftId(db, leagueId), userId);
}

export async function rehearse(app: FastifyInstance, { id, tournamentId, rules }: League, userId: string) {
  const { db } = app.context;
  const realTeams = await loadRealTeams(db, tournamentId);
  enforce(rehearsalRefusal(rules, realTeams));
  const teams = (await loadTeams(db, id)).map((team) => ({ ...team, isMine: team.userId === userId }));
  const { instructions } = await loadLeagueSeat(db, id, userId);
  return openMock(app, {
    ...planRehearsal(rules, teams, realTeams, Math.random),
    userId,
    tournamentId,
    rehearsal: { leagueId: id, instructions },
  });
}

export async function copyBack({ db, bus, clock }: Context, draftId: string, userId: string): Promise<void> {
  const { rehearsedLeagueId } = await requireMock(db, draftId, userId);
  if (!rehearsedLeagueId) throw notFound('league');
  const { instructions } = await loadSeat(db, draftId, userId);
  const { seating, seat } = await loadLeagueSeat(db, rehearsedLeagueId, userId);
  const pool = await loadDraftPool(db, seating);
  await db
    .transaction()
    .execute((tx) =>
      changeInstructions(tx, seat, (stored) => reviseInstructions(stored, instructions, pool, clock.now())),
    );
  bus.publish('instructionsChanged', seat);
}
