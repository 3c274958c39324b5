import { isSeatCode } from '@fcl/core/protocol/inviteCode';
import type { Db } from '@fcl/server/db/database';

/** The league that a code admits to and, for a seat's code, the team that it hands over. */
export function findInvite(db: Db, code: string): Promise<{ leagueId: string; teamId?: string } | undefined> {
  return isSeatCode(code)
    ? db
        .selectFrom('teams')
        .select(['leagueId', 'id as teamId'])
        .where('seatCode', '=', code)
        .executeTakeFirst()
    : db.selectFrom('leagues').select('id as leagueId').where('inviteCode', '=', code).executeTakeFirst();
}
