import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { deleteLeague } from '@/services/leagues';
import { countOf } from '@fcl/core/text/phrases';
import { ExitButton } from './ExitButton';
import { SectionPage } from './SectionPage';
import { Setting } from './Setting';
import { useSettingsForm } from './useSettingsForm';

export function LeagueSection(setup: LeagueSetup) {
  const { league } = setup;
  const form = useSettingsForm(setup);
  return (
    <SectionPage form={form} control="name">
      <Setting form={form} name="name">
        {({ onChange, ...field }) => (
          <TextField {...field} onChangeText={onChange} onSubmitEditing={form.submit} />
        )}
      </Setting>
      {league.isCommissioner && (
        <Section
          title="Delete"
          hint="To step down and let the league go on, choose a new commissioner under Members."
        >
          <ExitButton
            label="Delete league"
            exit={() => deleteLeague(league.id)}
            title={`Delete ${league.name}?`}
            message={`This deletes ${countOf(league.teams.length, 'team')}, the draft and the standings, for everyone. It cannot be undone.`}
            confirmLabel="Delete"
          />
        </Section>
      )}
    </SectionPage>
  );
}
