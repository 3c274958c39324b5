import type { RoomNames } from '@/components/draft/roomContext';
import { describeCorrections } from '@fcl/core/draft/describeSale';
import type { DraftEvent, EventOf, MadeBy } from '@fcl/core/protocol/draftEvents';
import type { DraftPick, DraftState, RtmWindow } from '@fcl/core/protocol/draftState';
import { countOf, listOf } from '@fcl/core/text/phrases';
import { describePlayFor, describeSeat } from './describeCare';

export interface Report {
  /** A sale and a notice are shown and spoken. The rest is plain from the hero, so it is only spoken. */
  kind: 'sale' | 'notice' | 'spoken';
  message: string;
}

const MOST_NAMED = 3;

const notice = (message: string): Report => ({ kind: 'notice', message });
const spoken = (message: string): Report => ({ kind: 'spoken', message });

export function describeEvent(event: DraftEvent, names: RoomNames): Report | null {
  const { playerName, teamName, teamOrYou } = names;
  const ruling = (deed: string) => notice(`${names.commissioner} ${deed}.`);
  if ('playedFor' in event && event.playedFor) return ruling(describePlayFor(event, event.playedFor, names));
  switch (event.type) {
    case 'start':
      return spoken('The draft has started.');
    case 'pick':
      return event.price === null ? describeTurn(event, 'picked', names) : describeSale(event, names);
    case 'nominate':
      return describeTurn(event, 'nominated', names);
    case 'rtmOpen':
      return spoken(describeRtmWindow(event, names));
    case 'auto':
      return event.byCommissioner
        ? ruling(`put ${teamName(event.teamId)} in auto mode`)
        : notice(`${teamOrYou(event.teamId)} ${event.on ? 'switched to' : 'left'} auto mode.`);
    case 'botSeated':
      return notice(`${teamName(event.teamId)} has no manager now, so a bot drafts for it.`);
    case 'pause':
      return event.reason === 'outage'
        ? spoken('The server was away, so the draft was paused.')
        : ruling('paused the draft');
    case 'resumeScheduled':
      return spoken('The draft resumes in a minute.');
    case 'hold':
      return ruling('kept the draft paused');
    case 'resume':
      return event.byCommissioner ? ruling('resumed the draft') : notice('The draft has resumed.');
    case 'revert': {
      const players = event.undone.map(({ playerId }) => playerName(playerId));
      return ruling(`went back to pick ${event.pickNo}. Back in the pool: ${shortList(players)}`);
    }
    case 'bidVoided':
      return ruling(`voided the bid of ${event.amount} by ${teamName(event.teamId)}`);
    case 'clocksChanged':
      return ruling(describePace(event));
    case 'timeAdded':
      return ruling(`added ${event.seconds} s to the clock`);
    case 'reset':
      return ruling('reset the draft');
    case 'seatChanged':
      return notice(describeSeat(event, names));
    case 'called':
      return ruling('stopped the clocks, and will record each pick');
    case 'picksAdded': {
      const picks = countOf(event.sales.length, 'pick');
      return ruling(
        event.source === 'paste' ? `recorded ${picks} made elsewhere` : `had the last ${picks} made at once`,
      );
    }
    case 'corrected':
      return ruling(describeCorrections(event.changes, { team: teamName, player: playerName }));
    case 'playersAdded':
      return notice(`New in the pool: ${shortList(event.players.map(({ name }) => name))}.`);
    case 'bid':
    case 'pass':
      return null;
  }
}

/** Only what changed. Older events do not say what that was. */
function describePace({ clocks, was = clocks }: EventOf<'clocksChanged'>): string {
  const { pickSeconds, bidSeconds, rtmSeconds, raises = was.raises } = clocks;
  const changes = [
    pickSeconds !== was.pickSeconds && `${pickSeconds} s a turn`,
    bidSeconds !== was.bidSeconds && `${bidSeconds} s after each bid`,
    rtmSeconds !== was.rtmSeconds && `${rtmSeconds} s to match`,
    raises !== was.raises && (raises === 'stepped' ? 'stepped raises' : 'raises by 1'),
  ].filter((change) => change !== false);
  return changes.length > 0 ? `changed the clocks: now ${listOf(changes)}` : 'set the clocks';
}

function describeTurn(
  { teamId, playerId, madeBy }: { teamId: string; playerId: string; madeBy?: MadeBy },
  verb: string,
  { commissioner, playerName, teamOrYou }: RoomNames,
): Report {
  const [player, team] = [playerName(playerId), teamOrYou(teamId, 'you')];
  if (madeBy === 'commissioner') return notice(`${commissioner} ${verb} ${player} for ${team}.`);
  if (madeBy === 'clock') return notice(`Time ran out, so ${player} was ${verb} for ${team}.`);
  return spoken(`${teamOrYou(teamId)} ${verb} ${player}.`);
}

function describeSale({ teamId, playerId, price, viaRtm }: EventOf<'pick'>, names: RoomNames): Report {
  const how = viaRtm ? ', by Right to Match' : '';
  return {
    kind: 'sale',
    message: `${names.playerName(playerId)} to ${names.teamOrYou(teamId, 'you')} for ${price}${how}.`,
  };
}

export function describeRtmWindow({ stage, holderId, price }: RtmWindow, { teamOrYou }: RoomNames): string {
  const holder = teamOrYou(holderId);
  return {
    match: `Hammer down. ${holder} may match ${price}.`,
    raise: `${holder} matched ${price}. The winner may raise once.`,
    rematch: `Raised to ${price}. ${holder} may match again.`,
  }[stage];
}

const isSamePick = (one: DraftPick, other: DraftPick | undefined) =>
  one.playerId === other?.playerId && one.teamId === other.teamId && one.price === other.price;

/** What a snapshot holds that this device had not seen, or null if no player moved. */
export function describeAbsence(
  before: DraftState,
  after: DraftState,
  names: RoomNames & { myTeamId: string },
): string | null {
  const firstChanged = before.picks.findIndex((pick, index) => !isSamePick(pick, after.picks[index]));
  const kept = firstChanged === -1 ? before.picks.length : firstChanged;
  const [undone, made] = [before.picks.slice(kept), after.picks.slice(kept)];
  if (undone.length + made.length === 0) return null;

  const wentTo = (isMine: boolean) =>
    shortList(
      made
        .filter(({ teamId }) => (teamId === names.myTeamId) === isMine)
        .map(({ playerId, price }) => names.playerName(playerId) + (price === null ? '' : ` (${price})`)),
    );
  const sentences = [
    undone.length > 0 && `${countOf(undone.length, 'pick was', 'picks were')} undone.`,
    wentTo(true) && `You got ${wentTo(true)}.`,
    wentTo(false) && `Rivals took ${wentTo(false)}.`,
  ];
  return `While you were away: ${sentences.filter(Boolean).join(' ')}`;
}

const shortList = (items: string[]) =>
  listOf(
    items.length > MOST_NAMED ? [...items.slice(0, MOST_NAMED), `${items.length - MOST_NAMED} more`] : items,
  );
