import { CategoryStrength, PriceScatter, SpendByRole } from '@/components/charts/onDemand';
import { SelectField } from '@/components/SelectField';
import type { RecapSquad } from '@fcl/core/draft/recap';
import type { DraftRules } from '@fcl/core/protocol/draftState';
import { useState } from 'react';

interface Props {
  squads: readonly RecapSquad[];
  rules: DraftRules;
  teamName: (teamId: string) => string;
  myTeamId: string;
  canProject: boolean;
}

export function RecapCharts({ squads, rules, teamName, myTeamId, canProject }: Props) {
  const [teamId, setTeamId] = useState(myTeamId);
  const isAuction = rules.draftType === 'auction';
  const results = squads.find((squad) => squad.teamId === teamId)?.results;
  return (
    <>
      <SpendByRole {...{ squads, teamName, myTeamId, isAuction }} />
      {canProject && results && (
        <>
          <SelectField
            label="Strengths of"
            choices={squads.map((squad) => ({ value: squad.teamId, label: teamName(squad.teamId) }))}
            value={teamId}
            onChange={setTeamId}
          />
          <CategoryStrength
            title="Category strength"
            categories={rules.enabledCategories}
            results={results}
            teamCount={squads.length}
          />
        </>
      )}
      {isAuction && (
        <PriceScatter signings={squads.flatMap(({ signings }) => signings)} myTeamId={myTeamId} />
      )}
    </>
  );
}
