import { Button } from '@/components/Button';
import { InviteCard } from '@/components/league/InviteCard';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { useForm } from '@/hooks/useForm';
import { leaveLeague, renameTeam } from '@/services/members';
import { removalRefusal, teamNameRefusal } from '@fcl/core/league/membership';
import * as api from '@fcl/core/protocol/members';
import { ExitButton } from './ExitButton';
import { MemberRow } from './MemberRow';

function RenameTeamForm({ league }: Pick<LeagueSetup, 'league'>) {
  const others = league.teams.filter((team) => team.id !== league.myTeamId);
  const form = useForm({
    initial: { teamName: league.teams.find((team) => team.id === league.myTeamId)?.name ?? '' },
    schema: api.renameTeam.body,
    check: ({ teamName }) => teamNameRefusal(teamName, others),
    send: ({ teamName }) => renameTeam(league.id, teamName),
  });
  return (
    <>
      <UnsavedChanges form={form} />
      <TextField label="Team name" {...form.text('teamName')} onSubmitEditing={form.submit} />
      <Notice message={form.message} />
      {form.isDirty && <Button online label="Rename my team" busy={form.isBusy} onPress={form.submit} />}
    </>
  );
}

export function MembersSection({ league }: LeagueSetup) {
  const cannotLeave = removalRefusal(league.phase, { ...league, isManaged: true });
  return (
    <Screen surface="light">
      <InviteCard league={league} replaceable />
      <Section title={`${league.teams.length} of ${league.rules.teamCount} teams`}>
        <RowGroup>
          {league.teams.map((team) => (
            <MemberRow key={team.id} league={league} team={team} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Your team">
        <RenameTeamForm league={league} />
      </Section>
      {cannotLeave ? (
        <Text variant="detail">{cannotLeave.message}</Text>
      ) : (
        <ExitButton
          label="Leave league"
          exit={() => leaveLeague(league.id)}
          title={`Leave ${league.name}?`}
          message="Your team is taken out. You can join again with the invite code while there is room."
          confirmLabel="Leave"
        />
      )}
    </Screen>
  );
}
