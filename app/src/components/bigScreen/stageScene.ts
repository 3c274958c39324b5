import { describeRtmWindow } from '@/components/draft/feedback/describeEvent';
import { describePast, describeTurn } from '@/components/draft/wording';
import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { rtmHolders } from '@fcl/core/draft/hammer';
import { turnsOf } from '@fcl/core/draft/snakeOrder';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { listOf } from '@fcl/core/text/phrases';
import type { Setting } from './scene';

const UPCOMING = 3;

export interface StageScene {
  kind: 'turn' | 'lot' | 'rtm' | 'sale' | 'lastSale';
  player?: PoolPlayer;
  title: string;
  detail: string;
  note: string;
  price?: number | null;
  leader?: string;
}

/** Its bidding goes on out of the app's sight, so the last sale and the purses are all that there is to show. */
export const isCalledAuction = ({ isCalled, rules }: DraftState) =>
  !!isCalled && rules.draftType === 'auction';

/** What is happening now: a lot, a sale that has just been made, or whose turn it is. */
export function stageScene(state: DraftState, setting: Setting, justPicked: DraftEvent | null): StageScene {
  const { lot, picks, teams } = state;
  const { teamName } = setting;
  if (lot) {
    const { highBid, rtm } = lot;
    const holders = rtmHolders(teams, lot).map(({ teamId }) => teamName(teamId));
    const couldMatch = holders.length > 0 ? `Right to Match: ${listOf(holders)}` : '';
    return {
      kind: rtm ? 'rtm' : 'lot',
      ...introduce(lot.playerId, setting),
      note: rtm ? `Right to Match · ${describeRtmWindow(rtm, setting)}` : couldMatch,
      price: rtm?.price ?? highBid.amount,
      leader: teamName(highBid.teamId),
    };
  }
  const pick = picks.at(-1);
  const isFresh = justPicked?.type === 'pick' && justPicked.playerId === pick?.playerId;
  if (!pick || !(isFresh || isCalledAuction(state))) return turnScene(state, setting);
  const note = `To ${teamName(pick.teamId)}${pick.viaRtm ? ', by Right to Match' : ''}`;
  return {
    kind: isFresh ? 'sale' : 'lastSale',
    ...introduce(pick.playerId, setting),
    note,
    price: pick.price,
  };
}

function introduce(playerId: string, { pool, playerName, franchise }: Setting) {
  const player = pool.byId.get(playerId);
  const detail = player
    ? dotted(roleLabel(player.role), franchise(player.realTeamId), describePast(player, null))
    : '';
  return { player, title: playerName(playerId), detail };
}

function turnScene(state: DraftState, { teamName }: Setting): StageScene {
  const title = teamName(state.turnTeamId);
  if (isCalledAuction(state))
    return {
      kind: 'turn',
      title: 'Called auction',
      detail: 'Each sale shows here as it is recorded',
      note: '',
    };
  if (state.rules.draftType === 'auction')
    return { kind: 'turn', title, detail: 'is choosing the next player', note: '' };
  const [turn, ...later] = turnsOf(state).slice(state.picks.length, state.picks.length + 1 + UPCOMING);
  const note = later.length > 0 ? `Next: ${dotted(...later.map(({ teamId }) => teamName(teamId)))}` : '';
  return { kind: 'turn', title, detail: `${describeTurn(state)} · Round ${turn?.round}`, note };
}
