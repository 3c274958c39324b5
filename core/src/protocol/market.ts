import { z } from 'zod';
import { playerSchema, recordSchema } from './cricket';
import { endpoint } from './endpoint';
import { id, instant, leagueParams } from './fields';
import { leaguePhaseSchema, leagueRulesSchema } from './leagueRules';

const transferSchema = z.object({
  playerId: id,
  fromTeamId: id.nullable().describe('Null for a free agent'),
  toTeamId: id.nullable().describe('Null for a drop'),
});
const dealSchema = z.object({ id, kind: z.enum(['waiver', 'trade']), transfers: z.array(transferSchema) });
/** A won claim or an accepted trade whose players have yet to move. */
export type Deal = z.infer<typeof dealSchema>;

const marketTeamSchema = z.object({
  id,
  name: z.string(),
  draftSlot: z.int(),
  isManaged: z.boolean(),
  faabLeft: z.int(),
  playerIds: z.array(id),
});
export type MarketTeam = z.infer<typeof marketTeamSchema>;

const marketSchema = z.object({
  phase: leaguePhaseSchema,
  rules: leagueRulesSchema.pick({
    teamCount: true,
    rosterSize: true,
    squadRules: true,
    waiverMode: true,
    tradeReviewHours: true,
    vetoThreshold: true,
    tradeDeadlineAt: true,
  }),
  teams: z.array(marketTeamSchema),
  deals: z.array(dealSchema),
  /** Needed only where there are squad rules. */
  players: z.array(playerSchema),
});
/** All that the waiver and trade rules ask of a league. It is public: no pending claim leaves a mark on it. */
export type Market = z.infer<typeof marketSchema>;

const marketPlayerSchema = playerSchema.extend({
  franchise: z.string(),
  rank: z.int(),
  season: recordSchema,
  nextMatch: z
    .object({ startAt: instant, opponent: z.string() })
    .nullable()
    .describe('The next that could score for a new owner'),
});
export type MarketPlayer = z.infer<typeof marketPlayerSchema>;

export const getMarket = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/market',
  summary: 'Rosters, waiver budgets, agreed moves and the time of the next waiver run',
  access: 'manager',
  params: leagueParams,
  response: marketSchema.extend({
    leagueId: id,
    myTeamId: id,
    isCommissioner: z.boolean(),
    timeZone: z.string(),
    nextRunAt: instant.nullable().describe('Null outside the season, or with no match left to run before'),
    hasOpenFixtures: z.boolean().describe('Matches remain whose teams are not yet known'),
    players: z.array(marketPlayerSchema).describe('The whole pool, best first'),
  }),
});
export type MarketView = z.infer<typeof getMarket.response>;
