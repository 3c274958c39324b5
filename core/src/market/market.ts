import type { Deal, Market, MarketTeam } from '@fcl/core/protocol/market';
import type { Refusal } from '@fcl/core/refusal';

export function marketClosedRefusal({ phase }: Pick<Market, 'phase'>): Refusal | null {
  if (phase === 'season') return null;
  return {
    code: 'marketClosed',
    message:
      phase === 'ended'
        ? 'The league has ended, so waivers and trades are closed.'
        : 'Waivers and trades open when the draft is done.',
  };
}

export function teamOf({ teams }: Market, teamId: string): MarketTeam {
  const team = teams.find(({ id }) => id === teamId);
  if (!team) throw new Error(`Team ${teamId} is not in this league.`);
  return team;
}

export const unmanagedRefusal = (market: Market, teamId: string): Refusal | null =>
  teamOf(market, teamId).isManaged
    ? null
    : { code: 'unmanaged', message: 'A team without a manager makes no moves.' };

/** The deal that has a hold on this player, if any. */
export const dealFor = ({ deals }: Market, playerId: string): Deal | undefined =>
  deals.find(({ transfers }) => transfers.some((transfer) => transfer.playerId === playerId));

export const isFreeAgent = (market: Market, playerId: string) =>
  !market.teams.some(({ playerIds }) => playerIds.includes(playerId)) && !dealFor(market, playerId);

/** A deal takes the spots that it needs at once, but frees none until it is carried out: it may yet fall through. */
export function openSpots(market: Market, teamId: string): number {
  let taken = teamOf(market, teamId).playerIds.length;
  for (const { transfers } of market.deals) {
    const arriving = transfers.filter(({ toTeamId }) => toTeamId === teamId).length;
    const leaving = transfers.filter(({ fromTeamId }) => fromTeamId === teamId).length;
    taken += Math.max(0, arriving - leaving);
  }
  return market.rules.rosterSize - taken;
}

export const involvesAny = ({ transfers }: Deal, playerIds: ReadonlySet<string>) =>
  transfers.some(({ playerId }) => playerIds.has(playerId));
