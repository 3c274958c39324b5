/** Carries signals, each one line of JSON, between processes that share a database. */
export interface Relay {
  /** Absent where no other process listens. */
  send?: (signals: string[]) => Promise<void>;
  close(): Promise<void>;
}

export type Receive = (signal: string) => void;
