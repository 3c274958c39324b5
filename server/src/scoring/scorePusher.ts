import { setImmediate } from 'node:timers/promises';
import { isOverdue } from '@fcl/core/tournament/lifecycle';
import type { Watchers } from '@fcl/server/connections/watchers';
import type { Context } from '@fcl/server/context';
import { logFailure } from '@fcl/server/log';
import { loadResults } from '@fcl/server/tournaments/results';
import { type Round, sendRound } from './scoreRound';

/** Sends new tables to the leagues watched on this process. Balls that arrive during a round share the next one. */
export class ScorePusher {
  private readonly changedTournamentIds = new Set<string>();
  private readonly lastRounds = new Map<string, Round>();
  private overdueCheckedAt: number;
  private pushing?: Promise<void>;

  constructor(
    private readonly context: Context,
    private readonly watchers: Watchers,
  ) {
    this.overdueCheckedAt = context.clock.now();
  }

  noteChange = ({ tournamentId }: { tournamentId: string }): void => {
    this.changedTournamentIds.add(tournamentId);
    void this.flush();
  };

  /** A result falls overdue by the clock alone, with no signal. */
  noteOverdue = async (): Promise<void> => {
    const [before, now] = [this.overdueCheckedAt, this.context.clock.now()];
    for (const tournamentId of this.watchers.tournamentIds()) {
      const { matches, format } = await loadResults(this.context.db, tournamentId);
      if (matches.some((match) => isOverdue(match, format, now) && !isOverdue(match, format, before)))
        this.noteChange({ tournamentId });
    }
    this.overdueCheckedAt = now;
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
