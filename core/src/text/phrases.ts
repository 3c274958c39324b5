export const countOf = (count: number, noun: string, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ['th', 'st', 'nd', 'rd'][place % 10]) || 'th'}`;
}

// Hermes has no Intl.ListFormat.
export const listOf = (items: readonly string[]) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');

/** A list that may be long: its first few, and how many more there are. */
export const someOf = (items: readonly string[], shown = 8) =>
  listOf(items.length > shown + 1 ? [...items.slice(0, shown), `${items.length - shown} more`] : items);

export const capitalized = (phrase: string) => phrase.charAt(0).toUpperCase() + phrase.slice(1);
