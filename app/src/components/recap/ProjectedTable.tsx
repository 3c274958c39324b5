import type { RoomNames } from '@/components/draft/roomContext';
import { Section } from '@/components/Section';
import { Table } from '@/components/Table';
import { categoryColumn, formatPlace, formatStanding } from '@/format/scoring';
import { formatCategoryValue } from '@fcl/core/cricket/categoryValue';
import type { RecapSquad } from '@fcl/core/draft/recap';
import type { DraftRules } from '@fcl/core/protocol/draftState';

interface Props {
  squads: RecapSquad[];
  rules: DraftRules;
  names: RoomNames;
  myTeamId: string;
}

/** On a small phone this cuts the last visible column, which shows that the table scrolls. */
const COLUMN_WIDTH = 51;

export function ProjectedTable({ squads, rules: { enabledCategories }, names, myTeamId }: Props) {
  return (
    <Section title="Projected standings" hint="If the players repeat their past form.">
      <Table
        nameLabel="Team"
        columns={enabledCategories.map((id) => categoryColumn(id, COLUMN_WIDTH))}
        rows={squads.map(({ teamId, points, results }) => ({
          key: teamId,
          highlighted: teamId === myTeamId,
          name: {
            text: names.teamName(teamId),
            note: formatStanding(points, squads),
          },
          cells: enabledCategories.map((category, index) => ({
            text: formatPlace(
              results[index]?.points ?? 0,
              squads.flatMap((squad) => squad.results[index] ?? []),
            ),
            note: formatCategoryValue(category, results[index]?.value ?? null),
          })),
        }))}
      />
    </Section>
  );
}
