import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import type { Refusal } from '@fcl/core/refusal';
import { limitsSquads } from '@fcl/core/rosters/squadRules/brokenRule';
import { contradiction, supplyProblem } from '@fcl/core/rosters/squadRules/supply';
import { type Field, retainedSquad, retentionProblem } from './retentions';

export function retentionsProblem(rules: LeagueRules, field: Field): string | null {
  for (const [index, retention] of rules.retentions.entries()) {
    const problem = retentionProblem(
      { ...rules, retentions: rules.retentions.slice(0, index) },
      retention,
      field,
    );
    if (problem) return problem;
  }
  return null;
}

export function shortage(rules: LeagueRules, { teams, players }: Field): string | null {
  if (!limitsSquads(rules.squadRules)) return null;
  const squads = Array.from({ length: rules.teamCount }, (_, seat) =>
    retainedSquad(rules, teams[seat]?.id ?? '', players),
  );
  const retainedIds = new Set(rules.retentions.map(({ playerId }) => playerId));
  const left = players.filter(
    ({ id, realTeamId }) => !retainedIds.has(id) && !rules.excludedRealTeamIds.includes(realTeamId),
  );
  return supplyProblem(rules, squads, left);
}

/** Why no draft could give every team a squad within the squad rules and the retentions, with the numbers. */
export const squadsProblem = (rules: LeagueRules, field: Field): string | null =>
  contradiction(rules) ?? retentionsProblem(rules, field) ?? shortage(rules, field);

/** Asked again at the start, since the pool or the number of teams may have changed since the rules were saved. */
export function squadsRefusal(rules: LeagueRules, field: Field): Refusal | null {
  const message = squadsProblem(rules, field);
  return message ? { code: 'squadsImpossible', message } : null;
}
