import { ChipsField } from '@/components/ChipsField';
import { ConfirmedAction } from '@/components/ConfirmedAction';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { type LeagueSetup, wordingFor } from '@/components/league/useLeagueSetup';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { rollDraftOrder } from '@/services/leagueSettings';
import { snakeTurns } from '@fcl/core/draft/snakeOrder';
import { ordinal } from '@fcl/core/text/phrases';
import { StyleSheet } from 'react-native';
import { SectionPage } from './SectionPage';
import { useSettingsForm } from './useSettingsForm';

const TIMINGS = { atStart: 'Random at the start', now: 'Set it now' };
const SOURCES = {
  pending: 'The server rolls the order as the draft starts, and posts it in Activity.',
  rolled: 'Rolled by the server. If another team joins, it is rolled again.',
  arranged: 'Arranged by hand. Teams that join later go last.',
};

export function OrderSection(setup: LeagueSetup) {
  const { league } = setup;
  const { teamCount, draftType } = league.rules;
  const form = useSettingsForm(setup);
  const canEdit = form.canEdit('order');

  const { order } = form.values;
  const edited = order ? 'arranged' : 'pending';
  const source = SOURCES[form.isDirty ? edited : league.orderSource];
  const slots = Array.from({ length: teamCount }, (_, index) => ({
    slot: index + 1,
    teamId: order?.[index],
  }));
  const turns = snakeTurns(
    slots.map(({ slot, teamId }) => teamId ?? `${slot}`),
    league.rules,
  );
  const picksOf = (id: string) => turns.flatMap(({ teamId }, index) => (teamId === id ? index + 1 : []));
  const turnsOf = (slot: number) =>
    draftType === 'snake'
      ? `Picks ${picksOf(order?.[slot - 1] ?? `${slot}`).join(', ')}`
      : `Nominates ${ordinal(slot)}`;

  const move = (teamId: string, toSlot: number) => {
    const others = (order ?? []).filter((id) => id !== teamId);
    form.set({ order: [...others.slice(0, toSlot - 1), teamId, ...others.slice(toSlot - 1)] });
  };

  return (
    <SectionPage form={form} control="order">
      {canEdit && (
        <>
          <ChipsField
            label="When is it decided?"
            labels={TIMINGS}
            value={order ? 'now' : 'atStart'}
            error={form.errors.order}
            onChange={(timing) =>
              form.set({ order: timing === 'now' ? league.teams.map(({ id }) => id) : null })
            }
          />
          <ConfirmedAction
            kind="secondary"
            icon="shuffle-outline"
            label="Randomize now"
            disabled={league.teams.length < 2}
            send={() => rollDraftOrder(league.id, form.saved.order)}
            onDone={form.reset}
            question={{
              title: 'Randomize the order?',
              message:
                'The server rolls it and saves it at once. Every roll is posted in Activity for all to see.',
              confirmLabel: 'Roll',
            }}
          />
        </>
      )}
      <Section title={order ? 'The order' : 'What each slot gets'} hint={source}>
        <RowGroup>
          {slots.map(({ slot, teamId }) => {
            const vacant = order ? 'Open place' : 'To be drawn';
            const name = teamId ? wordingFor(setup).team(teamId) : vacant;
            const arrows = canEdit && teamId && (
              <Row gap="xs">
                <IconButton
                  icon="arrow-up-outline"
                  label={`Move ${name} up`}
                  disabled={slot === 1}
                  onPress={() => move(teamId, slot - 1)}
                />
                <IconButton
                  icon="arrow-down-outline"
                  label={`Move ${name} down`}
                  disabled={slot === order?.length}
                  onPress={() => move(teamId, slot + 1)}
                />
              </Row>
            );
            const number = (
              <Text variant="section" tone="accent" figures center style={styles.slot}>
                {slot}
              </Text>
            );
            const title = teamId === league.myTeamId ? `${name} (you)` : name;
            return (
              <GroupRow
                key={teamId ?? slot}
                leading={number}
                title={title}
                detail={turnsOf(slot)}
                trailing={arrows}
              />
            );
          })}
        </RowGroup>
      </Section>
    </SectionPage>
  );
}

const styles = StyleSheet.create({ slot: { minWidth: 24 } });
