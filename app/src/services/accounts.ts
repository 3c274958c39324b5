import { call } from '@/api/client';
import { serverQuery } from '@/api/queries';
import {
  createApproval,
  createApprovedSession,
  createSession,
  deleteMe,
  deleteOtherSessions,
  getMe,
  postSignOut,
  putMe,
  putSignInsSeen,
} from '@fcl/core/protocol/accounts';
import type { RequestOf } from '@fcl/core/protocol/endpoint';

export const meQuery = () => serverQuery(getMe, {});

export const exchangeCode = (body: RequestOf<typeof createSession>['body']) => call(createSession, { body });
export const approveDevice = () => call(createApproval, {});
export const exchangeApproval = (approval: string) => call(createApprovedSession, { body: { approval } });
export const saveDisplayName = (body: RequestOf<typeof putMe>['body']) => call(putMe, { body });
export const markSignInsSeen = (until: number) => call(putSignInsSeen, { body: { until } });
export const reportSignOut = (tokenHash: string) => call(postSignOut, { body: { tokenHash } });
export const revokeOtherSessions = () => call(deleteOtherSessions, {});
export const deleteAccount = () => call(deleteMe, {});
