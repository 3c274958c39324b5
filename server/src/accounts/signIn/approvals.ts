import { type Approval, SIGN_IN } from '@fcl/core/protocol/accounts';
import { loadMe } from '@fcl/server/accounts/profile';
import type { Context } from '@fcl/server/context';
import { Refused } from '@fcl/server/refused';
import { hashSecret, newSecret, openSession, type Session } from '@fcl/server/sessions/sessions';
import QRCode from 'qrcode';
import { CODE_MINUTES } from './digits';
import { issueSpareCode } from './spareCodes';

const GONE = {
  code: 'approvalGone',
  message: 'That link has been used or has expired. Make a new one, or go on with your email.',
};

/** Lets one more device in, by a link or by a code. Both end with this session, or when it asks again. */
export async function approveDevice(context: Context, session: Session, origin: string): Promise<Approval> {
  const { sessionId } = session;
  const { email } = await loadMe(context.db, session);
  const key = newSecret();
  await context.db.deleteFrom('spareCodes').where('sessionId', '=', sessionId).execute();
  const spare = await issueSpareCode(context, {
    key,
    email,
    source: 'device',
    minutes: CODE_MINUTES,
    sessionId,
  });
  const link = `${origin}/#${SIGN_IN.approvalMark}=${key}`;
  return { ...spare, link, qrImage: await QRCode.toDataURL(link, { scale: 6, margin: 2 }) };
}

/** Returns a session token. */
export async function redeemApproval(context: Context, key: string): Promise<string> {
  const { db, clock } = context;
  const approval = await db
    .deleteFrom('spareCodes')
    .where((eb) => eb.and({ id: hashSecret(key), source: 'device' }))
    .where('usedFor', 'is', null)
    .where('expiresAt', '>', clock.now())
    .returning('sessionId')
    .executeTakeFirst();
  const approver =
    approval &&
    (await db
      .selectFrom('sessions')
      .select('userId')
      .where('id', '=', approval.sessionId)
      .executeTakeFirst());
  if (!approver) throw new Refused(400, GONE);
  return openSession(context, approver.userId);
}
