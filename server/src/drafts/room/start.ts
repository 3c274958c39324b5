import { decide } from '@fcl/core/draft/decide';
import { eventsOf } from '@fcl/core/draft/decision';
import type { EmptySeats } from '@fcl/core/league/startRefusal';
import type { Db } from '@fcl/server/db/database';
import { recordDraftActivity } from '@fcl/server/drafts/activity';
import { freezePool, loadDraftPool } from '@fcl/server/drafts/pools';
import { loadSeating, newBotSeed, requireSeat, setupOf } from '@fcl/server/drafts/seating';
import type { League } from '@fcl/server/leagues/league';
import { requireCommissioner } from '@fcl/server/leagues/membership';
import { readyLeagueForDraft } from '@fcl/server/phases/readyForDraft';
import { enforce } from '@fcl/server/refused';
import { loadPool } from '@fcl/server/tournaments/pool';
import { Batch } from './batch';
import type { Preparation } from './commit';
import type { Posted } from './mailbox';
import type { Room } from './room';

/** Starts a league's draft or a mock, on the seats and the pool as they are stored and not as the room last read them. */
export const prepareStart =
  (room: Room, { userId, emptySeats, isCalled }: Posted<'start'>): Preparation =>
  async (tx, league) => {
    const { clock } = room.services.context;
    if (league) {
      requireCommissioner(league, userId);
      await settleLeague(tx, league, emptySeats, clock.now());
    }
    const seating = await loadSeating(tx, room.draftId);
    const facts = { ...room.facts, pool: await loadDraftPool(tx, seating), seed: seating.seed };
    const command = { type: 'begin', setup: setupOf(seating), isCalled } as const;
    const decision = decide(room.state, { actor: requireSeat(seating, userId), command }, clock.now(), facts);
    if (decision.kind === 'refused') enforce(decision.refusal);
    return new Batch(room).takeEvents(eventsOf(decision));
  };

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
