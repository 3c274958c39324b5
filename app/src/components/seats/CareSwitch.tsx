import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { setCare } from '@/services/members';
import { useIsOnline } from '@/stores/connection';

interface Props {
  leagueId: string;
  team: { id: string; isInCare?: boolean };
  isMine?: boolean;
}

const WORDING = {
  manager: {
    label: 'Let the commissioner draft for me',
    hint: 'They can pick and bid for you, and never see your queue or limits. You can still play.',
  },
  commissioner: { label: 'I draft for this team', hint: 'Otherwise a bot does.' },
};

export function CareSwitch({ leagueId, team, isMine }: Props) {
  const change = useAction((on: boolean) => setCare(leagueId, team.id, on));
  const isOnline = useIsOnline();
  return (
    <>
      <SwitchRow
        {...WORDING[isMine ? 'manager' : 'commissioner']}
        value={!!team.isInCare}
        disabled={!isOnline || change.isBusy}
        onChange={change.run}
      />
      <Notice message={change.error?.message} />
    </>
  );
}
