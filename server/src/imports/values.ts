import { originSchema, roleSchema } from '@fcl/core/protocol/cricket';
import { id, typedText, wholeNumber } from '@fcl/core/protocol/fields';
import { readOriginMark } from '@fcl/core/tournament/origins';
import { readRole } from '@fcl/core/tournament/roles';
import { z } from 'zod';

/** Reads a cell or an option, throwing an error that quotes it. */
function reader<Value>(what: string, schema: z.ZodType<Value>) {
  return (text: string): Value => {
    const { data, error } = schema.safeParse(text);
    if (!error) return data;
    if (!text) throw new Error(`The ${what} is missing.`);
    throw new Error(
      `The ${what} ${JSON.stringify(text.slice(0, 80))} is not valid. ${error.issues[0]?.message}`,
    );
  };
}

/** Spreadsheets write 7 as 7.0, 7,00 or '7, and a rank as #7. */
export const countReader = (what: string, min: number, max: number) =>
  reader(
    what,
    z
      .string()
      .transform((text) => Number(/^['#+]?(\d+)([.,]0{1,2})?$/.exec(text)?.[1]))
      .pipe(wholeNumber(min, max)),
  );

export const readName = reader('name', typedText(1, 80));
export const readTeam = reader('team', typedText(1, 80));
export const readSeason = reader('season', typedText(1, 20));
export const readTeamCode = reader('team code', typedText(1, 6).toUpperCase());
export const readSourceId = reader('source id', id);
export const readRank = countReader('rank', 1, 9999);
export const readGivenRole = reader(
  'role',
  z
    .string()
    .transform(readRole)
    .pipe(z.enum(roleSchema.options, 'Use batter, bowler, all-rounder or keeper.')),
);
export const readGivenOrigin = reader(
  'origin',
  z
    .string()
    .transform((text) => (/^unknown$/i.test(text) ? 'unknown' : readOriginMark(text)))
    .pipe(z.enum([...originSchema.options, 'unknown'], 'Use overseas, home or unknown.')),
);
export const readSpeed = reader(
  'speed',
  z
    .string()
    .transform((text) => (text === 'max' ? Infinity : Number(text.replace(/x$/, ''))))
    .refine((speed) => speed > 0, 'Use a number above 0, or "max".'),
);
