import { FIGURE_NAMES, TOTAL_NAMES } from '@fcl/core/cricket/figures';
import { z } from 'zod';
import { id, instant } from './fields';

export const roleSchema = z.enum(['bat', 'bowl', 'ar', 'wk']);
export type Role = z.infer<typeof roleSchema>;

export const originSchema = z.enum(['overseas', 'home']);
export type Origin = z.infer<typeof originSchema>;

export const formatSchema = z.enum(['t20', 'hundred', 'odi', 'test']);
export type MatchFormat = z.infer<typeof formatSchema>;

const counts = <Name extends string>(names: readonly Name[]) =>
  z.object(Object.fromEntries(names.map((name) => [name, z.int().min(0)])) as Record<Name, z.ZodInt>);

export const figuresSchema = counts(FIGURE_NAMES);
export const totalsSchema = counts(TOTAL_NAMES);
export const recordSchema = counts([...TOTAL_NAMES, 'matches']);
/** A player's totals over a number of matches. */
export type PlayingRecord = z.infer<typeof recordSchema>;

export const tournamentSchema = z.object({
  id,
  name: z.string(),
  season: z.string(),
  format: formatSchema,
  kind: z.enum(['real', 'practice', 'replay']),
  status: z.enum(['upcoming', 'live', 'ended']),
  startAt: instant.nullable(),
  endAt: instant.nullable(),
  pastSeasons: z.string().nullable().describe("What the players' past figures are from"),
});
export type Tournament = z.infer<typeof tournamentSchema>;

export const realTeamSchema = z.object({ id, name: z.string(), shortCode: z.string() });
export type RealTeam = z.infer<typeof realTeamSchema>;

export const matchSchema = z.object({
  id,
  homeId: id.nullable().describe('Null while the team is not yet known'),
  awayId: id.nullable(),
  startAt: instant,
  isPlayoff: z.boolean(),
  status: z.enum(['scheduled', 'live', 'done', 'abandoned']),
});
export type Match = z.infer<typeof matchSchema>;

export const matchSummarySchema = z.object({
  innings: z.array(z.object({ realTeamId: id.nullable(), runs: z.int(), wickets: z.int(), balls: z.int() })),
  result: z.string().nullable(),
});
/** The team totals and result, as far as the match's input gave them. */
export type MatchSummary = z.infer<typeof matchSummarySchema>;

export const playerSchema = z.object({
  id,
  name: z.string(),
  realTeamId: id,
  role: roleSchema.nullable().describe('Null until it is given or can be inferred'),
  origin: originSchema.nullable().default(null).describe('Null while it is not known'),
  photoUrl: z.string().nullable().describe('A path on this server'),
});
export type Player = z.infer<typeof playerSchema>;

export const poolPlayerSchema = playerSchema.extend({
  rank: z.int().describe('1 is best'),
  value: z.number().describe('Worth over the enabled categories; never rises down the ranking'),
  past: recordSchema.nullable(),
});
export type PoolPlayer = z.infer<typeof poolPlayerSchema>;
