import { Figure } from '@/components/draft/Figure';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useRules } from '@/components/draft/selectors';
import { describeAttendance } from '@/components/draft/wording';
import { Column } from '@/components/Layout';
import { formatDateTime } from '@/format/time';
import { useLeagueUpdates } from '@/hooks/useLeagueUpdates';
import { useServerData } from '@/hooks/useServerData';
import { leagueQuery } from '@/services/leagues';
import { useDraft } from '@/stores/draft';
import { DRAFT_TYPE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { ClockFace } from './Clock';
import { Headline, HeroRow, Strip } from './HeroRows';
import { useSecondsUntil } from './useSecondsLeft';

export function LobbySummary() {
  const { draftAt, teamCount, teams, leagueId } = useRoom();
  const { draftType, rosterSize, pickSeconds } = useRules();
  const attendance = useDraft(describeAttendance);
  return (
    <>
      <HeroRow>
        <Headline title={`${DRAFT_TYPE_LABELS[draftType]} draft lobby`} subline={formatDateTime(draftAt)} />
        <Countdown draftAt={draftAt} />
      </HeroRow>
      <HeroRow>
        <Column gap={0} grow>
          <Line variant="cardTitle">{attendance}</Line>
          <Line variant="caption">{`${teams.length} of ${teamCount} seats taken`}</Line>
        </Column>
        <Figure label="Players" value={`${rosterSize} each`} />
        <Figure label="Timer" value={`${pickSeconds} s`} />
      </HeroRow>
      {leagueId && <OrderNote leagueId={leagueId} />}
    </>
  );
}

function Countdown({ draftAt }: { draftAt: number }) {
  const seconds = useSecondsUntil(draftAt);
  return <ClockFace seconds={seconds} caption={seconds > 0 ? 'to go' : 'It is time'} />;
}

function OrderNote({ leagueId }: { leagueId: string }) {
  const { teams, myTeamId } = useRoom();
  const isSettled = (useServerData(leagueQuery(leagueId)).data?.orderSource ?? 'pending') !== 'pending';
  const slot = teams.findIndex(({ id }) => id === myTeamId) + 1;
  useLeagueUpdates(leagueId);
  return (
    <Strip
      caption={
        isSettled ? `The order is set. You have slot ${slot}` : 'The order is rolled when the draft starts'
      }
    />
  );
}
