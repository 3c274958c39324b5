import { botTeams } from '@fcl/core/league/botTeams';
import { DEFAULT_PICK_SECONDS, defaultRules } from '@fcl/core/league/newLeague';
import { poolShortfall, poolSize, type Squads } from '@fcl/core/league/sizes';
import type { LeaguePhase, LeagueRules } from '@fcl/core/protocol/leagueRules';
import { MOCK_TEAMS, type NewMock } from '@fcl/core/protocol/mocks';
import type { Random } from '@fcl/core/random';
import { fieldsRefusal, type Refusal } from '@fcl/core/refusal';

const MY_TEAM_NAME = 'My Team';

interface MockTeam {
  name: string;
  loyalRealTeamId: string | null;
  /** Bots play all the others. */
  isMine?: boolean;
  /** In a rehearsal, the league's team that it stands in for, and whose retentions it has. */
  standsInFor?: string;
}

export interface MockPlan {
  rules: LeagueRules;
  /** In slot order. */
  teams: MockTeam[];
}

/** Those of a new ten-team league. */
export const mockRules = ({ draftType }: NewMock, realTeams: Squads): LeagueRules =>
  defaultRules(
    { draftType, teamCount: MOCK_TEAMS, pickSeconds: DEFAULT_PICK_SECONDS, draftAt: 0, timeZone: 'UTC' },
    realTeams,
  );

export function mockRefusal(form: NewMock, realTeams: Squads): Refusal | null {
  const isKnownFranchise =
    form.loyalRealTeamId === null || realTeams.some(({ id }) => id === form.loyalRealTeamId);
  return fieldsRefusal({
    tournamentId: poolShortfall(mockRules(form, realTeams), poolSize(realTeams)),
    loyalRealTeamId: isKnownFranchise ? null : 'Choose a franchise from this tournament.',
  });
}

export const rehearsalRefusal = (rules: LeagueRules, realTeams: Squads): Refusal | null =>
  fieldsRefusal({ rosterSize: poolShortfall(rules, poolSize(realTeams, rules.excludedRealTeamIds)) });

export const copyBackRefusal = (phase: LeaguePhase): Refusal | null =>
  phase === 'setup' || phase === 'drafting'
    ? null
    : { code: 'draftDone', message: 'The real draft is over, so there is nothing to copy this plan to.' };

export function planMock(form: NewMock, realTeams: Squads, random: Random): MockPlan {
  const rules = mockRules(form, realTeams);
  const loyalRealTeamId = form.draftType === 'auction' ? form.loyalRealTeamId : null;
  const mine = { name: MY_TEAM_NAME, loyalRealTeamId, isMine: true };
  const bots = botTeams(rules, [mine], realTeams, random);
  const botsBeforeMe = form.slot === null ? Math.floor(random() * MOCK_TEAMS) : form.slot - 1;
  return { rules, teams: [...bots.slice(0, botsBeforeMe), mine, ...bots.slice(botsBeforeMe)] };
}

/**
 * A league's draft as it stands, with bots in every other seat. None of its names is copied:
 * they may name a person, and a copy would outlive that person's account.
 */
export function planRehearsal(
  rules: LeagueRules,
  seats: readonly (Omit<MockTeam, 'name'> & { id: string })[],
  realTeams: Squads,
  random: Random,
): MockPlan {
  const standIns = botTeams(rules, [], realTeams, random);
  const teams = seats.map(({ id, loyalRealTeamId, isMine }, index) => ({
    standsInFor: id,
    loyalRealTeamId,
    isMine,
    name: isMine ? MY_TEAM_NAME : (standIns[index]?.name ?? ''),
  }));
  return { rules, teams: [...teams, ...botTeams(rules, teams, realTeams, random)] };
}
