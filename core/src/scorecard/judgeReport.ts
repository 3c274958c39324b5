import { FIGURE_NAMES, type Figures } from '@fcl/core/cricket/figures';
import { figuresSchema, matchSchema } from '@fcl/core/protocol/cricket';
import type { Verdict } from '@fcl/core/protocol/feed';
import { sumOf } from '@fcl/core/statistics';
import { z } from 'zod';

/** A scorecard as it reached us. A revision compares only with others from the same source. */
export const reportSchema = z.object({
  status: matchSchema.shape.status.exclude(['scheduled']),
  revision: z.number().optional(),
  /** Cricsheet counts a file's revisions from 1 again in each version of its format. */
  dataVersion: z.string().optional(),
  source: z.enum(['feed', 'cricsheet', 'sheet', 'playback']),
  /** Equal for reports that say the same. */
  print: z.string(),
  /** `key` stands for the person, who may not be linked to a player yet. */
  lines: z.array(figuresSchema.extend({ innings: z.int(), key: z.string() })),
});
export type Report = z.infer<typeof reportSchema>;
export type ReportSource = Report['source'];

/** Whether a report should replace the stored one. `finalPrints` are those of the results stored so far. */
export function judgeReport(
  incoming: Report,
  stored: Report | null,
  finalPrints: readonly string[],
): Verdict {
  if (!stored) return 'recorded';
  if (incoming.print === stored.print) return 'repeated';
  const order = revisionOrder(incoming, stored);
  if (order < 0 || (order === 0 && finalPrints.includes(incoming.print))) return 'late';
  if (incoming.status === 'abandoned') return 'recorded';
  if (incoming.status === 'live' && isBehind(incoming, stored, order > 0)) return 'late';

  // A finished ball-by-ball record is whole, so it may rightly name fewer players than were typed or fed.
  const isBallByBall = incoming.source === 'cricsheet' || incoming.source === 'playback';
  const settles =
    isBallByBall && incoming.status === 'done' && (order > 0 || incoming.source !== stored.source);
  if (settles && incoming.lines.length > 0) return 'recorded';
  const hasLostLines =
    incoming.lines.length < stored.lines.length && gain(incoming, stored, FIGURE_NAMES) < 0;
  return hasLostLines ? 'incomplete' : 'recorded';
}

/** Positive when the incoming report is the newer, and zero when revisions cannot tell. */
export function revisionOrder(incoming: Report, stored: Report): number {
  if (incoming.source !== stored.source || incoming.revision === undefined) return 0;
  return editionOrder(incoming, stored);
}

type Edition = Pick<Report, 'revision' | 'dataVersion'>;

/** Reports that were stored without a version are from the format of that time. */
const versionOf = ({ dataVersion = '1.1.0' }: Edition) => dataVersion;

/** Positive when the first is the later edition of one match's record. */
export const editionOrder = (a: Edition, b: Edition) =>
  versionOf(a).localeCompare(versionOf(b), 'en', { numeric: true }) ||
  (a.revision ?? -1) - (b.revision ?? -1);

function isBehind(live: Report, stored: Report, isNewer: boolean): boolean {
  const faced = gain(live, stored, ['ballsFaced']);
  const bowled = gain(live, stored, ['ballsBowled']);
  if (stored.status !== 'live') return !isNewer || faced + bowled <= 0;
  // A sheet's revision is only when it was saved. A mended slip lowers one count; an old copy lowers both.
  if (isNewer) return live.source === 'sheet' && faced < 0 && bowled < 0;
  return faced + bowled < 0;
}

function gain(incoming: Report, stored: Report, names: readonly (keyof Figures)[]): number {
  const total = ({ lines }: Report) => sumOf(lines.flatMap((line) => names.map((name) => line[name])));
  return total(incoming) - total(stored);
}
