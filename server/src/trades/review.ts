import type { Ruling, Trade } from '@fcl/core/protocol/trades';
import { afterOverride, isVotedDown, overrideRefusal, voteRefusal } from '@fcl/core/trades/review';
import { isParty } from '@fcl/core/trades/terms';
import { describeVetoes } from '@fcl/core/trades/veto';
import { flag } from '@fcl/server/db/columns';
import type { Team } from '@fcl/server/leagues/league';
import { loadMarket } from '@fcl/server/market/market';
import { recordTradeActivity } from '@fcl/server/market/tradeActivity';
import { enforce } from '@fcl/server/refused';
import { lockedPlayerIds } from '@fcl/server/rosters/locks';
import type { TradeChange } from './changeTrades';
import { settle } from './settle';
import { loadVotes } from './views';

export async function vote(
  { tx, league, now, save }: TradeChange,
  trade: Trade,
  team: Team,
  veto: boolean,
): Promise<void> {
  enforce(voteRefusal(trade, team.id, now));
  await tx
    .insertInto('tradeVotes')
    .values({ tradeId: trade.id, teamId: team.id, veto: flag(veto) })
    .onConflict((conflict) => conflict.columns(['tradeId', 'teamId']).doUpdateSet({ veto: flag(veto) }))
    .execute();
  const vetoes = (await loadVotes(tx, [trade])).filter((cast) => cast.veto).length;
  if (!isVotedDown(trade, vetoes)) return;
  await save({ ...trade, state: 'vetoed' }, 'vetoed');
  const votes = describeVetoes(vetoes, league.rules.teamCount);
  await recordTradeActivity(tx, league.id, now, { kind: 'vetoed', trade, votes });
}

export async function override(
  change: TradeChange,
  trade: Trade,
  commissionersTeam: Team,
  decision: Omit<Ruling, 'isOwnTrade'>,
): Promise<void> {
  const { tx, league, now, save } = change;
  enforce(overrideRefusal(await loadMarket(tx, league), trade, decision.verdict, now));
  const ruling = { ...decision, isOwnTrade: isParty(trade, commissionersTeam.id) };
  const ruled = afterOverride(trade, ruling, now);
  await save(ruled, 'ruled');
  await recordTradeActivity(tx, league.id, now, { kind: 'ruled', trade, ruling });
  await settle(change, ruled, await lockedPlayerIds(tx, league.tournamentId, now));
}
