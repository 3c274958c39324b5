import { z } from 'zod';
import { MAX_ROSTER } from './constants';
import { matchSchema, playerSchema, recordSchema, totalsSchema } from './cricket';
import { endpoint } from './endpoint';
import { done, id, instant, leagueParams, teamParams } from './fields';

const teamSpan = z.object({ teamId: id, fromAt: instant, toAt: instant.nullable() });

const leaguePlayerSchema = playerSchema.extend({
  rank: z.int().describe('From figures before this tournament; 1 is best'),
  season: recordSchema,
  teamId: id.nullable().describe('Null for a free agent'),
  isStarting: z.boolean(),
  isLocked: z.boolean().describe('Their match is under way'),
  nextMatch: matchSchema.nullable().describe('Their match under way, else their next'),
});
export type LeaguePlayer = z.infer<typeof leaguePlayerSchema>;

const rosterPlayerSchema = leaguePlayerSchema.extend({ liveLine: totalsSchema.nullable() });
export type RosterPlayer = z.infer<typeof rosterPlayerSchema>;

const squadSchema = z.object({
  players: z.array(rosterPlayerSchema),
  canSetLineup: z.boolean(),
  lockedLineup: z
    .object({ starterIds: z.array(id), nextPeriodAt: instant.nullable() })
    .nullable()
    .describe('Under a lock by period: who scores until `isStarting` takes over, at the next period'),
});
export type Squad = z.infer<typeof squadSchema>;

const ghostScoreSchema = teamSpan.extend({ record: recordSchema });
export type GhostScore = z.infer<typeof ghostScoreSchema>;

const playerDetailSchema = rosterPlayerSchema.extend({
  past: recordSchema.nullable(),
  played: z.array(z.object({ match: matchSchema, totals: totalsSchema })),
  history: z.array(
    teamSpan.extend({
      acquiredVia: z.enum(['draft', 'waiver', 'trade']),
      leftVia: z.enum(['drop', 'trade']).nullable(),
    }),
  ),
  ghostScores: z.array(ghostScoreSchema),
});
export type PlayerDetail = z.infer<typeof playerDetailSchema>;

export const getLeaguePlayers = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/players',
  summary: 'The league’s pool by rank, with owners and season figures',
  access: 'manager',
  params: leagueParams,
  response: z.array(leaguePlayerSchema),
});

export const getPlayerDetail = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/players/:playerId',
  summary: 'A player’s figures, roster history and ghost scores',
  access: 'manager',
  params: leagueParams.extend({ playerId: id }),
  response: playerDetailSchema,
});

export const getSquad = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/teams/:teamId/squad',
  summary: 'A team’s roster, lineup and locks',
  access: 'manager',
  params: teamParams,
  response: squadSchema,
});

export const putLineup = endpoint({
  method: 'PUT',
  path: '/leagues/:leagueId/teams/:teamId/lineup',
  summary: 'Set the starters of my team or, as commissioner, of one with no manager',
  access: 'manager',
  params: teamParams,
  body: z.object({ starterIds: z.array(id).max(MAX_ROSTER) }),
  response: done,
});
