import { useIsLineDoubted, useIsOnline } from '@/stores/connection';
import { type LiveDraft, useDraft } from '@/stores/draft';
import { asIfFull } from '@fcl/core/draft/advice/asIfFull';
import { suggestedPrices } from '@fcl/core/draft/advice/suggestedPrices';
import { holdingsOf } from '@fcl/core/draft/availablePlayers';
import { decide } from '@fcl/core/draft/decide';
import { findTeam, teamOnClock } from '@fcl/core/draft/teams';
import { type DraftCommand } from '@fcl/core/protocol/draftCommands';
import { useCallback, useMemo } from 'react';
import { type RoomSetting, useRoom } from './roomContext';

export const useStatus = () => useDraft(({ state }) => state.status);
export const useRules = () => useDraft(({ state }) => state.rules);
export const usePicks = () => useDraft(({ state }) => state.picks);
export const useTurn = () => useDraft(({ state }) => state.turn);
export const useLot = () => useDraft(({ state }) => state.lot);
export const useHasLot = () => useDraft(({ state }) => state.lot !== null);
export const useIsLive = () => useDraft(({ state }) => state.status === 'live');
export const useIsCalled = () => useDraft(({ state }) => !!state.isCalled && state.status === 'paused');
export const useIsAuction = () => useDraft(({ state }) => state.rules.draftType === 'auction');
export const useTeam = (teamId: string) => useDraft(({ state }) => findTeam(state, teamId));
export const useMyTeam = () => useTeam(useRoom().myTeamId);
export const useIsOnAuto = (teamId: string) => useDraft(({ state }) => state.autoTeamIds.includes(teamId));

/** A move goes to the team that the commissioner has switched to, if any. */
export function useSend() {
  const { playsFor } = useRoom();
  const send = useDraft((draft) => draft.send);
  return useCallback((command: DraftCommand) => send(command, playsFor), [send, playsFor]);
}

/** By player id: whoever is on a team. */
export function useHoldings() {
  const [picks, rules] = [usePicks(), useRules()];
  return useMemo(
    () => new Map(holdingsOf({ picks, rules }).map((held) => [held.playerId, held])),
    [picks, rules],
  );
}

/** Whether the room is waiting for this user alone: to pick, to nominate or to answer a Right to Match. */
export function useIsMyTurn(): boolean {
  const { myTeamId } = useRoom();
  return useDraft(({ state }) => teamOnClock(state) === myTeamId);
}

/** Null in a snake draft. */
export function useSuggestedPrices(): ReadonlyMap<string, number> | null {
  const { pool, teamCount } = useRoom();
  return useDraft(({ state }) =>
    state.rules.draftType === 'auction' ? suggestedPrices(asIfFull(state, teamCount), pool) : null,
  );
}

export function useCanSend(): boolean {
  const isOnline = useIsOnline();
  const isDoubted = useIsLineDoubted();
  return useDraft(({ isInStep }) => isInStep) && isOnline && !isDoubted;
}

/** Why the server would refuse a command, by its own rules. Only the server judges whether one is late. */
export function refusalOf(
  { state, presentTeamIds }: LiveDraft,
  { pool, myTeamId, canControl, reopenRefusal }: RoomSetting,
  command: DraftCommand,
): string | null {
  if (reopenRefusal && state.status === 'done') return reopenRefusal.message;
  const actor = { role: canControl ? 'commissioner' : 'manager', teamId: myTeamId } as const;
  const decision = decide(state, { actor, command }, 0, {
    pool,
    presentTeamIds,
    instructions: new Map(),
    seed: 0,
  });
  return decision.kind === 'refused' ? decision.refusal.message : null;
}

export function useRefusalOf(command: DraftCommand): string | null {
  const room = useRoom();
  return useDraft((draft) => refusalOf(draft, room, command));
}
