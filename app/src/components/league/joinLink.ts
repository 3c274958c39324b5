import { serverUrl } from '@/api/serverUrl';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';

const OWN_COMPUTER = /^https?:\/\/(localhost|127\.0\.0\.1)(:|$)/;

/** The link for an invite code or a seat's, at an address that friends can reach. */
export const joinLink = ({ inviteOrigin }: LeagueDetail, code: string) =>
  `${(OWN_COMPUTER.test(serverUrl()) && inviteOrigin) || serverUrl()}/join/${code}`;
