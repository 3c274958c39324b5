import { isFreeAgent, teamOf } from '@fcl/core/market/market';
import type { Market } from '@fcl/core/protocol/market';
import { claimDeal, meansRefusal, type TeamClaim } from './claim';

export interface Decision<Claim = TeamClaim> {
  claim: Claim;
  state: 'won' | 'lost' | 'invalid';
  reason: string | null;
}

/**
 * One waiver run. `claims` come oldest first, which settles a team's own equal bids;
 * `points` are the standings as the run starts. A player may have left the pool since the claim was placed.
 */
export function decideClaims<Claim extends TeamClaim>(
  opening: Market,
  claims: readonly Claim[],
  points: ReadonlyMap<string, number>,
  isInPool: (playerId: string) => boolean = () => true,
): Decision<Claim>[] {
  const pointsOf = ({ teamId }: TeamClaim) => points.get(teamId) ?? 0;
  const slotOf = ({ teamId }: TeamClaim) => teamOf(opening, teamId).draftSlot;
  const winners = new Map<string, TeamClaim>();
  let market = opening;

  function explainLoss(claim: TeamClaim, winner: TeamClaim): string {
    if (winner.bid > claim.bid) return `Outbid: the winning bid was ${winner.bid}.`;
    return pointsOf(winner) < pointsOf(claim)
      ? `Tied at ${claim.bid}: the team lower in the standings won.`
      : `Tied at ${claim.bid} and level in the standings: the later draft slot won.`;
  }

  function decide(claim: Claim): Decision<Claim> {
    if (!isInPool(claim.addPlayerId))
      return { claim, state: 'invalid', reason: 'That player is no longer in this league’s pool.' };
    const obstacle = meansRefusal(market, claim.teamId, claim);
    if (obstacle) return { claim, state: 'invalid', reason: obstacle.message };
    const winner = winners.get(claim.addPlayerId);
    if (winner && winner.teamId !== claim.teamId)
      return { claim, state: 'lost', reason: explainLoss(claim, winner) };
    if (!isFreeAgent(market, claim.addPlayerId))
      return { claim, state: 'invalid', reason: 'That player had already been signed.' };
    winners.set(claim.addPlayerId, claim);
    market = afterWin(market, claim);
    return { claim, state: 'won', reason: null };
  }

  return [...claims]
    .sort((a, b) => b.bid - a.bid || pointsOf(a) - pointsOf(b) || slotOf(b) - slotOf(a))
    .map(decide);
}

function afterWin(market: Market, claim: TeamClaim): Market {
  return {
    ...market,
    teams: market.teams.map((team) =>
      team.id === claim.teamId ? { ...team, faabLeft: team.faabLeft - claim.bid } : team,
    ),
    deals: [...market.deals, claimDeal(claim)],
  };
}

/** Whether a claim lost to an equal bid. If none did, the standings make no difference to the run. */
export const turnedOnTie = (decisions: readonly Decision[]) =>
  decisions.some(
    ({ claim: lost, state }) =>
      state === 'lost' &&
      winnersOf(decisions).some((won) => won.addPlayerId === lost.addPlayerId && won.bid === lost.bid),
  );

export const winnersOf = (decisions: readonly Decision[]) =>
  decisions.filter(({ state }) => state === 'won').map(({ claim }) => claim);
