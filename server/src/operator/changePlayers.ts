import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { rewriteStaleLines } from '@fcl/server/feed/lines';
import { linkWhoeverIsSure } from '@fcl/server/tournaments/automaticLinks';
import { changeTournament, letOthersWrite } from '@fcl/server/tournaments/changeTournament';
import { inferRoles } from '@fcl/server/tournaments/inferRoles';

/** Changes players or links, then brings up to date what follows from them: links, figures and roles. */
export async function changePlayers<Result>(
  context: Context,
  tournamentId: string,
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const result = await changeTournament(context, tournamentId, change);
  await letOthersWrite();
  await changeTournament(context, tournamentId, (tx) => linkWhoeverIsSure(tx, tournamentId));
  await rewriteStaleLines(context, tournamentId);
  await inferRoles(context, tournamentId);
  return result;
}
