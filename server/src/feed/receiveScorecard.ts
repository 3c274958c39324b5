import type { Receipt } from '@fcl/core/protocol/feed';
import { hasFigures } from '@fcl/core/scorecard/countFigures';
import type { ReportSource } from '@fcl/core/scorecard/judgeReport';
import type { Context } from '@fcl/server/context';
import { startEarly } from '@fcl/server/fixtures/moveTime';
import type { StoredMatch } from '@fcl/server/tournaments/tournament';
import { recordScorecard } from './recordScorecard';
import type { GivenScorecard } from './report';

/** Records real input. Figures for a match still ahead start it now, or managers could pick after seeing them. */
export async function receiveScorecard(
  context: Context,
  match: StoredMatch,
  scorecard: GivenScorecard,
  source: ReportSource,
): Promise<Receipt> {
  const receipt = await recordScorecard(context, match.id, scorecard, source);
  const hasPlay = scorecard.status !== 'abandoned' && scorecard.lines.some(hasFigures);
  // A repeat counts too, since the first sender may have been stopped at this point.
  const isStored = receipt.verdict === 'recorded' || receipt.verdict === 'repeated';
  if (isStored && hasPlay) await startEarly(context, match);
  return receipt;
}
