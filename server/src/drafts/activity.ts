import { describeCorrections } from '@fcl/core/draft/describeSale';
import { correctionSchema, type DraftEvent } from '@fcl/core/protocol/draftEvents';
import { bidSchema, draftPaceSchema } from '@fcl/core/protocol/draftState';
import { id } from '@fcl/core/protocol/fields';
import { countOf, listOf } from '@fcl/core/text/phrases';
import { activityRecorder } from '@fcl/server/leagues/activity';
import { z } from 'zod';

const plain = (title: string, sentence: string) => ({ title, details: {}, sentence: () => sentence });

export const recordDraftActivity = activityRecorder('draft', {
  started: plain('Draft started', 'The commissioner started the draft.'),
  paused: plain('Draft paused', 'The commissioner paused the draft.'),
  held: plain('Draft held', 'The commissioner kept the draft paused after an outage.'),
  resumed: plain('Draft resumed', 'The commissioner resumed the draft.'),
  reset: plain('Draft reset', 'The commissioner reset the draft. Every pick was undone.'),
  finished: plain('Draft finished', 'The draft is over and the rosters are filled.'),
  reopened: plain(
    'Draft reopened',
    'The draft was reopened. Lineups will start afresh, and any open waiver bids and trades are cancelled.',
  ),
  reverted: {
    title: 'Pick reverted',
    details: { teamId: id, playerId: id, pickNo: z.int(), later: z.int() },
    sentence: ({ pickNo, later, teamId, playerId }, names) =>
      `The commissioner undid pick ${pickNo} (${names.player(playerId)}, ${names.team(teamId)})` +
      (later > 0 ? ` and the ${countOf(later, 'pick')} after it.` : '.'),
  },
  bidVoided: {
    title: 'Bid voided',
    details: { ...bidSchema.shape, playerId: id },
    sentence: ({ teamId, playerId, amount }, names) =>
      `The commissioner voided a bid of ${amount} by ${names.team(teamId)} for ${names.player(playerId)}.`,
  },
  clocksChanged: {
    title: 'Draft clocks changed',
    details: { ...draftPaceSchema.shape, isAuction: z.boolean() },
    sentence: ({ pickSeconds, bidSeconds, rtmSeconds, raises, isAuction }) =>
      isAuction
        ? `The commissioner set the clocks to ${pickSeconds} s to nominate, ${bidSeconds} s to bid and ${rtmSeconds} s to match${raises === 'stepped' ? ', with stepped raises' : ''}.`
        : `The commissioner set the pick clock to ${pickSeconds} s.`,
  },
  timeAdded: {
    title: 'Time added',
    details: { seconds: z.int() },
    sentence: ({ seconds }) => `The commissioner added ${seconds} s to the clock.`,
  },
  actedFor: {
    title: 'Turn taken for a manager',
    details: { teamId: id },
    sentence: ({ teamId }, names) =>
      `The commissioner made the clock’s choice for ${names.team(teamId)}, whose manager was disconnected.`,
  },
  autoSwitchedOn: {
    title: 'Auto mode switched on',
    details: { teamId: id },
    sentence: ({ teamId }, names) =>
      `The commissioner switched on auto mode for ${names.team(teamId)}, whose manager was disconnected.`,
  },
  called: plain('Called draft', 'The commissioner stopped the clocks, and records each pick.'),
  picksAdded: {
    title: 'Picks added',
    details: { count: z.int(), source: z.enum(['paste', 'finish']) },
    sentence: ({ count, source }) =>
      source === 'paste'
        ? `The commissioner recorded ${countOf(count, 'pick')} made elsewhere.`
        : `The commissioner had the last ${countOf(count, 'pick')} made in auto mode.`,
  },
  corrected: {
    title: 'Pick corrected',
    details: { changes: z.array(correctionSchema) },
    sentence: ({ changes }, names) => `The commissioner ${describeCorrections(changes, names)}.`,
  },
  playersAdded: {
    title: 'New in the pool',
    details: { playerIds: z.array(id) },
    sentence: ({ playerIds }, names) => `${listOf(playerIds.map(names.player))} joined the draft’s pool.`,
  },
});

export type DraftActivity = Parameters<typeof recordDraftActivity>[3];

/** The entry for an event that only a commissioner can cause. */
export function commissionerActivity(event: DraftEvent, isAuction: boolean): DraftActivity[] {
  switch (event.type) {
    case 'pause':
      return event.reason === 'commissioner' ? [{ kind: 'paused' }] : [];
    case 'resume':
      return event.byCommissioner ? [{ kind: 'resumed' }] : [];
    case 'auto':
      return event.byCommissioner ? [{ kind: 'autoSwitchedOn', teamId: event.teamId }] : [];
    case 'hold':
      return [{ kind: 'held' }];
    case 'reset':
      return [{ kind: 'reset' }];
    case 'revert':
      return event.undone.slice(0, 1).map(({ teamId, playerId }) => ({
        kind: 'reverted',
        pickNo: event.pickNo,
        later: event.undone.length - 1,
        teamId,
        playerId,
      }));
    case 'bidVoided':
      return [{ kind: 'bidVoided', teamId: event.teamId, playerId: event.playerId, amount: event.amount }];
    case 'clocksChanged':
      return [{ kind: 'clocksChanged', ...event.clocks, isAuction }];
    case 'timeAdded':
      return [{ kind: 'timeAdded', seconds: event.seconds }];
    case 'called':
      return [{ kind: 'called' }];
    case 'picksAdded':
      return [{ kind: 'picksAdded', count: event.sales.length, source: event.source }];
    case 'corrected':
      return [{ kind: 'corrected', changes: event.changes }];
    default:
      return [];
  }
}
