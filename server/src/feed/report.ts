import { hash } from 'node:crypto';
import { FIGURE_NAMES } from '@fcl/core/cricket/figures';
import { type Match, matchSummarySchema } from '@fcl/core/protocol/cricket';
import type { Scorecard } from '@fcl/core/protocol/feed';
import { type CardScope, completeLines } from '@fcl/core/scorecard/completeLines';
import { type Report, reportSchema, type ReportSource } from '@fcl/core/scorecard/judgeReport';
import { decoder } from '@fcl/server/db/decoder';
import { Refused } from '@fcl/server/refused';
import { type Mention, mentionOf, mentionSchema, playerKey } from '@fcl/server/tournaments/links';
import type { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { z } from 'zod';

/** A scorecard in our own terms: teams by id, and people by key. */
const matchReportSchema = reportSchema.extend({
  sides: z.array(z.string()),
  mentions: z.array(mentionSchema),
  summary: matchSummarySchema.nullable(),
});
export type MatchReport = z.infer<typeof matchReportSchema>;

/** A scorecard, with what its file adds. Without a scope it speaks for the whole match. */
export type GivenScorecard = Scorecard & Pick<Report, 'dataVersion'> & { scope?: CardScope };

export const parseReport = decoder('scorecard', matchReportSchema);
export const badScorecard = (message: string) => new Refused(400, { code: 'badScorecard', message });

export function toReport(
  { status, revision, dataVersion, lines, totals, result }: GivenScorecard,
  source: ReportSource,
  { homeId, awayId }: Pick<Match, 'homeId' | 'awayId'>,
  teams: TeamDirectory,
): MatchReport {
  const sides = new Set([homeId, awayId].filter((id) => id !== null));
  const sideOf = (label: string) => {
    const id = teams.find(label)?.id;
    if (id && sides.add(id).size <= 2) return id;
    throw badScorecard(`"${label}" does not play in ${teams.pairingOf({ homeId, awayId })}.`);
  };

  const mentions = new Map<string, Mention>();
  const merged = new Map<string, Report['lines'][number]>();
  for (const { playerId, sourceId, name, team, ...figures } of lines) {
    if (!playerId && !sourceId && !team && !(homeId && awayId))
      throw badScorecard(`This match's teams are not yet known, so say which team ${name} plays for.`);
    const mention = mentionOf({ sourceId, name }, team ? [sideOf(team)] : [...sides]);
    const key = playerId ? playerKey(playerId) : mention.key;
    if (!playerId) mentions.set(key, mention);
    // One player's bowling and fielding may come on separate lines, and a line may come twice.
    const line = merged.get(`${figures.innings}:${key}`) ?? { key, ...figures };
    merged.set(`${figures.innings}:${key}`, line);
    for (const figure of FIGURE_NAMES) {
      line[figure] ||= figures[figure];
      if (figures[figure] && figures[figure] !== line[figure])
        throw badScorecard(
          `${name ?? key} has two different figures for ${figure} in innings ${line.innings}.`,
        );
    }
  }

  const innings = (totals ?? []).map(({ team, ...total }) => ({ realTeamId: sideOf(team), ...total }));
  const summary = totals || result ? { innings, result: result ?? null } : null;
  const content = withPrint({ status, lines: [...merged.values()], summary });
  return { ...content, source, revision, dataVersion, sides: [...sides], mentions: [...mentions.values()] };
}

const withPrint = (content: Pick<MatchReport, 'status' | 'lines' | 'summary'>) => ({
  ...content,
  print: hash('sha256', JSON.stringify(content), 'base64url'),
});

/** A spreadsheet's report, with whatever the stored one says beyond its scope. */
export function completeReport(card: MatchReport, scope: CardScope, stored: MatchReport): MatchReport {
  const lines = stored.source === 'playback' ? null : completeLines(card.lines, stored.lines, scope);
  if (!lines) return card;
  const isSibling = stored.source === card.source;
  const keys = new Set(lines.map(({ key }) => key));
  const mentions = new Map([...stored.mentions, ...card.mentions].map((mention) => [mention.key, mention]));
  return {
    ...card,
    ...withPrint({
      status: isSibling && !scope.hasStatus ? stored.status : card.status,
      lines,
      summary: card.summary ?? stored.summary,
    }),
    // When two different files were saved says nothing about which is right.
    revision: isSibling ? Math.max(card.revision ?? 0, stored.revision ?? 0) : card.revision,
    mentions: [...mentions.values()].filter(({ key }) => keys.has(key)),
  };
}
