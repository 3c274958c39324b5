import type { ApiError } from '@/api/ApiError';
import { entryLink, forgetEntryLink } from '@/navigation/entryLink';
import { exchangeApproval } from '@/services/accounts';
import { beginSession } from '@/stores/session';
import { SIGN_IN } from '@fcl/core/protocol/accounts';
import { inviteCodeIn } from '@fcl/core/protocol/inviteCode';
import { signIn } from './signIn';

const APPROVAL = new RegExp(`#${SIGN_IN.approvalMark}=([\\w-]+)`);

let refusedApproval: string | undefined;

/** Signs in with whatever the user's link brings: another device's approval, an invite, or nothing. */
export async function signInFrom(pastedLink: string): Promise<void> {
  const links = `${pastedLink} ${await entryLink()}`;
  const approval = APPROVAL.exec(links)?.[1];
  if (!approval || approval === refusedApproval) return signIn(inviteCodeIn(links));
  try {
    const { token } = await exchangeApproval(approval);
    forgetEntryLink();
    beginSession(token);
  } catch (error) {
    if ((error as ApiError).kind === 'refused') refusedApproval = approval;
    throw error;
  }
}
