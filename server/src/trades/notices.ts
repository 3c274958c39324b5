import type { Trade } from '@fcl/core/protocol/trades';
import type { League, Team } from '@fcl/server/leagues/league';

type Part = 'proposer' | 'receiver' | 'voter';

const bothTeams = (title: string) => ({ proposer: title, receiver: title });

/** Who hears of each turn in a trade's life, and under what title. */
const TITLES = {
  proposed: { receiver: 'Trade offer' },
  withdrawn: { receiver: 'Trade offer withdrawn' },
  rejected: { proposer: 'Trade offer rejected' },
  accepted: { proposer: 'Trade offer accepted', voter: 'Trade to vote on' },
  ruled: bothTeams("Commissioner's override"),
  vetoed: bothTeams('Trade vetoed'),
  cancelled: bothTeams('Trade cancelled'),
  done: bothTeams('Trade completed'),
};
export type TradeNews = keyof typeof TITLES;

export function noticesOf(news: TradeNews, { fromTeamId, toTeamId }: Trade, league: League, teams: Team[]) {
  const titles: Partial<Record<Part, string>> = TITLES[news];
  const parts: Record<string, Part> = { [fromTeamId]: 'proposer', [toTeamId]: 'receiver' };
  const nameOf = (teamId: string) => teams.find(({ id }) => id === teamId)?.name;
  const body = `From ${nameOf(fromTeamId)} to ${nameOf(toTeamId)}, in ${league.name}.`;
  return teams.flatMap(({ id, userId }) => {
    const title = titles[parts[id] ?? 'voter'];
    return userId && title ? [{ userId, title, body }] : [];
  });
}
