import { id, typedText } from '@fcl/core/protocol/fields';
import { z } from 'zod';

export const genderSchema = z.enum(['male', 'female']);
export type Gender = z.infer<typeof genderSchema>;

const runs = z.int().min(0).max(100);
const label = typedText(1, 80);
const personName = z.string().regex(/^\P{Cc}{1,80}$/u, 'Use 1 to 80 printable characters');
/** Closed, since a misspelt kind would quietly cost the bowler a wicket. */
const dismissal = z.enum([
  'bowled',
  'caught',
  'caught and bowled',
  'lbw',
  'stumped',
  'hit wicket',
  'run out',
  'retired hurt',
  'retired not out',
  'retired out',
  'obstructing the field',
  'handled the ball',
  'hit the ball twice',
  'timed out',
]);

const deliverySchema = z.object({
  batter: personName,
  bowler: personName,
  runs: z.object({ batter: runs, non_boundary: z.boolean().nullish() }),
  extras: z
    .object({ wides: runs, noballs: runs, byes: runs, legbyes: runs, penalty: runs })
    .partial()
    .nullish(),
  wickets: z
    .array(
      z.object({
        kind: z.string().trim().toLowerCase().pipe(dismissal),
        fielders: z.array(z.object({ name: personName.nullish() })).nullish(),
      }),
    )
    .nullish(),
});

const inningsSchema = z.object({
  team: label,
  super_over: z.boolean().nullish(),
  penalty_runs: z.object({ pre: runs, post: runs }).partial().nullish(),
  overs: z.array(z.object({ deliveries: z.array(deliverySchema) })).nullish(),
});

const outcomeSchema = z
  .object({
    winner: label,
    by: z.object({ innings: z.int(), runs: z.int(), wickets: z.int() }).partial(),
    result: label,
    method: label,
    eliminator: label,
    bowl_out: label,
  })
  .partial();

/** The parts of Cricsheet's JSON that we read; other keys are ignored. */
export const cricsheetSchema = z.object({
  meta: z.object({
    data_version: z.coerce.string().regex(/^1(\.|$)/, 'Only version 1 of the format can be read'),
    revision: z.int().min(0).default(1),
  }),
  info: z.object({
    match_type: z.string(),
    gender: z.string().trim().toLowerCase().pipe(genderSchema).optional().catch(undefined),
    balls_per_over: z.int().nullish(),
    dates: z.tuple([z.iso.date()], z.string()),
    season: z.coerce.string().pipe(label).optional(),
    event: z.object({ name: typedText(0, 80).nullish(), stage: z.string().nullish() }).nullish(),
    teams: z.tuple([label, label]),
    players: z.record(z.string(), z.array(personName).max(30)).default({}),
    registry: z.object({ people: z.record(z.string(), id) }).default({ people: {} }),
    outcome: outcomeSchema.nullish(),
  }),
  innings: z.array(inningsSchema).max(20).default([]),
});

export const headingSchema = z.object({
  info: cricsheetSchema.shape.info.pick({ dates: true, season: true, teams: true }),
});

export type CricsheetFile = z.infer<typeof cricsheetSchema>;
export type Delivery = z.infer<typeof deliverySchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
