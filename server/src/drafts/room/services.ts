import type { Context } from '@fcl/server/context';
import type { Committer } from '@fcl/server/drafts/log/committer';
import type { LogPlace, LogRow } from '@fcl/server/drafts/log/log';
import type { DowntimeWatch } from './downtimeWatch';

/** All that a room knows of other server processes. With one process there is nobody to tell, and every answer is no. */
export interface OtherProcesses {
  tellAppended(row: LogRow): void;
  tellPresence(draftId: string, seq: number, teamIds: string[]): void;
  /** Whether one of them has carried the room this far without a break. */
  isCarriedElsewhere(place: LogPlace): Promise<boolean>;
  isQuiet(processId: string): boolean;
}

/** What all of a process's rooms share. */
export interface RoomServices {
  context: Context;
  committer: Committer;
  downtime: DowntimeWatch;
  others: OtherProcesses;
}
