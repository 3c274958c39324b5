import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { useForm } from '@/hooks/useForm';
import { renameSeat, renameTeam } from '@/services/members';
import { renamedMeanwhileRefusal, teamNameRefusal } from '@fcl/core/league/membership';
import type { LeagueDetail, LeagueTeam } from '@fcl/core/protocol/leagues';
import * as api from '@fcl/core/protocol/members';

/** For my own team or, as the commissioner, one with no manager. */
export function RenameTeamForm({ league, team }: { league: LeagueDetail; team: LeagueTeam }) {
  const isMine = team.id === league.myTeamId;
  const others = league.teams.filter(({ id }) => id !== team.id);
  const form = useForm({
    initial: { teamName: team.name, seen: team.name },
    schema: api.renameTeam.body,
    check: ({ teamName }) => teamNameRefusal(teamName, others),
    send: (body) => (isMine ? renameTeam(league.id, body) : renameSeat(league.id, team.id, body)),
  });
  const isDirty = form.isDirty && form.values.teamName.trim() !== team.name;
  const conflict = isDirty && !form.isBusy ? renamedMeanwhileRefusal(team, form.values.seen) : null;
  return (
    <>
      <UnsavedChanges form={{ isDirty, isBusy: form.isBusy }} />
      <TextField label="Team name" {...form.text('teamName')} onSubmitEditing={form.submit} />
      {conflict ? (
        <Notice
          mood="attention"
          message={conflict.message}
          action={{ label: 'Keep mine', onPress: () => form.set({ seen: team.name }) }}
        />
      ) : (
        isDirty && (
          <>
            <Notice message={form.serverError?.code === 'changedElsewhere' ? null : form.message} />
            <Button
              online
              label={isMine ? 'Rename my team' : 'Rename'}
              busy={form.isBusy}
              onPress={form.submit}
            />
          </>
        )
      )}
    </>
  );
}
