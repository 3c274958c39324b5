import { nextMove } from '@fcl/core/autoplay/nextMove';
import { draftEventSchema } from '@fcl/core/protocol/draftEvents';
import { draftStateSchema } from '@fcl/core/protocol/draftState';
import { sumOf } from '@fcl/core/statistics';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { evolve } from './evolve';
import { NEW_DRAFT } from './lobby';
import { maximumBid, teamOnClock } from './teams';
import { NIGHT_ACTS } from './testing/nightActs';
import { rankedPool } from './testing/pools';
import { auction } from './testing/table';

const pool = rankedPool(16);
const teamId = fc.constantFrom(...'ABCD');
const franchise = fc.constantFrom('T', 'U', null);

const anyOptions = fc.record({
  draftType: fc.constantFrom('snake', 'auction', 'auction'),
  rtmStyle: fc.constantFrom('match', 'finalRaise'),
  rosterSize: fc.integer({ min: 3, max: 4 }),
  rtmCards: fc.integer({ min: 0, max: 2 }),
  bots: fc.constantFrom('', 'D', 'BC'),
  loyalties: fc.record({ A: franchise, B: franchise, C: franchise, D: franchise }),
  seed: fc.nat(),
});

function whilePaused(type) {
  return (table, details) => ['pause', type, 'resume'].forEach((each) => table.attempt('A', each, details));
}
const byAnyone = (type) => (table, details) => table.attempt(details.teamId, type, details);
const inTurn = (type) => (table, details) =>
  table.attempt(teamOnClock(table.state) ?? details.teamId, type, details);
const PLAYS = ['pick', 'nominate', 'bid', 'pass', 'match', 'raise', 'decline'];

const act = fc.oneof(
  { weight: 12, arbitrary: fc.constantFrom(...PLAYS.map(inTurn)) },
  { weight: 8, arbitrary: fc.constant((table) => nextMove(table.state, table.room) && table.step()) },
  {
    weight: 3,
    arbitrary: fc.constantFrom(...[...PLAYS, 'setAuto', 'pause', 'revert', 'hold'].map(byAnyone)),
  },
  { weight: 6, arbitrary: fc.constantFrom(...NIGHT_ACTS) },
  { weight: 2, arbitrary: fc.constantFrom(...['revert', 'voidBid', 'addTime'].map(whilePaused)) },
  {
    weight: 2,
    arbitrary: fc.constant((table, { teamId, playerId, amount }) =>
      table.instruct(teamId, {
        queue: [playerId],
        ceilings: { [table.state.lot?.playerId]: amount },
        matchLimits: { [playerId]: amount },
      }),
    ),
  },
  fc.constantFrom(
    (table) => table.server({ type: 'outage' }),
    (table) => table.attempt('A', 'reset').length && table.server({ type: 'begin', setup: table.setup }),
  ),
);

const anySteps = fc.array(
  fc.record({
    act,
    teamId,
    playerId: fc.constantFrom(...pool.byId.keys()),
    amount: fc.integer({ min: 1, max: 1000 }),
    pickNo: fc.option(fc.integer({ min: 1, max: 16 }), { nil: undefined, freq: 2 }),
    seconds: fc.integer({ min: 1, max: 300 }),
    on: fc.boolean(),
  }),
  { minLength: 40, maxLength: 160, size: 'max' },
);

/** Plays random commands, good and bad. A refusal of one of the server's own moves throws. */
function forAnyDraft({ afterEachStep = () => {}, atTheEnd = () => {} }) {
  const property = fc.property(anyOptions, anySteps, (options, steps) => {
    const table = auction({ ...options, pool });
    for (const { act, ...details } of steps) {
      const before = table.state;
      act(table, details);
      if (table.state !== before) afterEachStep(table.state);
    }
    atTheEnd(table);
  });
  fc.assert(property, { seed: 2027, numRuns: 100 });
}

test('no player is ever owned twice, or auctioned while owned', () => {
  forAnyDraft({
    afterEachStep({ picks, lot }) {
      const playerIds = [...picks.map(({ playerId }) => playerId), lot?.playerId];
      expect(new Set(playerIds).size).toBe(playerIds.length);
    },
  });
});

test('budgets, spots and cards are conserved through any reverts', () => {
  let revertedMatches = 0;
  forAnyDraft({
    afterEachStep({ teams, picks, rules }) {
      for (const team of teams) {
        const own = picks.filter((pick) => pick.teamId === team.id);
        expect(team.budget + sumOf(own.map(({ price }) => price ?? 0))).toBe(999);
        expect(team.openSpots + own.length).toBe(rules.rosterSize);
        expect(team.rtmLeft + own.filter(({ viaRtm }) => viaRtm).length).toBe(
          rules.draftType === 'auction' ? rules.rtmCards : 0,
        );
        expect(
          Math.min(team.rtmLeft, team.openSpots, maximumBid(team) - Math.sign(team.openSpots)),
        ).toBeGreaterThanOrEqual(0);
      }
    },
    atTheEnd: ({ log }) =>
      (revertedMatches += log.filter(({ undone }) => undone?.some(({ viaRtm }) => viaRtm)).length),
  });
  expect(revertedMatches).toBeGreaterThan(0);
});

test('left to itself, every draft ends with full rosters', () => {
  forAnyDraft({
    atTheEnd(table) {
      table.attempt('A', 'resume');
      const { status, teams } = table.playOut();
      expect([status, ...teams.map(({ openSpots }) => openSpots)]).toEqual(['done', 0, 0, 0, 0]);
    },
  });
});

test('replaying the log, as it travels, gives the live state', () => {
  forAnyDraft({
    atTheEnd({ log, state }) {
      const received = JSON.parse(JSON.stringify(log)).map((event) => draftEventSchema.parse(event));
      expect(received).toEqual(log);
      expect(received.reduce(evolve, NEW_DRAFT)).toEqual(draftStateSchema.parse(state));
    },
  });
});

test('the random drafts hold the commissioner’s every act, and no event holds an instruction', () => {
  const types = new Set();
  forAnyDraft({
    atTheEnd({ log }) {
      for (const { type, playedFor } of log) types.add(type).add(playedFor && 'playedFor');
      expect(JSON.stringify(log)).not.toMatch(/queue|ceiling|limit|setAt/i);
    },
  });
  const nightly = ['playedFor', 'seatChanged', 'called', 'picksAdded', 'corrected', 'playersAdded'];
  expect([...types]).toEqual(expect.arrayContaining(nightly));
});
