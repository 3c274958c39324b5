import { isFinished } from '@fcl/core/tournament/lifecycle';
import type { Context } from '@fcl/server/context';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { bringForward } from '@fcl/server/dueWork/bringForward';
import { skipTheWait, startEarly } from '@fcl/server/fixtures/moveTime';
import { letOthersWrite } from '@fcl/server/tournaments/changeTournament';
import { loadMatches, type StoredMatch } from '@fcl/server/tournaments/tournament';
import { Playback } from './playback';

const TICK_MS = 200;

export interface Pace {
  /** Times faster than real play; Infinity gives the result at once. */
  speed: number;
  onTick?: () => Promise<void>;
}

export async function matchesToPlay({ db }: Context, tournamentId: string): Promise<StoredMatch[]> {
  return (await loadMatches(db, tournamentId)).filter((match) => !isFinished(match));
}

export async function hasRecordings({ db }: Context, tournamentId: string): Promise<boolean> {
  const recorded = db
    .selectFrom('recordings')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select('matchId');
  return Boolean(await recorded.where('tournamentId', '=', tournamentId).limit(1).executeTakeFirst());
}

/** Plays a match without waiting for its date. If it is the next one, the rest of the season comes forward with it. */
export async function playNow(
  context: Context,
  tournament: Pick<TournamentRow, 'id' | 'kind'>,
  matchId: string,
  { speed, onTick }: Pace = { speed: Infinity },
): Promise<void> {
  const { clock } = context;
  const waiting = await matchesToPlay(context, tournament.id);
  const match = waiting.find(({ id }) => id === matchId);
  if (!match) return;
  await bringForward(context, tournament.id, match.startAt);
  await letOthersWrite();
  const movesSeason = tournament.kind !== 'real' && match.startAt === waiting[0]?.startAt;
  await (movesSeason ? skipTheWait(context, tournament.id) : startEarly(context, match));

  const playback = await Playback.open(context, match);
  const startedAt = clock.now();
  const playedMs = () => (playback.hasBalls ? Math.max(1, clock.now() - startedAt) * speed : Infinity);
  while (!(await playback.showAt(playedMs()))) {
    await onTick?.();
    await new Promise<void>((resolve) => clock.after(TICK_MS, resolve));
  }
  if (!movesSeason || waiting.length > 1) return;
  await bringForward(context, tournament.id, Infinity);
  await skipTheWait(context, tournament.id);
}
