import { groupBy } from '@fcl/core/groupBy';
import type { Gender } from '@fcl/core/scorecard/cricsheetSchema';
import { countOf } from '@fcl/core/text/phrases';
import { foldText } from '@fcl/core/text/search';
import { lettersOf, wordsOf } from '@fcl/core/text/words';
import type { MatchFile } from './matchFiles';

export const PLAYERS_OF: Record<Gender, string> = { male: 'men', female: 'women' };
const MAX_CHOICES = 30;

/** Men and women often play under one name, for teams of the same names, on the same day. */
export const competitionOf = ({ event, isEventNamed, gender }: MatchFile) =>
  (isEventNamed ? event : 'No competition') + (gender ? ` (${PLAYERS_OF[gender]})` : '');

export const gendersOf = (files: MatchFile[]) => [...new Set(files.flatMap(({ gender }) => gender ?? []))];

export const describeCompetitions = (files: MatchFile[]) =>
  [...groupBy(files, competitionOf)].map(
    ([name, own]) => `${countOf(own.length, 'match', 'matches')} of ${name}`,
  );

export function whichCompetition(
  files: MatchFile[],
  reason = 'These files hold several competitions.',
): Error {
  const choices = [...new Set(files.map(competitionOf))].slice(0, MAX_CHOICES);
  return new Error(
    `${reason} Say which to take:${choices.map((name) => `\n  --competition "${name}"`).join('')}`,
  );
}

/** The matches of the competitions named, in full or by some of their words, such as "women". */
export function ofCompetitions(files: MatchFile[], names: readonly string[]): MatchFile[] {
  const chosen = new Set(
    names.flatMap((name) => {
      const exact = files.filter((file) =>
        [competitionOf(file), file.event].map(lettersOf).includes(lettersOf(name)),
      );
      const hasWords = (file: MatchFile) => {
        const words = wordsOf(foldText(`${competitionOf(file)} ${file.gender ?? ''}`));
        return wordsOf(foldText(name)).every((word) => words.includes(word));
      };
      return exact.length > 0 ? exact : files.filter(hasWords);
    }),
  );
  return files.filter((file) => chosen.has(file));
}
