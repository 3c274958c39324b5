import type { Flag } from '@fcl/server/db/columns';

export interface MockTables {
  /** What a mock has beyond its row in `drafts`, which holds its owner and seats. */
  mocks: {
    draftId: string;
    rehearsedLeagueId: string | null;
    isKept: Flag;
  };
}
