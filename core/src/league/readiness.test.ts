import { DAY } from '@fcl/core/time';
import { expect, test } from 'vitest';
import { defaultRules } from './newLeague';
import { checkReadiness } from './readiness';

const realTeams = ['a', 'b'].map((id) => ({ id, playerCount: 15 }));
const team = { isManaged: true, loyalRealTeamId: 'a' };
const READY = {
  rules: defaultRules(
    { teamCount: 4, draftType: 'auction', draftAt: DAY, pickSeconds: 60, timeZone: 'UTC' },
    realTeams,
  ),
  teams: [team, team, team, team],
  periods: [{ startAt: 2 * DAY, endAt: 9 * DAY }],
  schedulePlan: null,
  now: 0,
};
const MATCHES = [3, 5, 7].map((day) => ({ startAt: day * DAY, isPlayoff: false }));

const findings = ({ rules, matches = MATCHES, ...changes }) =>
  checkReadiness({ ...READY, ...changes, rules: { ...READY.rules, ...rules } }, { realTeams, matches });

test('a league that is ready is told only how long its draft should take', () => {
  expect(findings({})).toEqual([
    { level: 'note', fix: 'draft', message: 'The draft should take about 20 min.' },
  ]);
});

test.each([
  [
    'A draft needs 4 teams. Invite 2 more, or start with bots.',
    'blocker',
    'members',
    { teams: [team, team] },
  ],
  ['4 teams of 8 need 32 players, but the pool has 30.', 'blocker', 'draft', { rules: { rosterSize: 8 } }],
  [
    '1 team backs no franchise, and so cannot use Right to Match.',
    'advice',
    'rtm',
    { teams: [team, team, team, { ...team, loyalRealTeamId: null }] },
  ],
  [
    '1 place is empty. You can shrink the league or seat bots.',
    'advice',
    'members',
    { rules: { teamCount: 5 } },
  ],
  ['No match is left to play, so nothing would score.', 'blocker', 'schedule', { now: 8 * DAY }],
  ['One vote is enough to veto a trade.', 'advice', 'trades', { rules: { vetoThreshold: 0.5 } }],
  [
    '2 matches are in no period and will not score.',
    'advice',
    'schedule',
    { periods: [{ startAt: 2 * DAY, endAt: 4 * DAY }] },
  ],
  [
    'No match is scheduled yet. Periods will follow when the fixtures arrive.',
    'advice',
    'schedule',
    { matches: [] },
  ],
  [
    '1 match starts before the draft is likely to end, and will not score.',
    'advice',
    'draft',
    { rules: { draftAt: 4 * DAY } },
  ],
])('finds: %s', (message, level, fix, changes) => {
  expect(findings(changes).slice(0, -1)).toEqual([{ level, fix, message }]);
});

test('a snake league is not asked for loyalties', () => {
  const teams = READY.teams.map(() => ({ ...team, loyalRealTeamId: null }));
  expect(findings({ teams, rules: { draftType: 'snake' } })).toMatchObject([{ level: 'note' }]);
});
