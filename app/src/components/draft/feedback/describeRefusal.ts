import type { RoomNames } from '@/components/draft/roomContext';
import type { ShownRefusal } from '@/stores/draft';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';

/** The code of a tap that was not sent, because its control had only just changed. */
export const MISSED_TAP = 'missedTap';

const OVERTAKEN_CODES = [MISSED_TAP, 'bidTooLow', 'staleTurn', 'biddingClosed'];
/** An older event is not what a tap ran into. */
const JUST_BEFORE_MS = 3000;

type Names = RoomNames & { myTeamId: string };

function whoWasFirst(event: DraftEvent, { teamName, playerName, myTeamId }: Names): string | null {
  if (event.type === 'rtmOpen') return 'The room moved on to Right to Match.';
  if (event.type !== 'bid' && event.type !== 'nominate' && event.type !== 'pick') return null;
  if (event.teamId === myTeamId) return null;
  const team = teamName(event.teamId);
  if (event.type === 'bid') return `${team} got there first with ${event.amount}.`;
  return `${team} has just ${event.type === 'pick' ? 'taken' : 'nominated'} ${playerName(event.playerId)}.`;
}

/** A refusal in words, with whoever got there first if that was its cause. */
export function describeRefusal({ code, message, at, lastEvent }: ShownRefusal, names: Names): string {
  const isOvertaken = OVERTAKEN_CODES.includes(code) && lastEvent && at - lastEvent.at < JUST_BEFORE_MS;
  const first = isOvertaken && whoWasFirst(lastEvent, names);
  return first ? `${first} Your tap did nothing.` : message;
}
