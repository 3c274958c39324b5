import type { MatchFormat } from '@fcl/core/protocol/cricket';
import { scorecardOf } from '@fcl/core/scorecard/countFigures';
import {
  ballCount,
  ballsPlayedIn,
  type Recording,
  recordingAfter,
  timeToPlay,
} from '@fcl/core/scorecard/recording';
import { LONGEST_MATCH_MS } from '@fcl/core/tournament/formats';
import type { Context } from '@fcl/server/context';
import type { MatchRow } from '@fcl/server/db/tables/tournaments';
import { decodeRecording } from '@fcl/server/feed/recordings';
import { recordReport, recordScorecard } from '@fcl/server/feed/recordScorecard';
import { type MatchReport, parseReport } from '@fcl/server/feed/report';
import { inferRoles } from '@fcl/server/tournaments/inferRoles';
import { saveRows } from '@fcl/server/tournaments/saveRows';
import { loadTournament } from '@fcl/server/tournaments/tournament';
import { simulateFixture } from './simulateFixture';

type Fixture = Pick<MatchRow, 'id' | 'tournamentId'>;

/** Feeds a recorded or simulated match in ball by ball, as a live feed would. */
export class Playback {
  private shownBalls = -1;

  private constructor(
    private readonly context: Context,
    private readonly match: Fixture,
    private readonly format: MatchFormat,
    private readonly recording: Recording | null,
    private readonly heldReport: MatchReport | null,
  ) {}

  static async open(context: Context, match: Fixture): Promise<Playback> {
    const { db } = context;
    const tournament = await loadTournament(db, match.tournamentId);
    const stored = await db
      .selectFrom('recordings')
      .selectAll()
      .where('matchId', '=', match.id)
      .executeTakeFirst();
    let recording = stored?.recording ? decodeRecording(stored.recording) : null;
    if (!recording && tournament.kind === 'practice') {
      recording = await simulateFixture(db, tournament, match.id);
      // Kept so that editing a player cannot change a match under way.
      await saveRows(db, 'recordings', [
        { matchId: match.id, recording: recording && JSON.stringify(recording) },
      ]);
    }
    const heldReport = stored?.heldReport ? parseReport(stored.heldReport) : null;
    return new Playback(context, match, tournament.format, recording, heldReport);
  }

  get hasBalls(): boolean {
    return this.recording !== null;
  }

  /**
   * Records the match as it stood this long after its start. Answers whether it is over.
   * Given `startedAt`, the result dates from when play ended, however much later it is recorded.
   */
  async showAt(elapsedMs: number, startedAt?: number): Promise<boolean> {
    const { context, match, recording } = this;
    const lengthMs = recording
      ? timeToPlay(ballCount(recording), this.format)
      : LONGEST_MATCH_MS[this.format];
    if (elapsedMs >= lengthMs) {
      await this.finish(startedAt === undefined ? context.clock.now() : startedAt + lengthMs);
      return true;
    }
    const balls = ballsPlayedIn(elapsedMs, this.format);
    if (recording && balls > this.shownBalls) {
      const soFar = scorecardOf(recordingAfter(recording, balls));
      await recordScorecard(context, match.id, { ...soFar, revision: balls }, 'playback');
      this.shownBalls = balls;
    }
    return false;
  }

  private async finish(endedAt: number): Promise<void> {
    const { match, recording, heldReport } = this;
    const context = { ...this.context, clock: { ...this.context.clock, now: () => endedAt } };
    const revision = Number.MAX_SAFE_INTEGER;
    if (heldReport) {
      await recordReport(context, match, { ...heldReport, source: 'playback', revision });
    } else {
      // A match that was washed out left no recording.
      const scorecard = recording ? scorecardOf(recording) : { lines: [], result: 'No result' };
      const status = recording?.status === 'done' ? 'done' : 'abandoned';
      await recordScorecard(context, match.id, { ...scorecard, status, revision }, 'playback');
    }
    await inferRoles(this.context, match.tournamentId);
  }
}
