import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { type LeagueSetup, useLeagueSetup } from '@/components/league/useLeagueSetup';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { DraftSection } from '@/components/settings/DraftSection';
import { ExclusionsSection } from '@/components/settings/ExclusionsSection';
import { LeagueSection } from '@/components/settings/LeagueSection';
import { MembersSection } from '@/components/settings/MembersSection';
import { OrderSection } from '@/components/settings/OrderSection';
import { RetentionsSection } from '@/components/settings/RetentionsSection';
import { RtmSection } from '@/components/settings/RtmSection';
import { ScheduleSection } from '@/components/settings/ScheduleSection';
import { ScoringSection } from '@/components/settings/ScoringSection';
import { SECTIONS, sectionsOf } from '@/components/settings/sections';
import { SquadsSection } from '@/components/settings/SquadsSection';
import { TradesSection } from '@/components/settings/TradesSection';
import type { ScreenProps } from '@/navigation/routes';
import type { SectionId } from '@fcl/core/league/readiness';
import { type ComponentType, useLayoutEffect } from 'react';

const PAGES: Record<SectionId, ComponentType<LeagueSetup>> = {
  draft: DraftSection,
  order: OrderSection,
  squads: SquadsSection,
  retentions: RetentionsSection,
  schedule: ScheduleSection,
  scoring: ScoringSection,
  rtm: RtmSection,
  trades: TradesSection,
  exclusions: ExclusionsSection,
  members: MembersSection,
  league: LeagueSection,
};

export function LeagueSettingsSectionScreen({ navigation, route }: ScreenProps<'LeagueSettingsSection'>) {
  const { leagueId } = route.params;
  const query = useLeagueSetup(leagueId);
  const setup = query.data;
  const section = setup && sectionsOf(setup).find((id) => id === route.params.section);

  useLayoutEffect(() => {
    if (section) navigation.setOptions({ title: SECTIONS[section].title });
  }, [navigation, section]);

  if (setup && section) {
    const Page = PAGES[section];
    return <Page {...setup} />;
  }
  return (
    <Screen surface="light">
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title="No such settings"
            hint="This league does not have that section."
          >
            <Button
              label="See all settings"
              onPress={() => navigation.popTo('LeagueSettings', { leagueId })}
            />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
