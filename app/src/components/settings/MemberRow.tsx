import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { GroupRow } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SheetSequence } from '@/components/SheetWindow';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { handOverLeague, removeTeam } from '@/services/members';
import { removalRefusal } from '@fcl/core/league/membership';
import type { LeagueDetail, LeagueTeam } from '@fcl/core/protocol/leagues';
import { useState } from 'react';

export function MemberRow({ league, team }: { league: LeagueDetail; team: LeagueTeam }) {
  const [step, setStep] = useState<'menu' | 'handOver' | 'remove' | null>(null);
  const action = useAction((act: typeof removeTeam) => act(league.id, team.id));
  const cannotRemove = removalRefusal(league.phase, team);

  const close = () => setStep(null);
  const confirm = (act: typeof removeTeam) => () => {
    close();
    action.run(act);
  };

  return (
    <>
      <GroupRow
        title={team.id === league.myTeamId ? `${team.name} (you)` : team.name}
        detail={team.managerName ?? 'No manager'}
        trailing={team.isCommissioner && <Badge label="Commissioner" mood="attention" />}
        onPress={league.isCommissioner && !team.isCommissioner ? () => setStep('menu') : undefined}
      />
      <Notice message={action.error?.message} />
      {step && (
        <SheetSequence onClose={close}>
          {step === 'menu' && (
            <Sheet title={team.name} onClose={close}>
              {team.isManaged && (
                <Button
                  online
                  kind="secondary"
                  icon="key-outline"
                  label="Make commissioner"
                  onPress={() => setStep('handOver')}
                />
              )}
              {cannotRemove ? (
                <Text variant="detail">{cannotRemove.message}</Text>
              ) : (
                <Button
                  online
                  kind="danger"
                  icon="person-remove-outline"
                  label="Remove from league"
                  onPress={() => setStep('remove')}
                />
              )}
            </Sheet>
          )}
          {step === 'handOver' && (
            <ConfirmDialog
              title={`Make ${team.managerName} the commissioner?`}
              message="They get every control, and you stay on as a manager. Only they can hand the role back."
              confirmLabel="Hand over"
              onConfirm={confirm(handOverLeague)}
              onCancel={close}
            />
          )}
          {step === 'remove' && (
            <ConfirmDialog
              destructive
              title={`Remove ${team.name}?`}
              message={`Its place opens up.${team.isManaged ? ' Its manager can come back only with a new invite code.' : ''}`}
              confirmLabel="Remove"
              onConfirm={confirm(removeTeam)}
              onCancel={close}
            />
          )}
        </SheetSequence>
      )}
    </>
  );
}
