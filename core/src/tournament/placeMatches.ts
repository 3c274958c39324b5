import type { Match } from '@fcl/core/protocol/cricket';
import { DAY, HOUR } from '@fcl/core/time';

/** A match as a file describes it. */
export type Listing = Omit<Match, 'id' | 'status'> & { sourceId: string | null };
export type KnownMatch = Listing & Pick<Match, 'status'>;
type Dated = Pick<Listing, 'startAt'>;
type Fit = (listing: Listing, match: KnownMatch) => boolean;

/** Play on one date starts within this long of noon UTC, wherever the ground is. */
const SAME_DAY_MS = 17 * HOUR;

/** A match known only by its date starts at 00:00 UTC. */
export const isDateOnly = (startAt: number) => startAt % DAY === 0;

const likelyStart = ({ startAt }: Dated) => (isDateOnly(startAt) ? startAt + DAY / 2 : startAt);
const gap = (a: Dated, b: Dated) => Math.abs(likelyStart(a) - likelyStart(b));
const teamsOf = ({ homeId, awayId }: Listing) => [homeId, awayId].filter((id) => id !== null);

export const isSameDay = (a: Dated, b: Dated) => gap(a, b) <= SAME_DAY_MS;
const couldBeSameTeams: Fit = (a, b) => new Set([...teamsOf(a), ...teamsOf(b)]).size <= 2;
const hasSameTeams: Fit = (a, b) => teamsOf(a).length + teamsOf(b).length === 4 && couldBeSameTeams(a, b);
const hasSameId: Fit = (a, b) => a.sourceId !== null && a.sourceId === b.sourceId && couldBeSameTeams(a, b);
const arePlayoffs: Fit = (a, b) => a.isPlayoff && b.isPlayoff && couldBeSameTeams(a, b);
const all =
  (...fits: Fit[]): Fit =>
  (listing, match) =>
    fits.every((fit) => fit(listing, match));

/** Finds the fixture that each played match was, even if it was put off or its teams were not yet known. */
export function placeResults<Result extends Listing, Fixture extends KnownMatch>(
  results: readonly Result[],
  matches: readonly Fixture[],
): Map<Result, Fixture> {
  const isFree: Fit = (result, match) => !result.sourceId || !match.sourceId;
  const wasPutOff: Fit = (result, match) =>
    match.status === 'scheduled' &&
    !match.sourceId &&
    match.startAt < result.startAt &&
    match.isPlayoff === result.isPlayoff;
  return pairUp(results, matches, [
    hasSameId,
    all(isFree, isSameDay, hasSameTeams),
    all(isFree, isSameDay, arePlayoffs),
    all(wasPutOff, hasSameTeams),
    all(wasPutOff, arePlayoffs),
    all(isFree, isSameDay, couldBeSameTeams),
  ]);
}

/** Finds the stored match that each row of a fixture list is, so that a list can be imported again. */
export function placeFixtures<Row extends Listing, Fixture extends KnownMatch>(
  rows: readonly Row[],
  matches: readonly Fixture[],
): Map<Row, Fixture> {
  const unmoved = [hasSameId, all(isSameDay, hasSameTeams), all(isSameDay, arePlayoffs)];
  const newlyNamed: Fit = (row, match) =>
    match.status === 'scheduled' && isSameDay(row, match) && couldBeSameTeams(row, match);
  // A list that shares nothing with ours, such as a season's second half, adds matches and moves none.
  const isRevision =
    pairUp(rows, matches, unmoved).size > 0 ||
    rows.some((row) => matches.some((match) => row.startAt < match.startAt));
  const hasMoved: Fit = (row, match) =>
    isRevision &&
    row.isPlayoff === match.isPlayoff &&
    (match.status === 'scheduled' || (match.status === 'done' && row.startAt < match.startAt));
  return pairUp(rows, matches, [
    ...unmoved,
    all(hasMoved, hasSameTeams, (row, match) => row.homeId === match.homeId),
    all(hasMoved, hasSameTeams),
    all(hasMoved, arePlayoffs),
    newlyNamed,
  ]);
}

/** Tries each fit in turn on whatever is still unpaired, taking the match nearest in time. */
function pairUp<Wanted extends Listing, Fixture extends KnownMatch>(
  listings: readonly Wanted[],
  matches: readonly Fixture[],
  fits: Fit[],
): Map<Wanted, Fixture> {
  const pairs = new Map<Wanted, Fixture>();
  const free = new Set(matches);
  const inOrder = [...listings].sort((a, b) => a.startAt - b.startAt);
  for (const fit of fits) {
    for (const listing of inOrder.filter((one) => !pairs.has(one))) {
      // Play-offs that have moved keep their order.
      const distance = (match: KnownMatch) =>
        listing.isPlayoff && !isSameDay(listing, match) ? match.startAt : gap(listing, match);
      const [nearest] = [...free]
        .filter((match) => fit(listing, match))
        .sort((a, b) => distance(a) - distance(b));
      if (!nearest) continue;
      pairs.set(listing, nearest);
      free.delete(nearest);
    }
  }
  return pairs;
}
