import { LIKENESSES, likenessOf, parseName } from './playerNames';

/**
 * Gives a function that lists whom a typed name fits best: nobody, one player, or several to ask about.
 * A lone word must be a whole word of the name, so nothing is guessed from a near miss.
 */
export function playersNamed<Named extends { name: string }>(players: readonly Named[]) {
  const known = players.map((player) => ({ player, name: parseName(player.name) }));
  return (typed: string): Named[] => {
    const wanted = parseName(typed);
    if (!wanted.letters) return [];
    const alike = known.map(({ player, name }) => ({ player, likeness: likenessOf(wanted, name) }));
    for (const surest of LIKENESSES) {
      const fitting = alike.filter(({ likeness }) => likeness === surest);
      if (fitting.length > 0) return fitting.map(({ player }) => player);
    }
    return known
      .filter(({ name }) =>
        name.words.some((word, at) => [word, name.words.slice(at).join('')].includes(wanted.letters)),
      )
      .map(({ player }) => player);
  };
}
