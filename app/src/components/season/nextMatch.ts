import { formatLine } from '@/format/scoring';
import { formatDateTime } from '@/format/time';
import type { LeaguePlayer, RosterPlayer } from '@fcl/core/protocol/rosters';
import type { LeagueView } from './leagueView';

export function describeNextMatch(
  player: LeaguePlayer & Partial<RosterPlayer>,
  { league, versus }: LeagueView,
): string | undefined {
  const { nextMatch, liveLine, isLocked } = player;
  if (league.phase !== 'season') return undefined;
  if (!nextMatch) return 'No matches left';
  const start = formatDateTime(nextMatch.startAt).replaceAll(' ', '\u00A0');
  const progress = liveLine ? `Live:\u00A0${formatLine(liveLine)}` : 'Under\u00A0way';
  return `${versus(nextMatch, player)} ${isLocked ? progress : start}`;
}
