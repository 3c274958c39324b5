import { awaitedTeams } from '@fcl/core/autoplay/nextMove';
import { type Move, SERVER } from '@fcl/core/draft/room';
import { SELF_RESUME_MS } from '@fcl/core/protocol/constants';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { SECOND } from '@fcl/core/time';
import type { Audience } from './audience';
import { ALWAYS_AN_OUTAGE_MS } from './downtimeWatch';
import type { OtherProcesses } from './services';

export const OUTAGE_PAUSE: Move = { actor: SERVER, command: { type: 'outage' } };

/** What is counting down: a turn's clock, or the wait to resume. Events that leave it alone keep its identity. */
export const countdownOf = ({ clock, pause }: DraftState) => clock ?? (pause?.resumeAt ? pause : null);
export type Countdown = NonNullable<ReturnType<typeof countdownOf>>;

/** How long a countdown that these events began ran unseen: stored just before downtime, say, and heard of after it. */
export function unseenMs({ clock, pause }: DraftState, events: DraftEvent[], now: number): number {
  const startedAt = pause?.resumeAt ? pause.resumeAt - SELF_RESUME_MS : clock?.startedAt;
  const start = events.findLast(({ at }) => at === startedAt);
  return start ? now - start.at : 0;
}

export function isOutage(state: DraftState, downMs: number, now: number): boolean {
  const hasRunOut = state.clock !== null && state.clock.deadlineAt < now + SECOND;
  return countdownOf(state) !== null && (hasRunOut || downMs >= ALWAYS_AN_OUTAGE_MS);
}

/** Whether the room awaits a manager whose process has just gone quiet, and who has had no time to reach another. */
export function awaitsStrandedManager(
  state: DraftState,
  audience: Audience,
  others: OtherProcesses,
): boolean {
  const stillHeard = [...audience.elsewhere].filter(([processId]) => !others.isQuiet(processId));
  const reachable = [...audience.teamIdsHere, ...stillHeard.flatMap(([, teamIds]) => teamIds)];
  return awaitedTeams(state).some(({ id }) => audience.presentTeamIds.has(id) && !reachable.includes(id));
}
