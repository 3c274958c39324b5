import { InviteCard } from '@/components/league/InviteCard';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { AddSeatButton } from '@/components/seats/AddSeatButton';
import { CareSwitch } from '@/components/seats/CareSwitch';
import { RenameTeamForm } from '@/components/seats/RenameTeamForm';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { leaveLeague } from '@/services/members';
import { removalRefusal } from '@fcl/core/league/membership';
import { ExitButton } from './ExitButton';
import { MemberRow } from './MemberRow';

export function MembersSection({ league }: LeagueSetup) {
  const mine = league.teams.find(({ id }) => id === league.myTeamId);
  if (!mine) return null;
  const cannotLeave = removalRefusal(league.phase, mine);
  return (
    <Screen surface="light">
      <InviteCard league={league} replaceable />
      <Section title={`${league.teams.length} of ${league.rules.teamCount} teams`}>
        <RowGroup>
          {league.teams.map((team) => (
            <MemberRow key={team.id} league={league} team={team} />
          ))}
        </RowGroup>
        <AddSeatButton league={league} />
      </Section>
      <Section title="Your team">
        <RenameTeamForm league={league} team={mine} />
        {!mine.isCommissioner && league.draftEndedAt === null && (
          <CareSwitch isMine leagueId={league.id} team={mine} />
        )}
      </Section>
      {cannotLeave ? (
        <Text variant="detail">{cannotLeave.message}</Text>
      ) : (
        <ExitButton
          label="Leave league"
          exit={() => leaveLeague(league.id)}
          title={`Leave ${league.name}?`}
          message={
            league.phase === 'setup'
              ? 'Your team is taken out. You can join again with the invite code while there is room.'
              : 'Your team stays, without you. Your queue, limits, pending bids and offers are deleted, and only the commissioner can hand it back.'
          }
          confirmLabel="Leave"
        />
      )}
    </Screen>
  );
}
