import { Badge } from '@/components/Badge';
import { CategoryStrength } from '@/components/charts/onDemand';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { ROLE_LABELS } from '@/format/cricket';
import { useDraft } from '@/stores/draft';
import { roleColor } from '@/theme/tokens';
import { projectSquads } from '@fcl/core/draft/advice/projectSquads';
import { roleSchema } from '@fcl/core/protocol/cricket';
import { countOf, ordinal } from '@fcl/core/text/phrases';
import { useSquadStanding } from './houseRules';
import { PickRow } from './PickRow';
import { useRoom } from './roomContext';
import { useHoldings, useRules } from './selectors';

export function Squad({ teamId }: { teamId: string }) {
  const picks = [...useHoldings().values()].filter((holding) => holding.teamId === teamId);
  const standing = useSquadStanding(teamId);
  if (picks.length === 0)
    return (
      <EmptyState icon="shirt-outline" title="No players yet" hint="Projected ranks appear with the first." />
    );
  return (
    <Column>
      <Outlook teamId={teamId} />
      {standing !== '' && <Text variant="label">{standing}</Text>}
      <Column gap={0}>
        {picks.map((pick) => (
          <PickRow key={pick.playerId} pick={pick} />
        ))}
      </Column>
    </Column>
  );
}

/** A squad's mix of roles, and where it would rank in each category if its players repeated their past. */
function Outlook({ teamId }: { teamId: string }) {
  const { pool, myTeamId } = useRoom();
  const { enabledCategories } = useRules();
  const squads = useDraft(({ state }) => projectSquads(state, pool));
  const outlook = squads.find((squad) => squad.teamId === teamId);
  if (!outlook) return null;
  const { place, roles, results } = outlook;
  return (
    <Column>
      <CategoryStrength
        title={`${teamId === myTeamId ? 'Your' : 'This'} squad is projected ${ordinal(place)}`}
        categories={enabledCategories}
        results={results}
        teamCount={squads.length}
      />
      <Row wrap gap="xs">
        {roleSchema.options.map((role) => (
          <Badge key={role} label={countOf(roles[role], ROLE_LABELS[role])} fill={roleColor(role)} />
        ))}
      </Row>
    </Column>
  );
}
