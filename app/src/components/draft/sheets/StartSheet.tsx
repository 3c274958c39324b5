import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { useRoom } from '@/components/draft/roomContext';
import { useRules } from '@/components/draft/selectors';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { startDraft } from '@/services/drafts';
import { useDraft } from '@/stores/draft';
import { type EmptySeats, startRefusal } from '@fcl/core/league/startRefusal';
import { MIN_TEAMS } from '@fcl/core/protocol/constants';
import { countOf, listOf } from '@fcl/core/text/phrases';
import { useState } from 'react';

export function StartSheet() {
  const { id, leagueId, teams, teamCount, pool, closeSheet } = useRoom();
  const { rosterSize } = useRules();
  const presentTeamIds = useDraft((draft) => draft.presentTeamIds);
  const [emptySeats, setEmptySeats] = useState<EmptySeats>(teams.length < MIN_TEAMS ? 'bots' : 'shrink');
  const [isCalled, setIsCalled] = useState(false);
  const start = useAction(() => startDraft(id, emptySeats, isCalled), closeSheet);

  const vacancies = teamCount - teams.length;
  const absent = teams.filter((team) => !team.isBot && !presentTeamIds.has(team.id)).map(({ name }) => name);
  const blocker = startRefusal(
    { phase: 'setup', rules: { teamCount, rosterSize } },
    { teamsJoined: teams.length, pool: pool.players.length, emptySeats },
  );
  const footer = (
    <>
      <Notice message={(blocker ?? start.error)?.message} />
      <Button online label="Start now" busy={start.isBusy} disabled={blocker !== null} onPress={start.run} />
    </>
  );

  return (
    <Sheet title="Start the draft?" onClose={closeSheet} footer={footer}>
      <Text>{`${isCalled ? 'The' : 'The first clock starts at once, and the'} draft’s rules, order and loyalties lock.`}</Text>
      {vacancies > 0 && (
        <Field label={`${countOf(vacancies, 'seat is', 'seats are')} empty`}>
          <Chips
            label="Empty seats"
            choices={[
              { value: 'shrink', label: `Play with ${countOf(teams.length, 'team')}` },
              { value: 'bots', label: `Seat ${countOf(vacancies, 'bot')}` },
            ]}
            value={emptySeats}
            onChange={setEmptySeats}
          />
        </Field>
      )}
      {leagueId && (
        <SwitchRow
          label="Called draft"
          hint="No clocks: you record each pick, or paste a draft held elsewhere."
          value={isCalled}
          onChange={setIsCalled}
        />
      )}
      {!isCalled && absent.length > 0 && (
        <Notice mood="attention" message={`Not in the room: ${listOf(absent)}.`} />
      )}
    </Sheet>
  );
}
