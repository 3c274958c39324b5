import type { SquadRules } from '@fcl/core/protocol/rules/squadRules';
import { describeNeeds } from './brokenRule';
import type { Tally } from './tally';

/** "Needs 1 keeper · 4 of 5 overseas". */
export function describeStanding(rules: SquadRules, squad: Tally): string {
  const needs = describeNeeds(rules, squad);
  return [
    needs && `Needs ${needs}`,
    rules.mostOverseas !== null && `${squad.overseas} of ${rules.mostOverseas} overseas`,
  ]
    .filter(Boolean)
    .join(' · ');
}
