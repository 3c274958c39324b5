import { foldText } from './search';

export const wordsOf = (text: string): string[] =>
  text.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Text without case, accents, spaces or punctuation. */
export const lettersOf = (text: string) => wordsOf(foldText(text)).join('');
