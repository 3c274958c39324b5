import { inOneWrite } from '@fcl/server/connections/connection';
import type { Db } from '@fcl/server/db/database';
import { appendOrThrow, type LogRow } from '@fcl/server/drafts/log/log';
import { changeLeague, type League } from '@fcl/server/leagues/league';
import type { Batch } from './batch';
import { storeConsequences } from './consequences';
import { notifyOfPicks } from './notices';
import type { Room } from './room';

/** Makes a batch inside the transaction that will store it. */
export type Preparation = (tx: Db, league?: League) => Promise<Batch>;

/** The one way into a draft's log: store, then apply, then tell. */
export async function commit(room: Room, decided: Batch | Preparation): Promise<Batch> {
  const { context, others } = room.services;
  const { batch, row } = await store(room, decided);
  if (row && room.audience.elsewhere.size > 0) others.tellAppended(row);
  const events = room.history.add(batch.entries, batch.state);
  const sender = batch.answers[0]?.submission.connection;
  const hearingSeveral = events.length > 1 ? [...room.audience.teamIds.keys()] : sender ? [sender] : [];
  inOneWrite(hearingSeveral, () => {
    room.announce(events);
    for (const { submission, refusal } of batch.answers) submission.answer(refusal);
  });
  notifyOfPicks(context.notifier, events, room);
  return batch;
}

async function store(room: Room, decided: Batch | Preparation): Promise<{ batch: Batch; row?: LogRow }> {
  if (typeof decided === 'function') return storeInTransaction(room, decided, room.seating.leagueId);
  if (decided.consequences) {
    // Telling the league of a change would give away that a pass had withdrawn a private limit.
    return storeInTransaction(room, async () => decided, decided.isPrivate ? null : room.seating.leagueId);
  }
  if (decided.entries.length === 0) return { batch: decided };
  const row = room.history.nextRow(decided.entries);
  await room.services.committer.append(row);
  return { batch: decided, row };
}

/** For what changes more than the log, and so cannot share other rooms' commit. */
async function storeInTransaction(room: Room, prepare: Preparation, leagueId: string | null) {
  const { context } = room.services;
  const { draftId } = room;

  async function storeAll(tx: Db, league?: League) {
    const batch = await prepare(tx, league);
    const row = room.history.nextRow(batch.entries);
    await appendOrThrow(tx, row);
    if (batch.consequences)
      await storeConsequences(tx, league, batch.consequences, room, context.clock.now());
    return { batch, row };
  }

  const stored = await (leagueId
    ? changeLeague(context, leagueId, storeAll)
    : context.db.transaction().execute(storeAll));
  for (const teamId of stored.batch.consequences?.teamsLosingInstructions ?? [])
    context.bus.publish('instructionsChanged', { draftId, teamId });
  return stored;
}
