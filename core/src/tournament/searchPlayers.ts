import type { Player, RealTeam } from '@fcl/core/protocol/cricket';
import { foldText } from '@fcl/core/text/search';
import { wordsOf } from '@fcl/core/text/words';
import SearchableMap from 'minisearch/SearchableMap';
import { parseName } from './playerNames';

export type Searchable = Pick<Player, 'id' | 'name' | 'realTeamId'>;

const LONGEST_SEARCH = 60;

/** From each term to the ids of the players who have it. */
type Terms = SearchableMap<string[]>;
type Index = Record<'name' | 'code' | 'franchise', Terms>;

const starting = (terms: Terms, word: string) => [...terms.atPrefix(word).values()];
const near = (terms: Terms, word: string, typos: number) =>
  [...terms.fuzzyGet(word, typos).values()].map(([ids]) => ids);
const anywhere = (index: Index, word: string, typos: number) =>
  Object.values(index).flatMap((terms) => [...starting(terms, word), ...near(terms, word, typos)]);

/** Ways to match a typed word, strictest first. A looser one is tried only when nobody is found. */
const ATTEMPTS: ((index: Index, word: string) => string[][])[] = [
  ({ name, code }, word) => [...starting(name, word), code.get(word) ?? []],
  (index, word) => anywhere(index, word, 0),
  (index, word) => anywhere(index, word, word.length < 4 ? 0 : 1),
  (index, word) => anywhere(index, word, word.length < 5 ? 0 : 2),
];

/** A name's words, its endings run together ("dekock"), and its initials apart and together. */
function termsOf(name: string): string[] {
  const words = wordsOf(foldText(name));
  const { initials } = parseName(name);
  const spelt = words.slice(0, -1).map(([letter]) => letter);
  return [...words, ...words.map((_, at) => words.slice(at).join('')), ...initials, spelt.join('')];
}

function add(terms: Terms, words: string[], id: string): void {
  for (const word of new Set(words)) if (word) terms.fetch(word, () => []).push(id);
}

const indexes = new WeakMap<readonly Searchable[], Index>();

/** Built once for a list, so pass the same list each time. */
export function searchIndexOf(players: readonly Searchable[], realTeams: readonly RealTeam[]): Index {
  const built = indexes.get(players);
  if (built) return built;
  const index: Index = {
    name: new SearchableMap(),
    code: new SearchableMap(),
    franchise: new SearchableMap(),
  };
  const franchises = new Map(realTeams.map((team) => [team.id, team]));
  for (const { id, name, realTeamId } of players) {
    const franchise = franchises.get(realTeamId);
    add(index.name, termsOf(name), id);
    add(index.code, wordsOf(foldText(franchise?.shortCode ?? '')), id);
    add(index.franchise, wordsOf(foldText(franchise?.name ?? '')), id);
  }
  indexes.set(players, index);
  return index;
}

/** Forgives a typo, accents, spacing and initials, and knows franchises. The players keep their order. */
export function searchPlayers<Found extends Searchable>(
  players: readonly Found[],
  realTeams: readonly RealTeam[],
  search: string,
): readonly Found[] {
  const words = wordsOf(foldText(search.slice(0, LONGEST_SEARCH)));
  if (words.length === 0) return players;
  const index = searchIndexOf(players, realTeams);
  for (const attempt of ATTEMPTS) {
    // "bum rah" is one word typed as two.
    for (const typed of words.length > 1 ? [words, [words.join('')]] : [words]) {
      const matches = typed.map((word) => new Set(attempt(index, word).flat()));
      const found = players.filter(({ id }) => matches.every((ids) => ids.has(id)));
      if (found.length > 0) return found;
    }
  }
  return [];
}
