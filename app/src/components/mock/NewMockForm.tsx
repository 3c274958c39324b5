import { Button } from '@/components/Button';
import { ChipsField } from '@/components/ChipsField';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { SelectField } from '@/components/SelectField';
import { namedChoice, orNone } from '@/format/choices';
import { useForm } from '@/hooks/useForm';
import { useServerData } from '@/hooks/useServerData';
import { startMock } from '@/services/mocks';
import { tournamentQuery } from '@/services/tournaments';
import { mockRefusal, mockRules } from '@fcl/core/mocks/planMock';
import { AUCTION_BUDGET } from '@fcl/core/protocol/constants';
import type { Tournament } from '@fcl/core/protocol/cricket';
import type { DraftRules } from '@fcl/core/protocol/draftState';
import { MOCK_TEAMS, newMockSchema, type NewMock } from '@fcl/core/protocol/mocks';
import { DRAFT_TYPE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { ordinal } from '@fcl/core/text/phrases';
import { titleOf } from '@fcl/core/tournament/title';
import { useNavigation } from '@react-navigation/native';

const SLOTS = [
  { value: null, label: 'Random' },
  ...Array.from({ length: MOCK_TEAMS }, (_, index) => ({ value: index + 1, label: ordinal(index + 1) })),
];

const describeDraft = ({ draftType, rosterSize }: DraftRules) =>
  draftType === 'snake'
    ? `Take turns for ${rosterSize} rounds; the order reverses each round.`
    : `Bid for ${rosterSize} players with a budget of ${AUCTION_BUDGET}.`;

export function NewMockForm({ tournaments }: { tournaments: [Tournament, ...Tournament[]] }) {
  const navigation = useNavigation();
  const initial: NewMock = {
    tournamentId: tournaments[0].id,
    draftType: 'snake',
    slot: null,
    loyalRealTeamId: null,
  };
  const form = useForm({
    initial,
    schema: newMockSchema,
    send: startMock,
    onDone: (mock) => navigation.navigate('DraftRoom', mock),
  });
  const realTeams = useServerData(tournamentQuery(form.values.tournamentId)).data?.realTeams;
  const refusal = realTeams && mockRefusal(form.values, realTeams);

  return (
    <ListCard hero title="Practise your draft" subline="You against nine bots">
      <Column gap="md">
        {tournaments.length > 1 && (
          <SelectField
            label="Tournament"
            choices={tournaments.map((tournament) => ({ value: tournament.id, label: titleOf(tournament) }))}
            {...form.field('tournamentId')}
            onChange={(tournamentId) => form.set({ tournamentId, loyalRealTeamId: null })}
          />
        )}
        <ChipsField
          label="Draft type"
          labels={DRAFT_TYPE_LABELS}
          hint={realTeams && describeDraft(mockRules(form.values, realTeams))}
          {...form.field('draftType')}
        />
        <SelectField label="Your slot" choices={SLOTS} {...form.field('slot')} />
        {form.values.draftType === 'auction' && (
          <SelectField
            label="Loyal franchise"
            hint="You may match a rival’s winning bid for its players."
            choices={orNone('None', realTeams?.map(namedChoice) ?? [])}
            {...form.field('loyalRealTeamId')}
          />
        )}
        <Notice message={refusal?.message ?? form.message} />
        <Button
          online
          label="Start mock draft"
          busy={form.isBusy}
          disabled={!!refusal}
          onPress={form.submit}
        />
      </Column>
    </ListCard>
  );
}
