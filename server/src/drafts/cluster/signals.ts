import type { LogRow } from '@fcl/server/drafts/log/log';

declare module '@fcl/server/signals/bus' {
  interface Signals {
    /** A stored row, sent whole to save the other processes a query. */
    draftAppended: LogRow;
    /** Carries the sender's time, since all processes must judge a room's clock alike. */
    processAlive: { processId: string; now: number };
    /** Who is connected to a room through one process; null once that process has let the room go. */
    roomPresence: { processId: string; draftId: string; seq: number; teamIds: string[] | null };
    /** Asks the processes that carry a room for their presence, and whether they have carried it without a break. */
    roomQuestion: { draftId: string; seq: number; questionId: string };
    roomCarried: { questionId: string };
  }
}
