import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { InviteCard } from '@/components/league/InviteCard';
import { ReadinessCard } from '@/components/league/ReadinessCard';
import { useLeagueSetup } from '@/components/league/useLeagueSetup';
import { Loaded } from '@/components/Loaded';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SECTIONS, sectionsOf, summarize } from '@/components/settings/sections';
import type { ScreenProps } from '@/navigation/routes';
import { lockReason } from '@fcl/core/league/locks';

export function LeagueSettingsScreen({ navigation, route }: ScreenProps<'LeagueSettings'>) {
  const { leagueId } = route.params;
  const query = useLeagueSetup(leagueId);

  const done = (
    <Button label="Go to the league" onPress={() => navigation.popTo('LeagueHome', { leagueId })} />
  );
  return (
    <Screen surface="light" footer={query.data?.league.phase === 'setup' && done}>
      <Loaded query={query}>
        {(setup) => {
          const { league } = setup;
          const role = league.isCommissioner
            ? 'Your changes are posted in Activity.'
            : 'Only the commissioner can change the rules. Every change is posted in Activity.';
          return (
            <>
              {league.teams.length === 1 && <InviteCard league={league} />}
              <Section title={league.name} hint={role}>
                <RowGroup>
                  {sectionsOf(setup).map((section) => {
                    const { title, icon, lockedWith } = SECTIONS[section];
                    return (
                      <GroupRow
                        key={section}
                        leading={<Icon name={icon} size={22} />}
                        title={title}
                        detail={summarize(section, setup)}
                        trailing={
                          lockedWith && lockReason(lockedWith, league) ? <Badge label="Locked" /> : null
                        }
                        onPress={() => navigation.navigate('LeagueSettingsSection', { leagueId, section })}
                      />
                    );
                  })}
                </RowGroup>
              </Section>
              <ReadinessCard {...setup} />
              {league.draftEndedAt !== null && (
                <Button
                  kind="secondary"
                  label="Draft recap"
                  onPress={() => navigation.navigate('DraftRecap', { draftId: league.draftId })}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
