import { AUCTION_BUDGET, MAX_ROSTER, MAX_TEAMS } from '@fcl/core/protocol/constants';
import { id, wholeNumber } from '@fcl/core/protocol/fields';
import { countOf } from '@fcl/core/text/phrases';
import { z } from 'zod';
import { rule } from './declare';

export const retentionSchema = z.object({
  teamId: id,
  playerId: id,
  price: wholeNumber(1, AUCTION_BUDGET).nullable().describe('Null in a snake draft'),
  round: wholeNumber(1, MAX_ROSTER).nullable().describe('The round that it replaces; null in an auction'),
});
export type Retention = z.infer<typeof retentionSchema>;

export const describeCost = ({ price, round }: Pick<Retention, 'price' | 'round'>) =>
  price === null ? `in round ${round}` : `at ${price}`;

const without = (retentions: readonly Retention[], others: readonly Retention[], by: (keyof Retention)[]) =>
  retentions.filter((one) => !others.some((other) => by.every((field) => one[field] === other[field])));

export const RETENTION_RULES = {
  retentions: rule({
    label: 'Retentions',
    schema: z.array(retentionSchema).max(MAX_TEAMS * MAX_ROSTER),
    initial: [],
    locksAt: 'draft',
    word: ({ length }) => (length === 0 ? 'None' : countOf(length, 'player')),
    wordChange: (from, to, { team, player }) =>
      [
        ...without(from, to, ['teamId', 'playerId']).map(
          ({ teamId, playerId }) => `${team(teamId)} no longer retains ${player(playerId)}.`,
        ),
        ...without(to, from, ['teamId', 'playerId', 'price', 'round']).map(
          (kept) => `${team(kept.teamId)} retains ${player(kept.playerId)} ${describeCost(kept)}.`,
        ),
      ].join('\n'),
    tidy: (retentions) => [...retentions].sort((a, b) => a.playerId.localeCompare(b.playerId, 'en')),
  }),
  retentionsUseRtm: rule({
    label: 'A retention uses an RTM card',
    schema: z.boolean(),
    initial: false,
    locksAt: 'draft',
    word: (isOn) => (isOn ? 'Yes' : 'No'),
  }),
};
