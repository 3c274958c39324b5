import { setImmediate } from 'node:timers/promises';
import type { Context, Leagues } from '@fcl/server/context';
import { Playback } from './playback';

/** A chore that plays practice and replayed matches at the pace of real ones. Real tournaments are never touched. */
export function selfPlayChore(
  context: Context,
  { leagueId, tournamentId }: Leagues = {},
): () => Promise<void> {
  let underWay = new Map<string, Playback>();
  return async () => {
    const now = context.clock.now();
    const due = await context.db
      .selectFrom('matches')
      .leftJoin('scorecards', 'matchId', 'matches.id')
      .select(['id', 'tournamentId', 'startAt'])
      .where('tournamentId', 'in', ({ selectFrom }) =>
        selectFrom('tournaments')
          .select('tournaments.id')
          .where('kind', '!=', 'real')
          .where('tournaments.status', '!=', 'ended'),
      )
      .$call((query) => (tournamentId ? query.where('tournamentId', '=', tournamentId) : query))
      .$call((query) =>
        leagueId
          ? query.where(
              'tournamentId',
              '=',
              context.db
                .selectFrom('leagues')
                .select('leagues.tournamentId')
                .where('leagues.id', '=', leagueId),
            )
          : query,
      )
      .where('startAt', '<=', now)
      .where('status', 'in', ['scheduled', 'live'])
      // A match that the operator feeds or types is theirs to finish.
      .where((eb) => eb('source', 'is', null).or('source', '=', 'playback'))
      .orderBy('startAt')
      .orderBy('number')
      .execute();
    const stillPlaying = new Map<string, Playback>();
    for (const match of due) {
      const playback = underWay.get(match.id) ?? (await Playback.open(context, match));
      if (!(await playback.showAt(now - match.startAt, match.startAt))) stillPlaying.set(match.id, playback);
      // After downtime many are due at once, and drafts must not wait for them.
      await setImmediate();
    }
    underWay = stillPlaying;
  };
}

/** Brings these leagues' matches up to now, once. */
export const playDueMatches = (context: Context, among: Leagues) => selfPlayChore(context, among)();
