import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useForm } from '@/hooks/useForm';
import { addSeat } from '@/services/members';
import { joiningRefusal, teamNameRefusal } from '@fcl/core/league/membership';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import * as api from '@fcl/core/protocol/members';
import { useState } from 'react';

export function AddSeatButton({ league }: { league: LeagueDetail }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const form = useForm({
    initial: { teamName: '' },
    schema: api.addSeat.body,
    check: ({ teamName }) => teamNameRefusal(teamName, league.teams),
    send: ({ teamName }) => addSeat(league.id, teamName),
    onDone: close,
  });
  const canAdd = league.isCommissioner && !joiningRefusal(league, league.teams.length);
  return (
    <>
      {canAdd && (
        <Button
          kind="secondary"
          icon="person-add-outline"
          label="Add a team for a friend"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet
          title="Add a team"
          onClose={close}
          footer={<Button online label="Add team" busy={form.isBusy} onPress={form.submit} />}
        >
          <TextField
            label="Name of the new team"
            hint="For a friend who is late or has no phone. You draft for it, and a link hands it over at any time."
            autoCapitalize="words"
            autoFocus
            onSubmitEditing={form.submit}
            {...form.text('teamName')}
          />
          <Notice message={form.message} />
        </Sheet>
      )}
    </>
  );
}
