import type { IconName } from '@/components/Icon';
import { type LeagueSetup, wordingFor } from '@/components/league/useLeagueSetup';
import { dotted } from '@/format/dotted';
import { formatDay } from '@/format/time';
import { describeSchedule, describeSetting } from '@fcl/core/league/describeSettings';
import { uncoveredMatches } from '@fcl/core/league/followFixtures';
import type { Control } from '@fcl/core/league/locks';
import type { SectionId } from '@fcl/core/league/readiness';
import { settingsOf } from '@fcl/core/league/settings';
import { poolSize } from '@fcl/core/league/sizes';
import type { SettingName } from '@fcl/core/protocol/leagueSettings';
import { listSquadRules } from '@fcl/core/protocol/rules/squadRules';
import { countOf, listOf } from '@fcl/core/text/phrases';

interface SettingsSection {
  title: string;
  icon: IconName;
  /** The control whose lock closes the whole section. */
  lockedWith?: Control;
  summary: (setup: LeagueSetup, say: (name: SettingName) => string) => (string | false)[];
}

const ORDER_SOURCES = { pending: 'Random, rolled at the start', rolled: 'Randomized', arranged: 'By hand' };

export const SECTIONS: Record<SectionId, SettingsSection> = {
  draft: {
    title: 'Draft',
    icon: 'timer-outline',
    lockedWith: 'draftType',
    summary: ({ league: { rules } }, say) => [
      say('draftType'),
      `${rules.teamCount} teams of ${rules.rosterSize}`,
      formatDay(rules.draftAt),
    ],
  },
  order: {
    title: 'Draft order',
    icon: 'shuffle-outline',
    lockedWith: 'order',
    summary: ({ league: { orderSource, teams } }) => [
      ORDER_SOURCES[orderSource],
      orderSource !== 'pending' && `${teams[0]?.name} first`,
    ],
  },
  schedule: {
    title: 'Schedule',
    icon: 'calendar-outline',
    lockedWith: 'schedule',
    summary({ league, cricket }) {
      const { schedule } = settingsOf(league);
      const uncovered = uncoveredMatches(schedule, cricket.matches, league.now).length;
      return [
        describeSchedule(schedule),
        uncovered > 0 && `${countOf(uncovered, 'match', 'matches')} uncovered`,
      ];
    },
  },
  scoring: {
    title: 'Scoring',
    icon: 'stats-chart-outline',
    lockedWith: 'lineupLock',
    summary: ({ league: { rules } }, say) => [
      say('enabledCategories'),
      Object.keys(rules.categoryWeights).length > 0 && 'weighted',
      rules.lineupLock === 'period' && 'lineups lock by period',
    ],
  },
  rtm: {
    title: 'Right to Match',
    icon: 'ribbon-outline',
    lockedWith: 'rtmCards',
    summary: ({ league: { rules, teams } }, say) =>
      rules.rtmCards === 0
        ? ['Off']
        : [
            countOf(rules.rtmCards, 'card'),
            say('rtmStyle'),
            `${teams.filter((team) => team.loyalRealTeamId).length} of ${teams.length} loyal`,
          ],
  },
  trades: {
    title: 'Trades and waivers',
    icon: 'swap-horizontal-outline',
    lockedWith: 'vetoThreshold',
    summary: ({ league: { rules } }, say) => [
      `${rules.tradeReviewHours} h review`,
      `veto by ${say('vetoThreshold')}`,
    ],
  },
  exclusions: {
    title: 'Exclusions',
    icon: 'ban-outline',
    lockedWith: 'excludedRealTeamIds',
    summary({ league: { rules }, cricket: { realTeams } }) {
      const excluded = realTeams.filter(({ id }) => rules.excludedRealTeamIds.includes(id));
      return [
        listOf(excluded.map((team) => team.shortCode)) || 'None',
        `${poolSize(realTeams, rules.excludedRealTeamIds)} in the pool`,
      ];
    },
  },
  squads: {
    title: 'Squad rules',
    icon: 'shirt-outline',
    lockedWith: 'squadRules',
    summary({ league }) {
      const { length } = listSquadRules(league.rules.squadRules);
      return [length === 0 ? 'None' : countOf(length, 'limit')];
    },
  },
  retentions: {
    title: 'Retentions',
    icon: 'bookmark-outline',
    lockedWith: 'retentions',
    summary: (_, say) => [say('retentions')],
  },
  members: {
    title: 'Members',
    icon: 'people-outline',
    summary: ({ league: { teams, rules } }) => [`${teams.length} of ${rules.teamCount} teams`],
  },
  league: {
    title: 'League',
    icon: 'trophy-outline',
    summary: ({ league }) => [league.isCommissioner ? 'Rename or delete' : league.name],
  },
};

/** A snake league has no Right to Match. */
export const sectionsOf = ({ league }: LeagueSetup) =>
  (Object.keys(SECTIONS) as SectionId[]).filter((id) => id !== 'rtm' || league.rules.draftType === 'auction');

export function summarize(id: SectionId, setup: LeagueSetup): string {
  const say = (name: SettingName) => describeSetting(name, settingsOf(setup.league), wordingFor(setup));
  return dotted(...SECTIONS[id].summary(setup, say));
}
