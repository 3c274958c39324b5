import type { RoomFacts } from '@fcl/core/draft/room';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { Seating } from '@fcl/server/drafts/seating';
import type { Notifier } from '@fcl/server/notifier';

/** Tells a league's managers whom they got and, if they are not in the room, that their turn has come. */
export function notifyOfPicks(
  notifier: Notifier,
  events: DraftEvent[],
  { seating, facts, state }: { seating: Seating; facts: RoomFacts; state: DraftState },
): void {
  if (!seating.leagueId || !events.some(({ type }) => type === 'pick')) return;
  function notify(teamId: string, title: string, body: string) {
    const userId = seating.teams.find(({ id }) => id === teamId)?.userId;
    if (userId) notifier.notify(userId, title, body);
  }

  for (const { teamId, playerId, price } of events.filter((event) => event.type === 'pick')) {
    const name = facts.pool.byId.get(playerId)?.name;
    notify(
      teamId,
      'Pick made',
      `You got ${name}${price === null ? '' : ` for ${price}`} in ${seating.name}.`,
    );
  }
  const { status, turnTeamId, autoTeamIds } = state;
  if (
    status === 'live' &&
    turnTeamId &&
    !facts.presentTeamIds.has(turnTeamId) &&
    !autoTeamIds.includes(turnTeamId)
  )
    notify(turnTeamId, 'Your turn', `You are on the clock in ${seating.name}.`);
}
