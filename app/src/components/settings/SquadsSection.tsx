import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import type { LeagueSetup } from '@/components/league/useLeagueSetup';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { RULES } from '@fcl/core/protocol/leagueRules';
import { listSquadRules, NO_SQUAD_RULES, type SquadRules } from '@fcl/core/protocol/rules/squadRules';
import { iplStyle } from '@fcl/core/rosters/squadRules/iplStyle';
import { type Member, tally } from '@fcl/core/rosters/squadRules/tally';
import { capitalized, countOf, listOf } from '@fcl/core/text/phrases';
import { SectionPage } from './SectionPage';
import { SquadLimits } from './SquadLimits';
import { usePlayers } from './usePlayers';
import { useSettingsForm } from './useSettingsForm';

function describeUnknown(pool: readonly Member[]): string | undefined {
  const unknown = (['role', 'origin'] as const).flatMap((fact) => {
    const { length } = pool.filter((player) => player[fact] === null);
    return length > 0 ? `the ${fact} of ${countOf(length, 'player')}` : [];
  });
  if (unknown.length === 0) return undefined;
  return `Not known: ${listOf(unknown)}. They count toward no such limit.`;
}

function RulesInForce({ rules }: { rules: SquadRules }) {
  const phrases = listSquadRules(rules);
  return (
    <RowGroup>
      {phrases.map((phrase) => (
        <GroupRow key={phrase} title={capitalized(phrase)} />
      ))}
      {phrases.length === 0 && <GroupRow title="None" detail="A team may take any mix of players." />}
    </RowGroup>
  );
}

export function SquadsSection(setup: LeagueSetup) {
  const { query, players, pool } = usePlayers(setup);
  const form = useSettingsForm(setup, players);
  const { squadRules } = form.values;
  const set = (rules: SquadRules) => form.set({ squadRules: rules });
  const phrases = listSquadRules(form.preview.squadRules);
  const malformed = RULES.squadRules.schema.safeParse(squadRules).error?.issues[0]?.message;

  return (
    <SectionPage
      form={form}
      control="squadRules"
      problem={{ message: malformed ?? form.errors.squadRules }}
      effect={phrases.length > 0 ? `Every team: ${listOf(phrases)}.` : 'A team may take any mix of players.'}
    >
      <Text variant="detail">
        Picks, bids, waivers and trades all have to keep a squad within these limits.
      </Text>
      <Loaded query={query}>
        {() =>
          form.canEdit('squadRules') ? (
            <>
              <Row>
                <Button
                  grow
                  kind="secondary"
                  label="IPL style"
                  onPress={() => set(iplStyle(form.preview, pool))}
                />
                <Button
                  grow
                  kind="secondary"
                  label="No limits"
                  disabled={phrases.length === 0 && !malformed}
                  onPress={() => set(NO_SQUAD_RULES)}
                />
              </Row>
              <SquadLimits
                rules={squadRules}
                pool={tally(pool)}
                starters={form.preview.starters}
                onChange={set}
              />
            </>
          ) : (
            <RulesInForce rules={squadRules} />
          )
        }
      </Loaded>
      <Notice mood="neutral" message={describeUnknown(pool)} />
    </SectionPage>
  );
}
