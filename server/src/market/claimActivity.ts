import { id } from '@fcl/core/protocol/fields';
import { activityRecorder } from '@fcl/server/leagues/activity';
import { z } from 'zod';

export const recordWaiverActivity = activityRecorder('waiver', {
  signed: {
    title: 'Waiver signing',
    details: { teamId: id, addPlayerId: id, dropPlayerId: id.nullish(), bid: z.int(), isHeldUp: z.boolean() },
    sentence({ teamId, addPlayerId, dropPlayerId, bid, isHeldUp }, names) {
      const drop = dropPlayerId ? ` and dropped ${names.player(dropPlayerId)}` : '';
      const delay = isHeldUp ? ', as from the end of the match under way' : '';
      return `${names.team(teamId)} signed ${names.player(addPlayerId)} for ${bid}${drop}${delay}.`;
    },
  },
  playerRemoved: {
    title: 'Player removed',
    details: { name: z.string() },
    sentence: ({ name }) =>
      `${name} was taken off the tournament's list of players. Any bids for them are cancelled, at no cost.`,
  },
  refunded: {
    title: 'Signing cancelled',
    details: { teamId: id, addPlayerId: id },
    sentence: ({ teamId, addPlayerId }, names) =>
      `${names.player(addPlayerId)} could no longer join ${names.team(teamId)}, so the bid was refunded.`,
  },
});
