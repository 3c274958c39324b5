import type { ClaimTerms } from '@fcl/core/protocol/waivers';
import { activityRecorder } from '@fcl/server/leagues/activity';

interface Signing extends ClaimTerms {
  teamId: string;
  isHeldUp: boolean;
}

export const recordWaiverActivity = activityRecorder('waiver', {
  signed: {
    title: 'Waiver signing',
    sentence({ teamId, addPlayerId, dropPlayerId, bid, isHeldUp }: Signing, names) {
      const drop = dropPlayerId ? ` and dropped ${names.player(dropPlayerId)}` : '';
      const delay = isHeldUp ? ', as from the end of the match under way' : '';
      return `${names.team(teamId)} signed ${names.player(addPlayerId)} for ${bid}${drop}${delay}.`;
    },
  },
  refunded: {
    title: 'Signing cancelled',
    sentence: ({ teamId, addPlayerId }: Pick<Signing, 'teamId' | 'addPlayerId'>, names) =>
      `${names.player(addPlayerId)} could no longer join ${names.team(teamId)}, so the bid was refunded.`,
  },
});
