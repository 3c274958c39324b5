export interface SignalTables {
  /** What `fcl` has left for the server to pick up. Used on SQLite only. */
  signals: { signal: string };
}
