import { DAY } from '@fcl/core/time';
import { isDateOnly, isSameDay, type KnownMatch, type Listing } from './placeMatches';

/** A list never takes away what we know: a time of day, a play-off's teams, or the day on which a match was played. */
export function asRelisted(match: KnownMatch, row: Listing): Listing {
  const keepsStart = isSameDay(match, row) ? isDateOnly(row.startAt) : match.status !== 'scheduled';
  const { homeId, awayId } = match.homeId && match.awayId && !(row.homeId && row.awayId) ? match : row;
  return {
    homeId,
    awayId,
    startAt: keepsStart ? match.startAt : row.startAt,
    isPlayoff: match.isPlayoff || row.isPlayoff,
    sourceId: row.sourceId ?? match.sourceId,
  };
}

/** The fixture keeps its home side and its time of day, which match files do not give. */
export function asPlayed(match: KnownMatch, result: Listing): Listing {
  const { homeId, awayId } = match.homeId && match.awayId ? match : result;
  return {
    homeId,
    awayId,
    startAt: isSameDay(match, result) ? match.startAt : result.startAt + (match.startAt % DAY),
    isPlayoff: match.isPlayoff || result.isPlayoff,
    sourceId: result.sourceId ?? match.sourceId,
  };
}
