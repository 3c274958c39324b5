import { namesIn, type RoomNames } from '@/components/draft/roomContext';
import { describeAttendance, describeStep } from '@/components/draft/wording';
import { dotted } from '@/format/dotted';
import { formatDateTime } from '@/format/time';
import type { LiveDraft } from '@/stores/draft';
import { type DraftPool, indexPool } from '@fcl/core/draft/room';
import { findTeam } from '@fcl/core/draft/teams';
import type { SpectatorRoom } from '@fcl/core/protocol/bigScreen';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import { DRAFT_TYPE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { boardScene } from './boardScene';
import { isCalledAuction, stageScene } from './stageScene';

const ROWS_UNDER_THE_STAGE = 4;
const RECENT_PICKS = 3;

export type Setting = SpectatorRoom & RoomNames & { pool: DraftPool };

export function settingOf(room: SpectatorRoom): Setting {
  const pool = indexPool(room.players);
  return { ...room, ...namesIn(room, pool), pool };
}

function describeProgress(draft: LiveDraft): string {
  const { status } = draft.state;
  if (status === 'done') return 'Draft complete';
  return dotted(status !== 'pending' && describeStep(draft), describeAttendance(draft));
}

function orderScene(
  { state, presentTeamIds }: LiveDraft,
  { teams, teamCount, isOrderSet, franchise }: Setting,
) {
  return {
    isSet: isOrderSet,
    seats: teamCount,
    teams: teams.map(({ id, name }) => {
      const seat = findTeam(state, id);
      const isHere = seat && !seat.isBot ? presentTeamIds.has(id) : null;
      return { id, name, loyalty: franchise(seat?.loyalRealTeamId ?? null), isHere };
    }),
  };
}

/** All that the big screen says, as plain data. `justPicked` and `notice` are recent enough to be shown still. */
export function sceneOf(
  draft: LiveDraft,
  setting: Setting,
  justPicked: DraftEvent | null,
  notice: string | undefined,
) {
  const { status, rules, lot, picks } = draft.state;
  const isUnderWay = status === 'live' || status === 'paused';
  const isInPlay = isUnderWay && (lot !== null || picks.length > 0 || isCalledAuction(draft.state));
  const rows = isInPlay ? Math.min(rules.rosterSize, ROWS_UNDER_THE_STAGE) : rules.rosterSize;
  const recent = picks.slice(-RECENT_PICKS).map(({ playerId, teamId, price }) => ({
    player: setting.playerName(playerId),
    team: setting.teamName(teamId),
    price,
  }));
  return {
    title: setting.name,
    progress: describeProgress(draft),
    lobby: status === 'pending' && {
      heading: `${DRAFT_TYPE_LABELS[rules.draftType]} draft`,
      date: formatDateTime(setting.draftAt),
      invite: setting.invite,
    },
    order: orderScene(draft, setting),
    stage: isUnderWay && stageScene(draft.state, setting, justPicked),
    news: isInPlay && { notice, recent: recent.reverse() },
    board: (isInPlay || status === 'done') && boardScene(draft, setting, rows),
  };
}

export type Scene = ReturnType<typeof sceneOf>;
export type Part<Name extends keyof Scene> = Exclude<Scene[Name], false>;
