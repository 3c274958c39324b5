import { instructionsAfter } from '@fcl/core/draft/instructions';
import type { Move, RoomFacts } from '@fcl/core/draft/room';
import { teamOnClock } from '@fcl/core/draft/teams';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { Db } from '@fcl/server/db/database';
import { commissionerActivity, type DraftActivity, recordDraftActivity } from '@fcl/server/drafts/activity';
import { followInLeague } from '@fcl/server/drafts/followInLeague';
import { addLatePlayers } from '@fcl/server/drafts/latePlayers';
import { Overtaken } from '@fcl/server/drafts/log/log';
import type { Seating } from '@fcl/server/drafts/seating';
import { changeInstructions } from '@fcl/server/leagues/instructions';
import { type League } from '@fcl/server/leagues/league';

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
  for (const event of events)
    if (event.type === 'playersAdded')
      activity.push({ kind: 'playersAdded', playerIds: event.players.map(({ id }) => id) });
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
  if (!league) return;
  if (move.command.type === 'addPlayers') await addLatePlayers(tx, seating, facts, now);
  await followInLeague(tx, league, consequences, facts.pool, now);
  for (const entry of consequences.activity) await recordDraftActivity(tx, league.id, now, entry);
}
