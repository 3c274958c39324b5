import { serverNow } from '@/api/serverClock';
import { resync, sendCommand } from '@/api/socket';
import { evolve } from '@fcl/core/draft/evolve';
import { NEW_DRAFT } from '@fcl/core/draft/lobby';
import { type DraftCommand, isPlay } from '@fcl/core/protocol/draftCommands';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { type EventMessage, isEventMessage, type ServerMessage } from '@fcl/core/protocol/socket';
import type { Refusal } from '@fcl/core/refusal';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

/** A refusal outlasts the bids of this long, so that it can be read in a fast auction. It never outlasts its turn. */
const READING_MS = 3000;

export interface ShownRefusal extends Refusal {
  at: number;
  /** What had just happened. */
  lastEvent: DraftEvent | null;
}

export interface LiveDraft {
  state: DraftState;
  /** The last event in `state`; null until the first snapshot. */
  seq: number | null;
  /** What led to `state`; null if a snapshot did. */
  lastEvent: DraftEvent | null;
  /** False from a gap in the events until the snapshot that mends it. */
  isInStep: boolean;
  presentTeamIds: ReadonlySet<string>;
  /** Why the server will not have this user in the room. */
  shutOutReason: string | null;
  /** Why the last thing that this user tried did not happen. */
  refusal: ShownRefusal | null;
  /** How many of this user's commands are on their way. */
  unanswered: number;
  receive: (message: ServerMessage) => void;
  refuse: (message: string, code?: string) => void;
  /** Resolves to whether the command was accepted. It must be told whose move it is: see `useSend`. */
  send: (command: DraftCommand, playsFor: string | undefined) => Promise<boolean>;
}

export type DraftStore = StoreApi<LiveDraft>;

/** One room as the server has it: a snapshot, then each event folded in with the server's own `evolve`. */
export function createDraftStore(draftId: string): DraftStore {
  return createStore<LiveDraft>((set, get) => {
    function retire(refusal: ShownRefusal, afterMs: number) {
      if (afterMs > 0) setTimeout(() => retire(refusal, 0), afterMs);
      else if (get().refusal === refusal) set({ refusal: null });
    }

    function fold(event: EventMessage) {
      const { state, seq, isInStep, refusal } = get();
      if (!isInStep || seq === null || event.seq <= seq) return;
      if (event.seq > seq + 1) {
        set({ isInStep: false });
        return resync({ draftId });
      }
      const after = evolve(state, event);
      set({ state: after, seq: event.seq, lastEvent: event });
      if (refusal) retire(refusal, after.turn === state.turn ? refusal.at + READING_MS - serverNow() : 0);
    }

    return {
      state: NEW_DRAFT,
      seq: null,
      lastEvent: null,
      isInStep: false,
      presentTeamIds: new Set(),
      shutOutReason: null,
      refusal: null,
      unanswered: 0,

      receive(message) {
        if (isEventMessage(message)) fold(message);
        else if (message.type === 'presence') set({ presentTeamIds: new Set(message.presentTeamIds) });
        else if (message.type === 'refused') set({ shutOutReason: message.message, isInStep: false });
        else if (message.type === 'state') {
          if (message.state.turn !== get().state.turn) set({ refusal: null });
          set({
            // Whatever did not change keeps its identity, and so is not drawn again.
            state: replaceEqualDeep(get().state, message.state),
            seq: message.seq,
            lastEvent: null,
            isInStep: true,
            presentTeamIds: new Set(message.presentTeamIds),
            shutOutReason: null,
          });
        }
      },

      refuse: (message, code = 'notDone') =>
        set(({ lastEvent }) => ({ refusal: { code, message, at: serverNow(), lastEvent } })),

      async send(command, playsFor) {
        const answer = sendCommand(
          draftId,
          playsFor && isPlay(command) ? { type: 'playFor', teamId: playsFor, play: command } : command,
        );
        set(({ unanswered }) => ({ refusal: null, unanswered: unanswered + 1 }));
        const refusal = await answer;
        set(({ unanswered }) => ({ unanswered: unanswered - 1 }));
        if (refusal) get().refuse(refusal.message, refusal.code);
        return !refusal;
      },
    };
  });
}

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = use(DraftStoreContext);
  if (!store) throw new Error('This part belongs inside the draft room.');
  return store;
}

/** Select narrowly: a part is drawn again only when what it selects changes. */
export const useDraft = <Selected>(select: (draft: LiveDraft) => Selected) =>
  useStore(useDraftStore(), select);
