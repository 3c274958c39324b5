import { type Ruling, rulingSchema, type Trade, tradeSchema } from '@fcl/core/protocol/trades';
import { listOf } from '@fcl/core/text/phrases';
import { sidesOf, type Terms } from '@fcl/core/trades/terms';
import { activityRecorder, type Names } from '@fcl/server/leagues/activity';
import { z } from 'zod';

const players = (playerIds: string[], names: Names) => listOf(playerIds.map((id) => names.player(id)));

const between = ({ fromTeamId, toTeamId }: Terms, names: Names) =>
  `trade between ${names.team(fromTeamId)} and ${names.team(toTeamId)}`;

function describeSwap(trade: Terms, names: Names, sent: string, dropped: string): string {
  const { fromTeamId, toTeamId, give, get } = trade;
  return [
    `${names.team(fromTeamId)} ${sent} ${players(give, names)} to ${names.team(toTeamId)} for ${players(get, names)}.`,
    ...sidesOf(trade)
      .filter(({ drops }) => drops.length > 0)
      .map(({ teamId, drops }) => `${names.team(teamId)} ${dropped} ${players(drops, names)}.`),
  ].join(' ');
}

function describeRuling({ trade, ruling }: { trade: Trade; ruling: Ruling }, names: Names): string {
  const verb = ruling.verdict === 'approve' ? 'approved' : 'vetoed';
  const flag = ruling.isOwnTrade
    ? " It is the commissioner's own trade, so the review runs its full time."
    : '';
  return `The commissioner ${verb} the ${between(trade, names)}.${flag} Reason: “${ruling.reason}”`;
}

export const recordTradeActivity = activityRecorder('trade', {
  accepted: {
    title: 'Trade accepted',
    details: { trade: tradeSchema },
    sentence: ({ trade }, names) => describeSwap(trade, names, 'agreed to send', 'would drop'),
  },
  vetoed: {
    title: 'Trade vetoed',
    details: { trade: tradeSchema, votes: z.string().optional() },
    sentence: ({ trade, votes }, names) =>
      `The ${between(trade, names)} was vetoed by ${votes ?? 'the commissioner'}.`,
  },
  ruled: {
    title: "Commissioner's override",
    details: { trade: tradeSchema, ruling: rulingSchema },
    sentence: describeRuling,
  },
  done: {
    title: 'Trade completed',
    details: { trade: tradeSchema },
    sentence: ({ trade }, names) => describeSwap(trade, names, 'sent', 'dropped'),
  },
  cancelled: {
    title: 'Trade cancelled',
    details: { trade: tradeSchema },
    sentence: ({ trade }, names) => `The ${between(trade, names)} is off. ${trade.cancelReason}`,
  },
});
