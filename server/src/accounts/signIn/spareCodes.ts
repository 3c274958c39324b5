import { MINUTE } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { CodeSource } from '@fcl/server/db/tables/accounts';
import { hashSecret } from '@fcl/server/sessions/sessions';
import { digitsOf, longCode } from './digits';

interface Spare {
  /** A new code takes the place of the last one with this key. */
  key: string;
  email: string;
  source: CodeSource;
  minutes: number;
  sessionId?: string;
}

const hashOf = (email: string, code: string) => hashSecret(`${email} ${digitsOf(code)}`);

/** Makes a long code that any sign-in with its email accepts, once. */
export async function issueSpareCode({ db, clock }: Context, { key, minutes, ...spare }: Spare) {
  const code = longCode();
  const expiresAt = clock.now() + minutes * MINUTE;
  const row = { ...spare, codeHash: hashOf(spare.email, code), usedFor: null, expiresAt };
  await db
    .insertInto('spareCodes')
    .values({ id: hashSecret(key), ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return { code, expiresAt };
}

export async function hasSpareCode({ db }: Context, key: string, until: number): Promise<boolean> {
  const spare = await db
    .selectFrom('spareCodes')
    .select('id')
    .where('id', '=', hashSecret(key))
    .where('usedFor', 'is', null)
    .where('expiresAt', '>', until)
    .executeTakeFirst();
  return spare !== undefined;
}

export async function withdrawSpareCode({ db }: Context, key: string): Promise<void> {
  await db.deleteFrom('spareCodes').where('id', '=', hashSecret(key)).execute();
}

/** Says where the code came from, if it is right. */
export async function spendSpareCode({ db, clock }: Context, email: string, code: string, usedFor: string) {
  const spent = await db
    .updateTable('spareCodes')
    .set({ usedFor })
    .where('codeHash', '=', hashOf(email, code))
    .where('expiresAt', '>', clock.now())
    .where((eb) => eb('usedFor', 'is', null).or('usedFor', '=', usedFor))
    .returning('source')
    .executeTakeFirst();
  return spent?.source;
}
