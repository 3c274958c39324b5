/** Why a rule says no: a stable code for programs and a sentence for people. */
export interface Refusal {
  code: string;
  message: string;
  /** Messages by form field, when the fault lies in particular fields. */
  fields?: Record<string, string>;
}
