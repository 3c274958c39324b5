import type { DraftState, DraftTeam, Sale } from '@fcl/core/protocol/draftState';
import { sumOf } from '@fcl/core/statistics';

export const findTeam = (state: DraftState, teamId: string | null) =>
  state.teams.find((team) => team.id === teamId);

/** One unit is held back for every open spot, the one being bid on included. A full team cannot bid. */
export const maximumBid = (team: Pick<DraftTeam, 'budget' | 'openSpots'> | undefined) =>
  team?.openSpots ? team.budget - team.openSpots : 0;

/** The one team that the room is waiting for, or null while bidding is open to all or an auction is called. */
export function teamOnClock({ lot, turnTeamId, isCalled, rules }: DraftState): string | null {
  if (isCalled && rules.draftType === 'auction') return null;
  if (!lot) return turnTeamId;
  if (!lot.rtm) return null;
  return lot.rtm.stage === 'raise' ? lot.highBid.teamId : lot.rtm.holderId;
}

export const changeTeam = (
  teams: DraftTeam[],
  teamId: string,
  change: (team: DraftTeam) => Partial<DraftTeam>,
) => teams.map((team) => (team.id === teamId ? { ...team, ...change(team) } : team));

const settle =
  (sign: 1 | -1) =>
  (teams: DraftTeam[], { teamId, price, viaRtm }: Sale) =>
    changeTeam(teams, teamId, ({ budget, openSpots, rtmLeft }) => ({
      budget: budget + sign * (price ?? 0),
      openSpots: openSpots + sign,
      rtmLeft: rtmLeft + sign * Number(viaRtm),
    }));

/** A pick costs its team the price, a spot and perhaps a card. */
export const chargeFor = settle(-1);
export const refundFor = settle(1);

export const totalOpenSpots = (teams: readonly DraftTeam[]) => sumOf(teams.map(({ openSpots }) => openSpots));

export const isPlayedByServer = ({ autoTeamIds }: DraftState, { id, isBot, isInCare }: DraftTeam) =>
  (isBot && !isInCare) || autoTeamIds.includes(id);
