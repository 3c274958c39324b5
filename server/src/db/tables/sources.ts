import type { Generated, Selectable } from 'kysely';

export interface SourceTables {
  /** Where a tournament's results come from by themselves. */
  sources: {
    tournamentId: string;
    /** A web address, or the whole path of a folder or file. */
    location: string;
    /** JSON: `SourceOptions`. */
    options: string;
    /** JSON: `Seen`. */
    seen: string;
    addedAt: number;
    checkedAt: Generated<number>;
    /** Until then, the process that began the last check has it. */
    busyUntil: Generated<number>;
    succeededAt: number | null;
    /** What the last check that brought anything did, and when. */
    news: string | null;
    newsAt: number | null;
    /** How many checks in a row have failed. The last error is kept after they stop failing. */
    failures: Generated<number>;
    error: string | null;
    failedAt: number | null;
  };
}

export type SourceRow = Selectable<SourceTables['sources']>;
