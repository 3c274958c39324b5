import type { Player, RealTeam } from '@fcl/core/protocol/cricket';
import { foldText } from '@fcl/core/text/search';
import { wordsOf } from '@fcl/core/text/words';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { parseName } from './playerNames';

export type Searchable = Pick<Player, 'id' | 'name' | 'realTeamId'>;

const LONGEST_SEARCH = 60;
const ANYWHERE = { fields: ['name', 'code', 'franchise'], prefix: true };

/** Ways to match a typed word, strictest first. A looser one is tried only when nobody is found. */
const ATTEMPTS: ((word: string) => SearchOptions[])[] = [
  () => [{ fields: ['name'], prefix: true }, { fields: ['code'] }],
  () => [ANYWHERE],
  ({ length }) => [{ ...ANYWHERE, fuzzy: length < 4 ? 0 : 1 }],
  ({ length }) => [{ ...ANYWHERE, fuzzy: length < 5 ? 0 : 2 }],
];

/** A name's words, its endings run together ("dekock"), and its initials apart and together. */
function termsOf(name: string): string[] {
  const words = wordsOf(foldText(name));
  const { initials } = parseName(name);
  const spelt = words.slice(0, -1).map(([letter]) => letter);
  return [...words, ...words.map((_, at) => words.slice(at).join('')), ...initials, spelt.join('')];
}

const indexes = new WeakMap<readonly Searchable[], MiniSearch>();

/** Built once for a list, so pass the same list each time. */
export function searchIndexOf(players: readonly Searchable[], realTeams: readonly RealTeam[]): MiniSearch {
  const built = indexes.get(players);
  if (built) return built;
  const index = new MiniSearch({
    fields: ['name', 'code', 'franchise'],
    tokenize: (text, field) => (field === 'name' ? termsOf(text) : wordsOf(foldText(text))),
  });
  const franchises = new Map(realTeams.map((team) => [team.id, team]));
  for (const { id, name, realTeamId } of players) {
    const franchise = franchises.get(realTeamId);
    index.add({ id, name, code: franchise?.shortCode, franchise: franchise?.name });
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
  for (const waysOf of ATTEMPTS) {
    // "bum rah" is one word typed as two.
    for (const typed of words.length > 1 ? [words, [words.join('')]] : [words]) {
      const queries = typed.map((word) => ({
        combineWith: 'OR' as const,
        queries: waysOf(word).map((way) => ({ ...way, queries: [word] })),
      }));
      const ids = new Set(index.search({ combineWith: 'AND', queries }).map(({ id }) => id));
      if (ids.size > 0) return players.filter(({ id }) => ids.has(id));
    }
  }
  return [];
}
