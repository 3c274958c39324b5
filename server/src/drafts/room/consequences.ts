import { holdingsOf } from '@fcl/core/draft/availablePlayers';
import { instructionsAfter } from '@fcl/core/draft/instructions';
import { undoCutoffRefusal } from '@fcl/core/draft/revert';
import type { Move, RoomFacts } from '@fcl/core/draft/room';
import { teamOnClock } from '@fcl/core/draft/teams';
import { hasPlayStarted } from '@fcl/core/league/locks';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import type { Db } from '@fcl/server/db/database';
import { commissionerActivity, type DraftActivity, recordDraftActivity } from '@fcl/server/drafts/activity';
import { changeInstructions } from '@fcl/server/drafts/instructions';
import { Overtaken } from '@fcl/server/drafts/log/log';
import { withdrawRemovedPlayers } from '@fcl/server/drafts/pools';
import type { Seating } from '@fcl/server/drafts/seating';
import { type League, updateLeague } from '@fcl/server/leagues/league';
import { loadProgress } from '@fcl/server/leagues/locks';
import { clearRosters, fillRosters } from '@fcl/server/phases/fillRosters';
import { enforce } from '@fcl/server/refused';
import { hasRosterChanged } from '@fcl/server/rosters/rosters';

interface Step {
  move: Move;
  events: DraftEvent[];
  before: DraftState;
  after: DraftState;
}

/** What one command changes beyond the log, all of which is stored in the same transaction as its events. */
export interface Consequences extends Step {
  activity: DraftActivity[];
  teamsLosingInstructions: string[];
}

export function consequencesOf(step: Step, { leagueId }: Seating, facts: RoomFacts): Consequences | null {
  const activity = leagueId ? activityOf(step) : [];
  const teamsLosingInstructions = [];
  for (const [teamId, stored] of facts.instructions)
    if (instructionsAfter(stored, teamId, step.move, step.before) !== stored)
      teamsLosingInstructions.push(teamId);
  return activity.length + teamsLosingInstructions.length > 0
    ? { ...step, activity, teamsLosingInstructions }
    : null;
}

function activityOf({ move, events, before, after }: Step): DraftActivity[] {
  const isAuction = after.rules.draftType === 'auction';
  const activity =
    move.actor.role === 'commissioner'
      ? events.flatMap((event) => commissionerActivity(event, isAuction))
      : [];
  const actedForTeamId = move.command.type === 'actFor' && teamOnClock(before);
  if (actedForTeamId) activity.push({ kind: 'actedFor', teamId: actedForTeamId });
  if (after.status === 'done' && before.status !== 'done') activity.push({ kind: 'finished' });
  if (before.status === 'done' && after.status !== 'done') activity.push({ kind: 'reopened' });
  return activity;
}

export async function storeConsequences(
  tx: Db,
  league: League | undefined,
  consequences: Consequences,
  { seating, facts }: { seating: Seating; facts: RoomFacts },
  now: number,
): Promise<void> {
  const { move, before, teamsLosingInstructions } = consequences;
  const hasLostTheRole =
    league && move.actor.role === 'commissioner' && league.commissionerId !== seating.commissionerId;
  const hasJustEnded = league?.phase === 'ended' && !seating.hasLeagueEnded;
  if (hasLostTheRole || hasJustEnded) throw new Overtaken();
  for (const teamId of teamsLosingInstructions)
    await changeInstructions(tx, { draftId: seating.draftId, teamId }, (stored) =>
      instructionsAfter(stored, teamId, move, before),
    );
  if (league) await followInLeague(tx, league, consequences, facts, now);
}

async function followInLeague(
  tx: Db,
  league: League,
  { before, after, activity }: Consequences,
  { pool }: RoomFacts,
  now: number,
) {
  if (before.status === 'done') {
    enforce(await reopenRefusal(tx, league, now));
    await clearRosters(tx, league.id, now);
    await withdrawRemovedPlayers(tx, league, pool, now);
  }
  if (after.status === 'done') {
    const ranked = holdingsOf(after).map((pick) => ({
      ...pick,
      rank: pool.byId.get(pick.playerId)?.rank ?? Infinity,
    }));
    await fillRosters(tx, league, ranked, now);
  }
  if (after.status === 'pending' && before.status !== 'pending') {
    await updateLeague(tx, league.id, { phase: 'setup' });
    await tx.updateTable('drafts').set({ poolId: null }).where('leagueId', '=', league.id).execute();
  }
  for (const entry of activity) await recordDraftActivity(tx, league.id, now, entry);
}

/** Why a league's finished draft can no longer be reverted or reset. */
export async function reopenRefusal(db: Db, league: League, now: number): Promise<Refusal | null> {
  return undoCutoffRefusal({
    hasCountedMatchStarted: league.phase === 'ended' || hasPlayStarted(await loadProgress(db, league, now)),
    hasRosterChanged: await hasRosterChanged(db, league.id),
  });
}
