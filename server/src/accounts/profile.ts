import type { Me } from '@fcl/core/protocol/accounts';
import { foldText } from '@fcl/core/text/search';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { Refused } from '@fcl/server/refused';
import type { Session } from '@fcl/server/sessions/sessions';
import { unseenConsoleSignIns } from './consoleSignIns';

const TAKEN = 'That name is taken. Try another.';

/** Names that differ only in case, accents or invisible characters would pass for each other. */
const nameKeyOf = (name: string) =>
  foldText(name)
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/ +/g, ' ')
    .trim();

export async function loadMe(db: Db, session: Session): Promise<Me> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'createdAt'])
    .where('id', '=', session.userId)
    .executeTakeFirstOrThrow();
  return { ...user, consoleSignIns: await unseenConsoleSignIns(db, session) };
}

export async function rename({ db, bus }: Context, userId: string, displayName: string): Promise<void> {
  const nameKey = nameKeyOf(displayName);
  try {
    await db.updateTable('users').set({ displayName, nameKey }).where('id', '=', userId).execute();
  } catch (error) {
    // The unique index decides, since two people may ask for one name at the same moment.
    const holder = await db
      .selectFrom('users')
      .select('id')
      .where('nameKey', '=', nameKey)
      .executeTakeFirst();
    if (!holder || holder.id === userId) throw error;
    throw new Refused(409, { code: 'nameTaken', message: TAKEN, fields: { displayName: TAKEN } });
  }
  const teams = await db.selectFrom('teams').select('leagueId').where('userId', '=', userId).execute();
  for (const { leagueId } of teams) bus.publish('leagueChanged', { leagueId });
}
