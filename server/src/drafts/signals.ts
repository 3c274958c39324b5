import '@fcl/server/signals/bus';

declare module '@fcl/server/signals/bus' {
  interface Signals {
    /** Something stored about a draft changed outside its room. */
    draftChanged: { draftId: string };
    instructionsChanged: { draftId: string; teamId: string };
  }
}
