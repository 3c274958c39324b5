import type { RealTeam } from '@fcl/core/protocol/cricket';
import { foldText } from '@fcl/core/text/search';
import { lettersOf, wordsOf } from '@fcl/core/text/words';

const FILLERS = new Set(['of', 'and', 'the', 'men', 'mens', 'women', 'womens']);

const keyWords = (name: string) => wordsOf(foldText(name)).filter((word) => !FILLERS.has(word));
const initialsOf = (words: string[]) => words.map(([letter]) => letter).join('');
const couldBeCode = (label: string) => /^[a-z]{2,4}$/i.test(label);

/** Ways in which two labels name one team, surest first. */
const AGREEMENTS: ((a: string, b: string) => boolean)[] = [
  (a, b) => keyWords(a).join('') === keyWords(b).join(''),
  isPlainCode,
  isLooseCode,
  isRenamed,
];

/** The one team that a file's id, name or code stands for. */
export function findTeam<Team extends RealTeam>(label: string, teams: readonly Team[]): Team | undefined {
  const letters = lettersOf(label);
  const exact =
    teams.find(({ id }) => id === label) ??
    teams.find(({ name, shortCode }) => letters === lettersOf(name) || letters === lettersOf(shortCode));
  if (exact) return exact;
  for (const agree of AGREEMENTS) {
    const found = teams.filter(({ name }) => agree(label, name) || agree(name, label));
    if (found.length > 0) return found.length === 1 ? found[0] : undefined;
  }
  const name = withoutCode(label);
  return name === label ? undefined : findTeam(name, teams);
}

/** "Harbour Hawks" for "Harbour Hawks (HH)", whereas "Harbour Hawks (II)" is another side. */
function withoutCode(label: string): string {
  const [, name = label, code = ''] = /^(.+?) ?\(([A-Z]{2,4})\)?$/.exec(label) ?? [];
  return isPlainCode(code, name) || isLooseCode(code, name) ? name : label;
}

/** CSK for Chennai Super Kings, or IND for India. */
function isPlainCode(code: string, name: string): boolean {
  const words = keyWords(name);
  const plain = words.length > 1 ? initialsOf(words) : words[0]?.slice(0, Math.max(3, code.length));
  return couldBeCode(code) && code.toLowerCase() === plain;
}

/** PBKS for Punjab Kings, or NED for Netherlands: the start of each word, then any of its letters in order. */
function isLooseCode(code: string, name: string): boolean {
  if (!couldBeCode(code) || couldBeCode(name)) return false;
  const words = keyWords(name);
  const kept = words.length > 1 ? 1 : 2;
  const pattern = words.map((word) => word.slice(0, kept) + word.slice(kept).replace(/./g, '$&?')).join('');
  return new RegExp(`^${pattern}$`, 'i').test(code);
}

/** Royal Challengers Bangalore for Royal Challengers Bengaluru. */
function isRenamed(a: string, b: string): boolean {
  const [before, after] = [keyWords(a), keyWords(b)];
  const changed = before.filter((word, index) => word !== after[index]);
  return before.length >= 3 && initialsOf(before) === initialsOf(after) && changed.length === 1;
}

/** A team known only by its code takes the first full name that it is given, and a given code replaces ours. */
export function learnLabel(team: RealTeam, label: string): Pick<RealTeam, 'name' | 'shortCode'> {
  const { name, shortCode } = team;
  if (lettersOf(name) === lettersOf(shortCode) && label.length > name.length)
    return { name: withoutCode(label), shortCode };
  return {
    name,
    shortCode: couldBeCode(label) && label.length < name.length ? label.toUpperCase() : shortCode,
  };
}

/** A code for a new team that no other team has. */
export function makeShortCode(label: string, teams: readonly RealTeam[]): string {
  const words = keyWords(label);
  const [first = 'team', ...rest] = words;
  const isCode = couldBeCode(label) && !/^[A-Z][a-z]+$/.test(label);
  const plain = rest.length > 0 ? initialsOf(words).slice(0, 4) : first.slice(0, isCode ? 4 : 3);
  const isFree = (code: string) => !teams.some(({ shortCode }) => shortCode === code.toUpperCase());
  const choices = [plain, first.slice(0, 2) + initialsOf(rest), first.slice(0, 4)];
  return (choices.find(isFree) ?? `${plain}${teams.length + 1}`).toUpperCase();
}
