import { isFaintlyLike, LIKENESSES, likenessOf, parseName } from './playerNames';

/** Someone named in a file, and the teams that they may belong to. */
export interface NamedPerson {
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
  const squads = withParsedNames(players);
  let open = people.flatMap((person) => {
    const personName = parseName(person.name);
    return squads
      .filter(({ player }) => person.realTeamIds.includes(player.realTeamId))
      .flatMap(({ player, name }) => {
        const likeness = likenessOf(personName, name);
        return likeness ? { person, player, doubt: LIKENESSES.indexOf(likeness) } : [];
      });
  });
  type Pair = (typeof open)[number];
  const overlap = (a: Pair, b: Pair) => a.person === b.person || a.player === b.player;
  const isSure = (pair: Pair) =>
    !open.some((rival) => rival !== pair && overlap(pair, rival) && rival.doubt <= pair.doubt);

  const links = new Map<Person, Player>();
  for (let sure = open.filter(isSure); sure.length > 0; sure = open.filter(isSure)) {
    for (const { person, player } of sure) links.set(person, player);
    open = open.filter((pair) => !sure.some((taken) => overlap(pair, taken)));
  }
  return links;
}

/** Gives the players whom a person might be, likeliest first: a like name anywhere, then a faint one in the team. */
export function candidateFinder<Player extends NamedPlayer>(players: readonly Player[]) {
  const squads = withParsedNames(players);
  const bySound = new Map<string, typeof squads>();
  for (const entry of squads)
    for (const sound of entry.name.sounds) bySound.set(sound, [...(bySound.get(sound) ?? []), entry]);

  return (person: NamedPerson): Player[] => {
    const personName = parseName(person.name);
    const teammates = squads.filter(({ player }) => person.realTeamIds.includes(player.realTeamId));
    const namesakes = personName.sounds.flatMap((sound) => bySound.get(sound) ?? []);
    const alike = [...teammates, ...namesakes].filter(({ name }) => likenessOf(personName, name));
    const faint = teammates.filter(({ name }) => isFaintlyLike(personName, name));
    return [...new Set([...alike, ...faint])].slice(0, MAX_CANDIDATES).map(({ player }) => player);
  };
}

export function resemblesAny(name: string, players: readonly NamedPlayer[]): boolean {
  const parsed = parseName(name);
  return withParsedNames(players).some((other) => likenessOf(parsed, other.name) !== null);
}
