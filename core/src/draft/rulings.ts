import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { Ruling } from '@fcl/core/protocol/draftRoom';

/** Whether an event stays in the room's history: all that the commissioner does, and whatever else is not plain play. */
export function isRuling(event: DraftEvent): boolean {
  if ('playedFor' in event) return true;
  switch (event.type) {
    case 'pick':
    case 'nominate':
      return event.madeBy === 'commissioner';
    case 'auto':
      return event.byCommissioner;
    case 'start':
    case 'bid':
    case 'pass':
    case 'rtmOpen':
    case 'resumeScheduled':
      return false;
    default:
      return true;
  }
}

export type HistoryEntry = { pickNo: number } | { rulingNo: number; event: DraftEvent };

/** Picks and rulings in one list, latest first. A ruling made after a pick that was since undone moves back with it. */
export function historyOf(pickCount: number, rulings: readonly Ruling[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let pickNo = pickCount;
  for (const [rulingNo, { event, afterPicks }] of [...rulings.entries()].reverse()) {
    while (pickNo > afterPicks) entries.push({ pickNo: pickNo-- });
    entries.push({ rulingNo, event });
  }
  while (pickNo > 0) entries.push({ pickNo: pickNo-- });
  return entries;
}
