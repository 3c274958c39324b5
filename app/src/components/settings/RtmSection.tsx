import { ChipsField } from '@/components/ChipsField';
import { LoyaltyRow } from '@/components/league/LoyaltyRow';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { rtmAskingOrder } from '@fcl/core/draft/hammer';
import { RTM_STYLE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { countOf, listOf } from '@fcl/core/text/phrases';
import { SectionPage } from './SectionPage';
import { NumberSetting, Setting } from './Setting';
import { useSettingsForm } from './useSettingsForm';

const STYLE_HINTS = {
  match: 'A player sells at 120: a loyal team may take him at 120.',
  finalRaise:
    'A loyal team matches at 120: the winner may raise once, say to 150. The loyal team then pays 150, or the winner does.',
};

function AskingOrder({ league, cricket }: LeagueSetup) {
  const isOrderKnown = league.orderSource !== 'pending';
  const shared = cricket.realTeams
    .map(({ id, name }) => ({ name, backers: rtmAskingOrder(league.teams, id).map((team) => team.name) }))
    .filter(({ backers }) => backers.length > 1);
  if (shared.length === 0) return null;
  return (
    <Section
      title="Who is asked first"
      hint="Of teams that share a franchise, the later draft slot is asked first."
    >
      <RowGroup>
        {shared.map(({ name, backers }) => (
          <GroupRow
            key={name}
            title={name}
            detail={
              isOrderKnown
                ? backers.join(', then ')
                : `${listOf(backers)}, in an order that the roll will decide`
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function RtmSection(setup: LeagueSetup) {
  const form = useSettingsForm(setup);
  const { rtmCards, rtmStyle } = form.preview;
  const cardsHint =
    rtmCards === 0
      ? 'Right to Match is off: the highest bid always wins.'
      : `Each team can take back ${countOf(rtmCards, 'player')} of the franchise that it backs.`;

  return (
    <SectionPage form={form} control="rtmCards">
      <NumberSetting form={form} name="rtmCards" unit="each" hint={cardsHint} />
      {rtmCards > 0 && (
        <>
          <Setting form={form} name="rtmStyle" hint={STYLE_HINTS[rtmStyle]}>
            {(control) => <ChipsField {...control} labels={RTM_STYLE_LABELS} />}
          </Setting>
          <Section
            title="Loyalties"
            hint="Each manager chooses, or the commissioner for them. A choice is saved at once."
          >
            <RowGroup>
              {setup.league.teams.map((team) => (
                <LoyaltyRow key={team.id} setup={setup} team={team} title={team.name} />
              ))}
            </RowGroup>
          </Section>
          <AskingOrder {...setup} />
        </>
      )}
    </SectionPage>
  );
}
