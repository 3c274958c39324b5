/** Why a rule says no: a stable code for programs and a sentence for people. */
export interface Refusal {
  code: string;
  message: string;
  /** Messages by form field, when the fault lies in particular fields. */
  fields?: Record<string, string>;
}

/** One refusal from the fields that have a problem; null if none has. */
export function fieldsRefusal(problems: Record<string, string | null>): Refusal | null {
  const faults = Object.entries(problems).filter((entry): entry is [string, string] => entry[1] !== null);
  if (faults.length === 0) return null;
  const fields = Object.fromEntries(faults);
  return { code: 'invalid', message: [...new Set(Object.values(fields))].join(' '), fields };
}

export const COMMISSIONER_ONLY: Refusal = {
  code: 'commissionerOnly',
  message: 'Only the commissioner can do that.',
};

export const LEAGUE_ENDED: Refusal = { code: 'leagueEnded', message: 'This league has ended.' };
