import { likelyDraftMs } from '../draft/estimateFinish';
import type { LeagueDetail } from '../protocol/leagues';
import type { TournamentDetail } from '../protocol/tournaments';
import { countOf } from '../text/phrases';
import { HOUR, MINUTE } from '../time';
import { vetoesNeeded } from '../trades/veto';
import { uncoveredMatches } from './followFixtures';
import { usesLoyalty } from './loyalty';
import { isCovered } from './periods';
import { MIN_TEAMS, poolShortfall, poolSize } from './sizes';

export type SectionId =
  'draft' | 'order' | 'schedule' | 'scoring' | 'rtm' | 'trades' | 'exclusions' | 'members' | 'league';

export interface Finding {
  level: 'blocker' | 'advice' | 'note';
  message: string;
  /** The section of the settings that mends it. */
  fix: SectionId;
}

type League = Pick<LeagueDetail, 'rules' | 'teams' | 'periods' | 'schedulePlan' | 'now'>;
type Cricket = Pick<TournamentDetail, 'realTeams' | 'matches'>;

const LONG_EVENING = 3 * HOUR;

/** A length to the nearest five minutes: "2 h 5 min". */
export function roughLength(ms: number): string {
  const minutes = Math.max(5, 5 * Math.round(ms / (5 * MINUTE)));
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(' ');
}

/** What stops the draft, then what the commissioner would want to know before starting it. */
export function checkReadiness(league: League, { realTeams, matches }: Cricket): Finding[] {
  const { rules, teams, periods, schedulePlan, now } = league;
  const findings: Finding[] = [];
  const find = (level: Finding['level'], fix: SectionId, message: string) =>
    findings.push({ level, fix, message });

  if (teams.length < MIN_TEAMS)
    find(
      'blocker',
      'members',
      `A draft needs ${MIN_TEAMS} teams. Invite ${MIN_TEAMS - teams.length} more, or start with bots.`,
    );
  const shortfall = poolShortfall(rules, poolSize(realTeams, rules.excludedRealTeamIds));
  if (shortfall) find('blocker', 'draft', shortfall);

  const neutral = teams.filter((team) => team.isManaged && team.loyalRealTeamId === null).length;
  if (usesLoyalty(rules) && neutral > 0)
    find(
      'advice',
      'rtm',
      `${countOf(neutral, 'team backs', 'teams back')} no franchise, and so cannot use Right to Match.`,
    );
  if (vetoesNeeded(rules.vetoThreshold, rules.teamCount) === 1)
    find('advice', 'trades', 'One vote is enough to veto a trade.');

  const uncovered = uncoveredMatches({ plan: schedulePlan, periods }, matches, now).length;
  if (uncovered > 0)
    find(
      'advice',
      'schedule',
      `${countOf(uncovered, 'match is', 'matches are')} in no period and will not score.`,
    );
  const draftMs = likelyDraftMs(rules);
  const ahead = matches.filter((match) => match.startAt > now && isCovered(periods, match));
  const missed = ahead.filter((match) => match.startAt <= Math.max(rules.draftAt, now) + draftMs).length;
  if (ahead.length + uncovered === 0)
    find('advice', 'schedule', 'No match is scheduled yet. Periods will follow when the fixtures arrive.');
  if (missed > 0)
    find(
      'advice',
      'draft',
      `${countOf(missed, 'match starts', 'matches start')} before the draft is likely to end, and will not score.`,
    );

  find(
    draftMs > LONG_EVENING ? 'advice' : 'note',
    'draft',
    `The draft should take about ${roughLength(draftMs)}.`,
  );
  return findings;
}
