import type { Refusal } from '../refusal';

/** One refusal from the fields that have a problem; null if none has. */
export function refuseFields(problems: Record<string, string | null>): Refusal | null {
  const faults = Object.entries(problems).filter((entry): entry is [string, string] => entry[1] !== null);
  if (faults.length === 0) return null;
  const fields = Object.fromEntries(faults);
  return { code: 'invalid', message: [...new Set(Object.values(fields))].join(' '), fields };
}
