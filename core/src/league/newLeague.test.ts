import { drawInviteCode } from '@fcl/core/protocol/inviteCode';
import { leagueRulesSchema } from '@fcl/core/protocol/leagueRules';
import { seededRandom } from '@fcl/core/random';
import { formatLeagueTime } from '@fcl/core/tournament/leagueTime';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { botTeams } from './botTeams';
import { defaultRules, resize } from './newLeague';
import { mostTeams, poolShortfall, poolSize } from './sizes';

const squads = (count, playerCount) =>
  Array.from({ length: count }, (_, index) => ({ id: `f${index}`, playerCount }));
const rulesFor = (teamCount, realTeams = squads(10, 23)) =>
  defaultRules({ teamCount, draftType: 'auction', draftAt: 0, pickSeconds: 60, timeZone: 'UTC' }, realTeams);

test('a new league has 2 RTM cards, a 24 h review, FAAB 100, midnight waivers and all nine categories', () => {
  const rules = rulesFor(8);
  expect(rules).toMatchObject({ rtmCards: 2, tradeReviewHours: 24, faabBudget: 100, waiverMode: 'midnight' });
  expect(rules.enabledCategories).toHaveLength(9);
});

test('the veto threshold is a half, or everyone with four teams, until the commissioner chooses', () => {
  expect([4, 5, 12].map((teamCount) => rulesFor(teamCount).vetoThreshold)).toEqual([1, 0.5, 0.5]);
  expect(resize(rulesFor(8), 4).vetoThreshold).toBe(1);
  expect(resize(rulesFor(4), 8).vetoThreshold).toBe(0.5);
  expect(resize({ ...rulesFor(6), vetoThreshold: 0.25 }, 4).vetoThreshold).toBe(0.25);
});

test.each([
  [4, squads(2, 15), 6, 5],
  [4, squads(10, 23), 15, 11],
  [12, squads(10, 23), 15, 9],
  [10, squads(2, 15), 3, 2],
])('%i teams get the suggested roster and starters', (teamCount, realTeams, rosterSize, starters) => {
  expect(rulesFor(teamCount, realTeams)).toMatchObject({ rosterSize, starters });
});

test('every team count on offer gets valid rules that the pool can fill, and one more would not', () => {
  const counts = [
    fc.integer({ min: 1, max: 20 }),
    fc.integer({ min: 1, max: 30 }),
    fc.integer({ min: 4, max: 12 }),
  ];
  const property = fc.property(...counts, (franchises, playerCount, teamCount) => {
    const realTeams = squads(franchises, playerCount);
    const rules = leagueRulesSchema.parse(rulesFor(teamCount, realTeams));
    const pool = poolSize(realTeams);
    expect(rules.starters).toBeLessThan(rules.rosterSize);
    expect(poolShortfall(rules, pool) === null).toBe(teamCount <= mostTeams(pool));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('an invite code has six characters and no look-alikes', () => {
  const random = seededRandom(1);
  const codes = Array.from({ length: 300 }, () => drawInviteCode(random));
  expect(codes.filter((code) => !/^[2-9A-HJ-NP-Z]{6}$/.test(code))).toEqual([]);
  expect(new Set(codes.join('')).size).toBe(32);
});

test('bots take free names, the last slots, and franchises that are neither backed nor excluded', () => {
  const realTeams = squads(4, 20);
  const rules = { ...rulesFor(4, realTeams), excludedRealTeamIds: ['f1'] };
  const bots = botTeams(rules, [{ name: 'yorker bot', loyalRealTeamId: 'f0' }], realTeams, seededRandom(1));
  expect(bots.map(({ name, draftSlot }) => `${draftSlot} ${name}`)).toEqual([
    '2 Googly Bot',
    '3 Bouncer Bot',
    '4 Doosra Bot',
  ]);
  expect(bots.map((bot) => bot.loyalRealTeamId).sort()).toEqual(['f2', 'f3', null]);
});

test.each([
  ['03-13', 'Sat 13 Mar', '15:00', '10:00'],
  ['03-20', 'Sat 20 Mar', '15:00', '11:00'],
  ['04-03', 'Sat 3 Apr', '16:00', '11:00'],
])('20:30 in India on 2027-%s reads %s, %s in London and %s in New York', (date, day, ...times) => {
  const instant = Date.parse(`2027-${date}T20:30+05:30`);
  expect(
    ['Asia/Kolkata', 'Europe/London', 'America/New_York'].map((zone) => formatLeagueTime(instant, zone)),
  ).toEqual(['20:30', ...times].map((time) => `${day}, ${time}`));
});
