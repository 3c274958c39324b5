/** A fault stops people playing or puts data at risk; a warning does neither yet. */
export type Finding =
  { verdict: 'ok'; text: string } | { verdict: 'warning' | 'fault'; text: string; mend: string };

export const ok = (text: string): Finding => ({ verdict: 'ok', text });
export const warning = (text: string, mend: string): Finding => ({ verdict: 'warning', text, mend });
export const fault = (text: string, mend: string): Finding => ({ verdict: 'fault', text, mend });
