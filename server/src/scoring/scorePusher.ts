import { setImmediate } from 'node:timers/promises';
import type { Watchers } from '@fcl/server/connections/watchers';
import type { Context } from '@fcl/server/context';
import { logFailure } from '@fcl/server/log';
import { type Round, sendRound } from './scoreRound';

/** Sends new tables to the leagues watched on this process. Balls that arrive during a round share the next one. */
export class ScorePusher {
  private readonly changedTournamentIds = new Set<string>();
  private readonly lastRounds = new Map<string, Round>();
  private pushing?: Promise<void>;

  constructor(
    private readonly context: Context,
    private readonly watchers: Watchers,
  ) {}

  noteChange = ({ tournamentId }: { tournamentId: string }): void => {
    this.changedTournamentIds.add(tournamentId);
    void this.flush();
  };

  /** Settles once every change noted has been sent, or has failed and been kept for the next call. */
  flush = (): Promise<void> => (this.pushing ??= this.drain());

  private async drain(): Promise<void> {
    await setImmediate();
    for (const tournamentId of this.changedTournamentIds) {
      this.changedTournamentIds.delete(tournamentId);
      try {
        await this.pushTournament(tournamentId);
      } catch (error) {
        logFailure('Sending scores failed and will be retried', error);
        this.changedTournamentIds.add(tournamentId);
        break;
      }
    }
    this.pushing = undefined;
  }

  private async pushTournament(tournamentId: string): Promise<void> {
    const last = this.lastRounds.get(tournamentId);
    // After a round that fails, nobody is known to be up to date.
    this.lastRounds.delete(tournamentId);
    const round = await sendRound(this.context, this.watchers, tournamentId, last);
    if (round) this.lastRounds.set(tournamentId, round);
  }
}
