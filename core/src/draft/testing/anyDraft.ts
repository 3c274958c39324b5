import { nextMove } from '@fcl/core/autoplay/nextMove';
import { indexPool } from '@fcl/core/draft/room';
import { teamOnClock } from '@fcl/core/draft/teams';
import { squadsProblem } from '@fcl/core/league/squadsProblem';
import { INITIAL_RULES } from '@fcl/core/protocol/leagueRules';
import { squadRules } from '@fcl/core/rosters/testing/squads';
import fc from 'fast-check';
import { NIGHT_ACTS } from './nightActs';
import { rankedPool } from './pools';
import { auction } from './table';

const ROLES = ['bat', 'bowl', 'wk', 'bat', 'bowl', 'ar', null];
const pool = indexPool(
  rankedPool(20).players.map((player, index) => ({
    ...player,
    role: ROLES[index % ROLES.length],
    origin: index % 3 === 0 ? 'overseas' : 'home',
  })),
);
const playerId = fc.constantFrom(...pool.byId.keys());
const teamId = fc.constantFrom(...'ABCD');
const franchise = fc.constantFrom('T', 'U', null);

const range = fc.constantFrom([0], [0], [1], [0, 1], [1, 2]);
const most = fc.constantFrom(null, 1, 2);
const anyLimits = fc.record({
  bat: range,
  bowl: range,
  ar: fc.constant([0]),
  wk: fc.constantFrom([0], [0, 1]),
  mostOverseas: most,
  mostFromFranchise: most,
});

/** Keeps of the house rules only what League Settings would accept. */
function asAccepted({ limits, kept, ...options }) {
  const field = { teams: [...'ABCD'].map((id) => ({ id, name: id })), players: pool.players };
  const isAccepted = (rules) => !squadsProblem({ ...INITIAL_RULES, teamCount: 4, ...rules }, field);
  const limited = { ...options, squadRules: squadRules(limits ?? {}) };
  let rules = { ...(isAccepted(limited) ? limited : options), retentions: [] };
  for (const { cost, ...who } of kept) {
    const terms =
      options.draftType === 'snake' ? { price: null, round: (cost % 4) + 1 } : { price: cost, round: null };
    const more = { ...rules, retentions: [...rules.retentions, { ...who, ...terms }] };
    if (isAccepted(more)) rules = more;
  }
  return rules;
}

const anyOptions = fc.record({
  limits: fc.option(anyLimits, { freq: 4 }),
  kept: fc.array(fc.record({ teamId, playerId, cost: fc.integer({ min: 1, max: 999 }) }), { maxLength: 4 }),
  retentionsUseRtm: fc.boolean(),
  raises: fc.constantFrom('byOne', 'stepped'),
  categoryWeights: fc.constantFrom({}, { wickets: 3, runs: 2 }),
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
        raiseTo: amount % 2 ? 1000 - amount : undefined,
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
    playerId,
    amount: fc.integer({ min: 1, max: 1000 }),
    pickNo: fc.option(fc.integer({ min: 1, max: 16 }), { nil: undefined, freq: 2 }),
    seconds: fc.integer({ min: 1, max: 300 }),
    on: fc.boolean(),
  }),
  { minLength: 40, maxLength: 160, size: 'max' },
);

/** Plays random commands, good and bad. A refusal of one of the server's own moves throws. */
export function forAnyDraft({ afterEachStep = () => {}, atTheEnd = () => {} }) {
  const property = fc.property(anyOptions, anySteps, (options, steps) => {
    const table = auction({ ...asAccepted(options), pool });
    for (const { act, ...details } of steps) {
      const before = table.state;
      act(table, details);
      if (table.state !== before) afterEachStep(table.state);
    }
    atTheEnd(table);
  });
  fc.assert(property, { seed: 2027, numRuns: 100 });
}
