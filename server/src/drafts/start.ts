import { randomInt } from 'node:crypto';
import { decide } from '@fcl/core/draft/decide';
import type { EmptySeats } from '@fcl/core/league/startRefusal';
import type { Db } from '@fcl/server/db/database';
import { changeLeague, type League } from '@fcl/server/leagues/league';
import { requireCommissioner } from '@fcl/server/leagues/membership';
import { readyLeagueForDraft } from '@fcl/server/phases/readyForDraft';
import { enforce } from '@fcl/server/refused';
import { loadPool } from '@fcl/server/tournaments/pool';
import type { FastifyInstance } from 'fastify';
import { recordDraftActivity } from './activity';
import { History } from './history';
import { appendToLogs, readLog } from './log';
import { freezePool, loadDraftPool } from './pools';
import { loadSeating, requireSeat, setupOf } from './seating';

export const newBotSeed = () => randomInt(2 ** 31);

/** Starts a league's draft or a mock. The room stays in memory meanwhile, so that it sees its clock start. */
export function beginDraft(
  { context, rooms }: Pick<FastifyInstance, 'context' | 'rooms'>,
  { draftId, userId, emptySeats = 'shrink' }: { draftId: string; userId: string; emptySeats?: EmptySeats },
): Promise<void> {
  async function begin(tx: Db, league?: League) {
    if (league) {
      requireCommissioner(league, userId);
      await settleLeague(tx, league, emptySeats, context.clock.now());
    }
    await appendStart(tx, draftId, userId, context.clock.now());
  }

  return rooms.visit(draftId, userId, async ({ seating: { leagueId }, sequencer }) => {
    await (leagueId ? changeLeague(context, leagueId, begin) : context.db.transaction().execute(begin));
    if (!leagueId) context.bus.publish('draftChanged', { draftId });
    await sequencer.upToDate();
  });
}

async function settleLeague(tx: Db, unsettled: League, emptySeats: EmptySeats, now: number): Promise<void> {
  const { league } = await readyLeagueForDraft(tx, unsettled, emptySeats, now);
  const poolId = await freezePool(tx, await loadPool(tx, league.tournamentId, league.rules), now);
  await tx
    .updateTable('drafts')
    .set({ poolId, seed: newBotSeed() })
    .where('leagueId', '=', league.id)
    .execute();
  await recordDraftActivity(tx, league.id, now, { kind: 'started' });
}

async function appendStart(tx: Db, draftId: string, userId: string, now: number): Promise<void> {
  const seating = await loadSeating(tx, draftId);
  const pool = await loadDraftPool(tx, seating);
  const facts = { pool, instructions: new Map(), presentTeamIds: new Set<string>(), seed: seating.seed };
  const move = {
    actor: requireSeat(seating, userId),
    command: { type: 'begin', setup: setupOf(seating) },
  } as const;
  const history = new History(draftId);
  // Someone in the lobby may switch auto mode on between the read and the write.
  for (let isStored = false; !isStored;) {
    history.addRows(await readLog(tx, draftId, history.seq));
    const decision = decide(history.state, move, now, facts);
    if (decision.kind === 'refused') return enforce(decision.refusal);
    const { events } = decision;
    isStored = (await appendToLogs(tx, [history.nextRow([{ events }])])).has(draftId);
  }
}
