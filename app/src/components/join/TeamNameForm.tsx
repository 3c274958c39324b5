import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { describeGathering } from '@/format/league';
import { useForm } from '@/hooks/useForm';
import { joinLeague } from '@/services/leagues';
import * as api from '@fcl/core/protocol/leagues';
import { titleOf } from '@fcl/core/tournament/title';
import type { Invite } from './InviteCodeForm';

interface Props {
  invite: Invite;
  onJoined: (leagueId: string) => void;
  onChangeCode: () => void;
}

const schema = api.joinLeague.body.pick({ teamName: true });

export function TeamNameForm({ invite, onJoined, onChangeCode }: Props) {
  const { seat } = invite;
  const form = useForm({
    initial: { teamName: seat?.teamName ?? '' },
    schema,
    send: ({ teamName }) => joinLeague({ code: invite.code, teamName }),
    onDone: ({ leagueId }) => onJoined(leagueId),
  });
  return (
    <>
      <ListCard hero title={invite.name} subline={titleOf(invite.tournament)}>
        <Text variant="detail">
          {seat
            ? `${seat.teamName} is yours to take over, with its budget and squad.`
            : describeGathering(invite)}
        </Text>
      </ListCard>
      <TextField
        label="Team name"
        autoCapitalize="words"
        autoFocus={!seat}
        onSubmitEditing={form.submit}
        {...form.text('teamName')}
      />
      <Notice message={form.message} />
      <Button online label={seat ? 'Take over the team' : 'Join'} busy={form.isBusy} onPress={form.submit} />
      <Button kind="quiet" compact label="Use another code" onPress={onChangeCode} />
      <UnsavedChanges form={form} />
    </>
  );
}
