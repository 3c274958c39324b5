import { NO_FILTER, type PoolFilter } from '@fcl/core/tournament/poolFilter';
import { createStore } from 'zustand';

export type PanelName = 'Pool' | 'Board' | 'Teams' | 'Queue' | 'History' | 'Squad';

export type SheetChoice =
  | { name: 'player'; playerId: string }
  | { name: 'stayIn'; playerId: string }
  | { name: 'correct'; playerId: string }
  | { name: 'team'; teamId: string }
  | { name: 'rewind'; pickNo: number }
  | {
      name:
        | 'menu'
        | 'bigScreen'
        | 'filters'
        | 'pastePlan'
        | 'pasteDraft'
        | 'record'
        | 'spending'
        | 'start'
        | 'tools'
        | 'clocks';
    };

export interface DraftView {
  /** Latest first. A wide screen has several groups of panels, and each shows its latest. */
  chosenPanels: PanelName[];
  sheet: SheetChoice | null;
  filter: PoolFilter;
  /** Kept here, so that a pause or a closing sheet does not wipe them. */
  typedAmount?: { subject: string; text: string };
  pastedDraft?: string;
  pastedPlan?: string;
  /** The team that the commissioner last switched to. */
  playedTeamId?: string;
}

/** What this user is looking at in a room. */
export function createDraftView() {
  const view = createStore<DraftView>(() => ({ chosenPanels: [], sheet: null, filter: NO_FILTER }));
  return {
    view,
    openSheet: (sheet: SheetChoice) => view.setState({ sheet }),
    closeSheet: () => view.setState({ sheet: null }),
    typeAmount: (subject: string, text: string) => view.setState({ typedAmount: { subject, text } }),
    filterPool: (change: Partial<PoolFilter>) =>
      view.setState(({ filter }) => ({ filter: { ...filter, ...change } })),
    showPanel: (panel: PanelName) =>
      view.setState(({ chosenPanels }) => ({ chosenPanels: [...new Set([panel, ...chosenPanels])] })),
  };
}
