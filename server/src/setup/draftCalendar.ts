import { likelyDraftMs } from '@fcl/core/draft/estimateFinish';
import { fileNameFor } from '@fcl/core/text/fileName';
import { MINUTE } from '@fcl/core/time';
import type { League } from '@fcl/server/leagues/league';
import { createEvent } from 'ics';

/** Its id stays and its sequence rises, so that adding it again moves the event instead of doubling it. */
export function draftCalendar({ id, name, rules, createdAt }: League, now: number) {
  const { error, value } = createEvent({
    uid: `draft-${id}`,
    sequence: Math.floor((now - createdAt) / MINUTE),
    // The library reads this, though its types leave it out.
    ...{ timestamp: now },
    productId: 'Fantasy Cricket League',
    title: `${name}: draft night`,
    description: `${rules.teamCount} teams in a live ${rules.draftType} draft. Open the league to enter the room.`,
    start: rules.draftAt,
    duration: { minutes: Math.ceil(likelyDraftMs(rules) / MINUTE) },
    alarms: [
      { action: 'display', description: 'The draft starts soon', trigger: { minutes: 15, before: true } },
    ],
  });
  if (!value) throw error;
  return { fileName: fileNameFor(name, 'draft.ics'), ics: value };
}
