import { getDraftCalendar } from '@fcl/core/protocol/calendar';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';

test("the draft is one event at its time in UTC, and the league's name stays text", async ({ server }) => {
  const draft = await setUpDraft(server, { name: '../A;B,C\\nEND:VEVENT' });
  const params = { leagueId: draft.league.id };
  const { fileName, ics } = await draft.manager(2).call(getDraftCalendar, { params });
  const lines = ics.split('\r\n');
  const start = new Date(draft.league.rules.draftAt).toISOString().replace(/[-:]|\.\d+/g, '');
  expect(lines).toContain(`DTSTART:${start}`);
  expect(lines).toContain(String.raw`SUMMARY:../A\;B\,C\\nEND:VEVENT: draft night`);
  expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
  expect(fileName).toBe('a-b-c-nend-vevent-draft.ics');
});
