import type { Receipt, Scorecard } from '@fcl/core/protocol/feed';
import { hasFigures } from '@fcl/core/scorecard/countFigures';
import type { ReportSource } from '@fcl/core/scorecard/judgeReport';
import type { Context } from '@fcl/server/context';
import { startEarly } from '@fcl/server/fixtures/moveTime';
import type { StoredMatch } from '@fcl/server/tournaments/tournament';
import { recordScorecard } from './recordScorecard';

/** Records real input. Figures for a match still ahead start it now, or managers could pick after seeing them. */
export async function receiveScorecard(
  context: Context,
  match: StoredMatch,
  scorecard: Scorecard,
  source: ReportSource,
): Promise<Receipt> {
  const receipt = await recordScorecard(context, match.id, scorecard, source);
  const hasPlay = scorecard.status !== 'abandoned' && scorecard.lines.some(hasFigures);
  if (receipt.verdict === 'recorded' && hasPlay) await startEarly(context, match);
  return receipt;
}
