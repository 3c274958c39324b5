import { isFaintlyLike, LIKENESSES, likenessOf, parseName } from './playerNames';

/** Someone named in a file, and the teams that they may belong to. */
interface NamedPerson {
  name: string;
  realTeamIds: readonly string[];
}
interface NamedPlayer {
  name: string;
  realTeamId: string;
}

const MAX_CANDIDATES = 4;

const withParsedNames = <Player extends NamedPlayer>(players: readonly Player[]) =>
  players.map((player) => ({ player, name: parseName(player.name) }));

/**
 * Pairs people with players of their own team, where each is the other's one best match.
 * A pair leaves the field, which may leave a single match for someone else. Any doubt leaves a person out.
 */
export function linkNames<Person extends NamedPerson, Player extends NamedPlayer>(
  people: readonly Person[],
  players: readonly Player[],
): Map<Person, Player> {
  const squads = indexBy(withParsedNames(players), ({ player }) => [player.realTeamId]);
  let open = people.flatMap((person) => {
    const personName = parseName(person.name);
    return person.realTeamIds.flatMap(squads).flatMap(({ player, name }) => {
      const likeness = likenessOf(personName, name);
      return likeness ? { person, player, doubt: LIKENESSES.indexOf(likeness) } : [];
    });
  });

  const links = new Map<Person, Player>();
  for (let sure = surePairs(open); sure.length > 0; sure = surePairs(open)) {
    for (const { person, player } of sure) links.set(person, player);
    const taken = new Set(links.values());
    open = open.filter(({ person, player }) => !links.has(person) && !taken.has(player));
  }
  return links;
}

/**
 * Pairs people with players of other teams, as surely as names allow.
 * These are only for the operator to confirm: a retired namesake fits just as well.
 */
export function likelyMoves<Person extends NamedPerson, Player extends NamedPlayer>(
  people: readonly Person[],
  players: readonly Player[],
): Map<Person, Player> {
  const realTeamIds = [...new Set(players.map(({ realTeamId }) => realTeamId))];
  const ofAnyTeam = people.map((person) => ({ person, name: person.name, realTeamIds }));
  const moves = new Map<Person, Player>();
  for (const [{ person }, player] of linkNames(ofAnyTeam, players))
    if (!person.realTeamIds.includes(player.realTeamId)) moves.set(person, player);
  return moves;
}

/** The pairs that are likelier than any other pair of the same person or player. */
function surePairs<Pair extends { person: object; player: object; doubt: number }>(pairs: Pair[]): Pair[] {
  const pairsOf = indexBy(pairs, ({ person, player }) => [person, player]);
  return pairs.filter((pair) =>
    [pair.person, pair.player].flatMap(pairsOf).every((rival) => rival === pair || rival.doubt > pair.doubt),
  );
}

function indexBy<Item, Key>(
  items: readonly Item[],
  keysOf: (item: Item) => readonly Key[],
): (key: Key) => Item[] {
  const index = new Map<Key, Item[]>();
  for (const item of items) for (const key of keysOf(item)) index.set(key, [...(index.get(key) ?? []), item]);
  return (key) => index.get(key) ?? [];
}

/** Gives the players whom a person might be, likeliest first: a like name anywhere, then a faint one in the team. */
export function candidateFinder<Player extends NamedPlayer>(players: readonly Player[]) {
  const named = withParsedNames(players);
  const squads = indexBy(named, ({ player }) => [player.realTeamId]);
  const bySound = indexBy(named, ({ name }) => name.sounds);

  return (person: NamedPerson): Player[] => {
    const personName = parseName(person.name);
    const teammates = person.realTeamIds.flatMap(squads);
    const namesakes = personName.sounds.flatMap(bySound);
    const alike = [...teammates, ...namesakes].filter(({ name }) => likenessOf(personName, name));
    const faint = teammates.filter(({ name }) => isFaintlyLike(personName, name));
    return [...new Set([...alike, ...faint])].slice(0, MAX_CANDIDATES).map(({ player }) => player);
  };
}

export function resemblesAny(name: string, players: readonly NamedPlayer[]): boolean {
  const parsed = parseName(name);
  return withParsedNames(players).some((other) => likenessOf(parsed, other.name) !== null);
}
