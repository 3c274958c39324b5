import { likelyDraftMs } from '@fcl/core/draft/estimateFinish';
import { MIN_TEAMS } from '@fcl/core/protocol/constants';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import type { TournamentDetail } from '@fcl/core/protocol/tournaments';
import { countOf } from '@fcl/core/text/phrases';
import { MINUTE } from '@fcl/core/time';
import { isCovered, matchesIn } from '@fcl/core/tournament/periods';
import { vetoesNeeded } from '@fcl/core/trades/veto';
import { describeUncovered, uncoveredMatches } from './followFixtures';
import { usesLoyalty } from './loyalty';
import type { Field } from './retentions';
import { poolShortfall, poolSize } from './sizes';
import { retentionsProblem, shortage } from './squadsProblem';
import { scorelessLeagueRefusal } from './startRefusal';

export type SectionId =
  | 'draft'
  | 'order'
  | 'squads'
  | 'retentions'
  | 'schedule'
  | 'scoring'
  | 'rtm'
  | 'trades'
  | 'exclusions'
  | 'members'
  | 'league';

interface Finding {
  level: 'blocker' | 'advice' | 'note';
  message: string;
  /** The section of the settings that mends it. */
  fix: SectionId;
}

type League = Pick<LeagueDetail, 'rules' | 'teams' | 'periods' | 'schedulePlan' | 'now'>;
type Cricket = Pick<TournamentDetail, 'realTeams' | 'matches'> & Partial<Pick<Field, 'players'>>;

/** A length to the nearest five minutes: "2 h 5 min". */
export function roughLength(ms: number): string {
  const minutes = Math.max(5, 5 * Math.round(ms / (5 * MINUTE)));
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(' ');
}

function tooFewTeams({ teams }: League) {
  const missing = MIN_TEAMS - teams.length;
  return missing > 0 && `A draft needs ${MIN_TEAMS} teams. Invite ${missing} more, or start with bots.`;
}

function poolTooSmall({ rules }: League, { realTeams }: Cricket) {
  return poolShortfall(rules, poolSize(realTeams, rules.excludedRealTeamIds));
}

function badRetentions({ rules, teams }: League, { players }: Cricket) {
  return players ? retentionsProblem(rules, { teams, players }) : null;
}

function impossibleSquads({ rules, teams }: League, { players }: Cricket) {
  return players ? shortage(rules, { teams, players }) : null;
}

function nothingToScore({ periods, now }: League, { matches }: Cricket) {
  return scorelessLeagueRefusal(periods, matches, now)?.message ?? null;
}

function emptyPlaces({ rules, teams }: League) {
  const empty = teams.length < MIN_TEAMS ? 0 : rules.teamCount - teams.length;
  return (
    empty > 0 && `${countOf(empty, 'place is', 'places are')} empty. You can shrink the league or seat bots.`
  );
}

function missingLoyalties({ rules, teams }: League) {
  const neutral = usesLoyalty(rules) ? teams.filter((team) => team.loyalRealTeamId === null).length : 0;
  const who = countOf(neutral, 'team backs', 'teams back');
  return neutral > 0 && `${who} no franchise, and so cannot use Right to Match.`;
}

function loneVeto({ rules }: League) {
  return vetoesNeeded(rules.vetoThreshold, rules.teamCount) === 1 && 'One vote is enough to veto a trade.';
}

function scheduleGaps({ schedulePlan: plan, periods, now }: League, { matches }: Cricket) {
  if (matches.length === 0) return 'No match is scheduled yet. Periods will follow when the fixtures arrive.';
  return describeUncovered(uncoveredMatches({ plan, periods }, matches, now).length);
}

function matchesMissed({ rules, periods, now }: League, { matches }: Cricket) {
  const untilDrafted = { startAt: now, endAt: Math.max(rules.draftAt, now) + likelyDraftMs(rules) };
  const missed = matchesIn(untilDrafted, matches).filter((match) => isCovered(periods, match)).length;
  const which = countOf(missed, 'match starts', 'matches start');
  return missed > 0 && `${which} before the draft is likely to end, and will not score.`;
}

const CHECKS: [Finding['level'], SectionId, (league: League, cricket: Cricket) => string | false | null][] = [
  ['blocker', 'members', tooFewTeams],
  ['blocker', 'draft', poolTooSmall],
  ['blocker', 'retentions', badRetentions],
  ['blocker', 'squads', impossibleSquads],
  ['blocker', 'schedule', nothingToScore],
  ['advice', 'members', emptyPlaces],
  ['advice', 'rtm', missingLoyalties],
  ['advice', 'trades', loneVeto],
  ['advice', 'schedule', scheduleGaps],
  ['advice', 'draft', matchesMissed],
  ['note', 'draft', ({ rules }) => `The draft should take about ${roughLength(likelyDraftMs(rules))}.`],
];

/** What stops the draft, then what the commissioner would want to know before starting it. */
export function checkReadiness(league: League, cricket: Cricket): Finding[] {
  return CHECKS.flatMap(([level, fix, check]) => {
    const message = check(league, cricket);
    return message ? { level, fix, message } : [];
  });
}
