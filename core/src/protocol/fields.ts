import { z } from 'zod';

const YEAR_2100 = 4_102_444_800_000;
// Controls, lone surrogates and direction overrides. Joiners stay: Indic scripts need them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;

export const id = z.string().regex(/^[\w-]{1,64}$/, 'Not a valid id.');
export const instant = z
  .int('Choose a date and time.')
  .min(0)
  .max(YEAR_2100, 'Choose a date before 2100.')
  .describe('Milliseconds since 1970, UTC');
export const leagueParams = z.object({ leagueId: id });
export const teamParams = leagueParams.extend({ teamId: id });
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export function wholeNumber(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** One line typed by a person, with its spacing tidied. */
export function typedText(min: number, max: number) {
  const message = `Use ${min} to ${max} characters.`;
  return z
    .string(message)
    .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .min(min, message)
    .max(max, message)
    .refine((text) => !UNPRINTABLE.test(text), 'Use only printable characters.');
}
