import { z } from 'zod';

/** What a rule needs from its league to be put into words. */
export interface Wording {
  team(teamId: string): string;
  realTeam(realTeamId: string): string;
  time(instant: number): string;
  /** A veto threshold as people count it. */
  votes(threshold: number): string;
}

export type LockMoment = 'draft' | 'firstMatch' | 'end' | 'never';

/** All that there is to say of one league rule. */
export interface Rule<Schema extends z.ZodType = z.ZodType, Value = z.output<Schema>> {
  label: string;
  schema: Schema;
  /** What a new league starts with, and what a league stored before the rule existed plays by. */
  initial?: Value;
  locksAt: LockMoment;
  /** The value as Settings and Activity show it. */
  word(value: Value, wording: Wording): string;
  /** For Activity, where "the new value (was the old one)" would say too little. */
  wordChange?(from: Value, to: Value, wording: Wording & { player(playerId: string): string }): string;
  /** One spelling for each meaning, so that equal values compare as equal. */
  tidy?(value: Value): Value;
}

export const rule = <Schema extends z.ZodType>(declaration: Rule<Schema>) => declaration;

export type Rules = Record<string, Rule>;
type Shape<Declared extends Rules> = { [Name in keyof Declared]: Declared[Name]['schema'] };

const mapRules = (rules: Rules, change: (rule: Rule) => z.ZodType) =>
  Object.fromEntries(Object.entries(rules).map(([name, declared]) => [name, change(declared)]));

/** For input, where a rule that is left out has to stay out. */
export const shapeOf = <Declared extends Rules>(rules: Declared) =>
  mapRules(rules, ({ schema }) => schema) as Shape<Declared>;

/** For whole sets of rules, stored ones included: a rule that is left out takes its initial value. */
export const filledShapeOf = <Declared extends Rules>(rules: Declared) =>
  mapRules(rules, ({ schema, initial }) =>
    initial === undefined ? schema : schema.default(initial),
  ) as Shape<Declared>;

/** One of a few options, worded by its label. The first is the initial one. */
export const choice = <Option extends string>(labels: Record<Option, string>) => {
  const options = Object.keys(labels) as [Option, ...Option[]];
  return { schema: z.enum(options), initial: options[0], word: (option: Option) => labels[option] };
};
