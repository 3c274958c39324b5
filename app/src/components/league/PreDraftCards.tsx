import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { RowGroup } from '@/components/RowGroup';
import { CalendarButton } from '@/components/share/CalendarButton';
import { formatWithLeagueTime } from '@/format/time';
import { useServerNow } from '@/hooks/useServerNow';
import { hasPlayStarted } from '@fcl/core/league/locks';
import { usesLoyalty } from '@fcl/core/league/loyalty';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import { DRAFT_TYPE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { MINUTE } from '@fcl/core/time';
import { useNavigation } from '@react-navigation/native';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { InviteCard } from './InviteCard';
import { LoyaltyRow } from './LoyaltyRow';
import { ReadinessCard } from './ReadinessCard';
import { useLeagueSetup } from './useLeagueSetup';

function Countdown({ to }: { to: number }) {
  const now = useServerNow(MINUTE, to);
  return now < to ? (
    <Badge label={`In ${formatDistanceStrict(to, now)}`} />
  ) : (
    <Badge label="Due" mood="attention" />
  );
}

function DraftCard({ league: { id: leagueId, draftId, phase, rules } }: { league: LeagueDetail }) {
  const navigation = useNavigation();
  const title = `${DRAFT_TYPE_LABELS[rules.draftType]} draft`;
  const enterRoom = () => navigation.navigate('DraftRoom', { draftId });

  if (phase === 'drafting') {
    return (
      <ListCard highlighted title={title} trailing={<Badge label="Under way" mood="good" />}>
        <Button label="Enter draft room" onPress={enterRoom} />
      </ListCard>
    );
  }
  if (phase === 'season') {
    return (
      <Row>
        <Button
          grow
          compact
          kind="secondary"
          label="Draft recap"
          onPress={() => navigation.navigate('DraftRecap', { draftId })}
        />
        <Button grow compact kind="secondary" label="Draft board" onPress={enterRoom} />
      </Row>
    );
  }
  return (
    <ListCard
      title={title}
      subline={formatWithLeagueTime(rules.draftAt, rules.timeZone)}
      trailing={<Countdown to={rules.draftAt} />}
    >
      <Row>
        <Button
          compact
          kind="secondary"
          label="Rehearse"
          onPress={() => navigation.navigate('MockDraft', { leagueId })}
        />
        <Button grow compact label="Enter draft room" onPress={enterRoom} />
      </Row>
      <CalendarButton leagueId={leagueId} />
    </ListCard>
  );
}

/** What heads Standings until the league's first counted match. */
export function PreDraftCards({ leagueId }: { leagueId: string }) {
  const setup = useLeagueSetup(leagueId).data;
  if (!setup || setup.league.phase === 'ended' || hasPlayStarted(setup.league)) return null;
  const { league } = setup;
  const myTeam = league.teams.find((team) => team.id === league.myTeamId);
  return (
    <>
      <DraftCard league={league} />
      {myTeam && league.phase === 'setup' && usesLoyalty(league.rules) && (
        <RowGroup>
          <LoyaltyRow setup={setup} team={myTeam} title="Your loyal franchise" />
        </RowGroup>
      )}
      <InviteCard league={league} />
      <ReadinessCard {...setup} />
    </>
  );
}
