import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { GroupRow } from '@/components/RowGroup';
import { CareSwitch } from '@/components/seats/CareSwitch';
import { RenameTeamForm } from '@/components/seats/RenameTeamForm';
import { SeatLink } from '@/components/seats/SeatLink';
import { Sheet } from '@/components/Sheet';
import { SheetSequence } from '@/components/SheetWindow';
import { dotted } from '@/format/dotted';
import { NO_MANAGER } from '@/format/league';
import { useAction } from '@/hooks/useAction';
import { handOverLeague, removeTeam } from '@/services/members';
import { removalRefusal } from '@fcl/core/league/membership';
import type { LeagueDetail, LeagueTeam } from '@fcl/core/protocol/leagues';
import { useState } from 'react';

export function MemberRow({ league, team }: { league: LeagueDetail; team: LeagueTeam }) {
  const [step, setStep] = useState<'menu' | 'handOver' | 'remove' | null>(null);
  const action = useAction((act: typeof removeTeam) => act(league.id, team.id));
  const cannotRemove = removalRefusal(league.phase, team);
  const doesTeamStay = league.phase !== 'setup';
  const isDraftToCome = league.draftEndedAt === null;

  const close = () => setStep(null);
  const confirm = (act: typeof removeTeam) => () => {
    close();
    action.run(act);
  };

  return (
    <>
      <GroupRow
        title={team.id === league.myTeamId ? `${team.name} (you)` : team.name}
        detail={dotted(
          team.managerName ?? NO_MANAGER,
          isDraftToCome && team.isInCare && 'The commissioner drafts',
        )}
        trailing={team.isCommissioner && <Badge label="Commissioner" mood="attention" />}
        onPress={league.isCommissioner && !team.isCommissioner ? () => setStep('menu') : undefined}
      />
      <Notice message={action.error?.message} />
      {step && (
        <SheetSequence onClose={close}>
          {step === 'menu' && (
            <Sheet title={team.name} onClose={close}>
              {team.isManaged ? (
                <Button
                  online
                  kind="secondary"
                  icon="key-outline"
                  label="Make commissioner"
                  onPress={() => setStep('handOver')}
                />
              ) : (
                <>
                  {league.phase !== 'ended' && <SeatLink league={league} team={team} />}
                  {isDraftToCome && <CareSwitch leagueId={league.id} team={team} />}
                  <RenameTeamForm league={league} team={team} />
                </>
              )}
              {!cannotRemove && (
                <Button
                  online
                  kind="danger"
                  icon="person-remove-outline"
                  label={doesTeamStay ? 'Remove its manager' : 'Remove from league'}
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
              title={`Remove ${doesTeamStay ? team.managerName : team.name}?`}
              message={
                doesTeamStay
                  ? `${team.name} stays, and you can hand it to someone else. Their queue, limits, pending bids and offers are deleted.`
                  : `Its seat opens up.${team.isManaged ? ' Its manager can come back only with a new invite code.' : ''}`
              }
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
