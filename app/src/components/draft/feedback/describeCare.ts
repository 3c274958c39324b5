import type { RoomNames } from '@/components/draft/roomContext';
import type { EventOf } from '@fcl/core/protocol/draftEvents';

type Played = EventOf<'pick' | 'nominate' | 'bid' | 'pass' | 'rtmOpen'>;

/** Follows "The commissioner". An answer to Right to Match is known by what it led to. */
export function describePlayFor(event: Played, teamId: string, { playerName, teamName }: RoomNames): string {
  const team = teamName(teamId);
  switch (event.type) {
    case 'nominate':
      return `nominated ${playerName(event.playerId)} at ${event.amount} for ${team}`;
    case 'bid':
      return `bid ${event.amount} for ${team}`;
    case 'pass':
      return `passed for ${team}`;
    case 'rtmOpen':
      return `${{ match: 'declined', raise: 'matched', rematch: `raised to ${event.price}` }[event.stage]} for ${team}`;
    case 'pick':
      return event.price === null
        ? `picked ${playerName(event.playerId)} for ${team}`
        : `answered for ${team}: ${playerName(event.playerId)} goes to ${teamName(event.teamId)} for ${event.price}`;
  }
}

export function describeSeat(
  { teamId, isBot, isInCare }: EventOf<'seatChanged'>,
  { teamName }: RoomNames,
): string {
  const drafter = isInCare ? 'the commissioner' : isBot ? 'a bot' : 'its manager';
  return `${teamName(teamId)} is now played by ${drafter}.`;
}
