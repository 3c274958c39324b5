import type { Db } from '@fcl/server/db/database';
import { hashSecret, newSecret } from '@fcl/server/sessions/sessions';
import { saveRows } from '@fcl/server/tournaments/saveRows';

/** A tournament has one token, so issuing another withdraws the first. Only its hash is kept. */
export async function issueFeedToken(db: Db, tournamentId: string): Promise<string> {
  const token = newSecret();
  await saveRows(db, 'feedTokens', [{ tournamentId, tokenHash: hashSecret(token) }]);
  return token;
}

export async function revokeFeedToken(db: Db, tournamentId: string): Promise<void> {
  await db.deleteFrom('feedTokens').where('tournamentId', '=', tournamentId).execute();
}

export async function tournamentOfToken(db: Db, token = ''): Promise<string | undefined> {
  const query = db.selectFrom('feedTokens').select('tournamentId').where('tokenHash', '=', hashSecret(token));
  return (await query.executeTakeFirst())?.tournamentId;
}
