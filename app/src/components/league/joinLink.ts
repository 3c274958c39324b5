import { serverUrl } from '@/api/serverUrl';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';

const OWN_COMPUTER = /^https?:\/\/(localhost|127\.0\.0\.1)(:|$)/;

/** This server, at an address that friends can reach. */
export const friendsOrigin = ({ inviteOrigin }: LeagueDetail) =>
  (OWN_COMPUTER.test(serverUrl()) && inviteOrigin) || serverUrl();

/** The link for an invite code or a seat's. */
export const joinLink = (league: LeagueDetail, code: string) => `${friendsOrigin(league)}/join/${code}`;
