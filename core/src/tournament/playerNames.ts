import { foldText } from '@fcl/core/text/search';
import { lettersOf, wordsOf } from '@fcl/core/text/words';

interface ParsedName {
  /** "ms" for MS Dhoni. */
  initials: string;
  words: string[];
  sounds: string[];
  /** Every letter in order, without spaces or stops. */
  letters: string;
}

/** How surely two names are one person's, surest first. */
export const LIKENESSES = ['same', 'respelt', 'initialled'] as const;
type Likeness = (typeof LIKENESSES)[number];

/** Shorter surnames that sound alike, such as Patel and Patil, are different families'. */
const LONG_SURNAME = 8;

export function parseName(name: string): ParsedName {
  const hasMixedCase = name !== name.toUpperCase();
  const isInitials = (part: string, index: number) =>
    /^([a-z]|[^aeiouy\W\d]{2,3})$/i.test(part) || (hasMixedCase && index === 0 && /^[A-Z]{2,5}$/.test(part));
  const parts = wordsOf(name);
  const words = parts.filter((part, index) => !isInitials(part, index)).map(foldText);
  return {
    initials: parts.filter(isInitials).join('').toLowerCase(),
    words,
    sounds: words.map(soundOf),
    letters: lettersOf(name),
  };
}

/** What a word's romanised spellings share: its first vowel and its consonants. */
function soundOf(word: string): string {
  return word
    .replace(/^mohd$/, 'mohammad')
    .replace(/(?<=.)h/g, '')
    .replace(/ee/g, 'i')
    .replace(/o+/g, 'u')
    .replace(/w/g, 'v')
    .replace(/(?<=[aeiou][^aeiou].*)[aeiou]/g, '')
    .replace(/(.)\1+/g, '$1');
}

export function likenessOf(a: ParsedName, b: ParsedName): Likeness | null {
  if (a.letters === b.letters) return 'same';
  if (a.initials && b.initials && !a.initials.startsWith(b.initials) && !b.initials.startsWith(a.initials))
    return null;
  if (isPartOf(a, b) || isPartOf(b, a)) return 'respelt';
  return abbreviates(a, b) || abbreviates(b, a) ? 'initialled' : null;
}

/** Worth suggesting, but never enough to link: a shared word, a misspelt surname, or a name that spells the initials. */
export function isFaintlyLike(person: ParsedName, player: ParsedName): boolean {
  const outline = ({ letters, words }: ParsedName) =>
    `${letters[0]} ${words.at(-1)?.slice(0, 2)} ${letters.at(-1)}`;
  const spelt = player.words.map(([letter]) => letter).join('');
  return (
    person.sounds.some((sound) => player.sounds.includes(sound)) ||
    outline(person) === outline(player) ||
    (spelt.length > 1 && spelt === person.initials)
  );
}

/** Two or more of the same words in any order, at least one of them spelt the same. */
function isPartOf(part: ParsedName, whole: ParsedName): boolean {
  return (
    new Set(part.sounds).size >= 2 &&
    part.sounds.every((sound) => whole.sounds.includes(sound)) &&
    part.words.some((word) => whole.words.includes(word))
  );
}

/** Only the first initial counts: a later one often begins a brother's name. */
function abbreviates(short: ParsedName, full: ParsedName): boolean {
  const [initial] = short.initials;
  const [kept, given, surname] = [short.words.at(-1), full.words[0], full.words.at(-1)];
  if (!initial || !kept || !surname || full.letters === surname) return false;
  const isSameSurname =
    kept === surname || (kept.length >= LONG_SURNAME && short.sounds.at(-1) === full.sounds.at(-1));
  if (isSameSurname) return full.letters.startsWith(initial);
  // South Indian names put the family's initial before the given name.
  return short.words.length === 1 && kept === given && surname.startsWith(initial);
}
