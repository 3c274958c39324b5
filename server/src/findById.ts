import { notFound } from './refused';

/** The item that a request names, or a 404. */
export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  what: string,
): Item {
  const found = items.find((item) => item.id === id);
  if (!found) throw notFound(what);
  return found;
}
