import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { z } from 'zod';
import { figuresSchema, matchSchema, matchSummarySchema, playerSchema, totalsSchema } from './cricket';
import { endpoint } from './endpoint';
import { id, leagueParams } from './fields';
import { periodSchema } from './schedule';

const periodStatusSchema = z.enum(['upcoming', 'provisional', 'settled']);
export type PeriodStatus = z.infer<typeof periodStatusSchema>;

export const matchScoreSchema = matchSchema.extend({ summary: matchSummarySchema.nullable() });
export type MatchScore = z.infer<typeof matchScoreSchema>;

const placedTeam = z.object({
  teamId: id,
  place: z.int().describe('1 is best; level teams share the better place'),
  points: z.number(),
});

const standingsSchema = z.object({
  periods: z.array(periodSchema.extend({ status: periodStatusSchema })),
  rows: z.array(
    placedTeam.extend({ periodPoints: z.array(z.number()).describe('In the order of `periods`') }),
  ),
});
export type Standings = z.infer<typeof standingsSchema>;

const missingResultsSchema = z.object({
  matchNumbers: z.array(z.int()).describe('The matches that should have a result by now'),
  playerCount: z.int().describe('The names with figures that are not yet linked to a player'),
  tournament: z.string().describe('Its name in fcl commands'),
});
export type MissingResults = z.infer<typeof missingResultsSchema>;

const leagueTableSchema = standingsSchema.extend({
  missing: missingResultsSchema.nullable().describe('What the table still waits for'),
});
export type LeagueTable = z.infer<typeof leagueTableSchema>;

const categoryResultSchema = z.object({
  value: z.number().nullable().describe('Null for a rate over no balls'),
  meetsMinimum: z.boolean(),
  rank: z.number().describe('1 is best; level teams share the average of their places'),
  points: z.number(),
});
export type CategoryResult = z.infer<typeof categoryResultSchema>;

const periodTableSchema = z.object({
  periodId: id,
  categories: z.array(z.enum(CATEGORY_IDS)),
  rows: z
    .array(
      placedTeam.extend({ results: z.array(categoryResultSchema).describe('In the order of `categories`') }),
    )
    .describe('Empty until a match counts'),
  matches: z.array(matchScoreSchema),
});
export type PeriodTable = z.infer<typeof periodTableSchema>;

const scorecardSchema = z.object({
  match: matchScoreSchema,
  isInSchedule: z.boolean().describe('It starts after the draft and within a period'),
  lines: z.array(
    z.object({
      innings: z.int(),
      position: z.int().describe('Sorts an innings’ players in the order that they came on'),
      player: playerSchema,
      figures: figuresSchema,
      teamId: id.nullable().describe('The team that this line scores for'),
    }),
  ),
});
export type LeagueScorecard = z.infer<typeof scorecardSchema>;

export const getStandings = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/standings',
  summary: 'The league table, best first, with the points of each period',
  access: 'manager',
  params: leagueParams,
  response: leagueTableSchema,
});

export const getMatchups = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/matchups',
  summary: 'The category table and matches of a period, by default the current one',
  access: 'manager',
  params: leagueParams,
  query: z.object({ periodId: id.optional() }),
  response: z.object({ table: periodTableSchema.nullable().describe('Null in a league with no periods') }),
});

export const getContributions = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/periods/:periodId/teams/:teamId',
  summary: 'The player lines behind a team’s figures in a period',
  access: 'manager',
  params: leagueParams.extend({ periodId: id, teamId: id }),
  response: z.array(z.object({ player: playerSchema, matchId: id, totals: totalsSchema })),
});

const uncountedReasonSchema = z.enum(['benched', 'notYetOwned', 'abandoned']);
export type UncountedReason = z.infer<typeof uncountedReasonSchema>;

export const getUncountedLines = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/periods/:periodId/teams/:teamId/uncounted',
  summary: 'What a team’s players did in a period that did not score for it, and why',
  access: 'manager',
  params: getContributions.params,
  response: z.array(
    z.object({
      player: playerSchema,
      match: matchSchema,
      totals: totalsSchema,
      reason: uncountedReasonSchema,
    }),
  ),
});

export const getScorecard = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/matches/:matchId',
  summary: 'A match’s scorecard, with the team that each line scores for',
  access: 'manager',
  params: leagueParams.extend({ matchId: id }),
  response: scorecardSchema,
});
