import { foldText } from '@fcl/core/text/search';
import { lettersOf, wordsOf } from '@fcl/core/text/words';

export type FieldingFigure = 'catches' | 'stumpings' | 'runOuts';

const BY_BOWLER = '(?: b\\.? .+)?$';
const DISMISSALS: [FieldingFigure, RegExp][] = [
  ['catches', /^(?:c|ct|caught) ?(?:&|and) ?b(?:owled)?\.? (.+)/i],
  ['catches', new RegExp(`^(?:c|ctw?|caught(?: behind)?)\\.? (.+?)${BY_BOWLER}`, 'i')],
  ['stumpings', new RegExp(`^(?:st|stumped)\\.? (.+?)${BY_BOWLER}`, 'i')],
  ['runOuts', /^(?:ro|run ?out)\b ?(.+)/i],
];

/** The fielders whom a line such as "c †Stone b Quill" or "run out (Rao/Novak)" credits. */
export function fieldersIn(dismissal: string): { name: string; figure: FieldingFigure }[] {
  for (const [figure, pattern] of DISMISSALS) {
    const names = pattern.exec(dismissal)?.[1]?.split('/');
    if (!names) continue;
    return names
      .map((name) => name.replace(/\bsub\b|[()[\]†*]/gi, '').trim())
      .flatMap((name) => (lettersOf(name) ? { name, figure } : []));
  }
  return [];
}

/** Whether a dismissal's "de Kock", "S Curran" or "Ravi K" could be this name from the same card. */
export function isShortFor(short: string, full: string): boolean {
  const words = wordsOf(foldText(full));
  const parts = wordsOf(foldText(short));
  const fits = (part: string) =>
    words.some((word) => word === part || (part.length <= 3 && word[0] === part[0]));
  return parts.some((part) => part.length > 1 && words.includes(part)) && parts.every(fits);
}
