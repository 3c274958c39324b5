import { randomInt } from 'node:crypto';
import type { Actor } from '@fcl/core/draft/room';
import type { DraftSetup } from '@fcl/core/protocol/draftState';
import { id } from '@fcl/core/protocol/fields';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import { loadLeague, loadTeams, storedRulesSchema } from '@fcl/server/leagues/league';
import { notFound } from '@fcl/server/refused';
import { z } from 'zod';

const mockSeatingSchema = z.object({
  name: z.string(),
  tournamentId: id,
  rules: storedRulesSchema,
  /** In slot order. */
  teams: z.array(
    z.object({
      id,
      name: z.string(),
      userId: id.nullable(),
      loyalRealTeamId: id.nullable(),
      isInCare: z.boolean().optional(),
    }),
  ),
});
export type MockSeating = z.infer<typeof mockSeatingSchema>;

export const decodeMockSeating = decoder("mock's seats", mockSeatingSchema);

/** Who sits in a draft and under which rules: from its league or, for a mock, from its own row. */
export interface Seating extends MockSeating {
  draftId: string;
  leagueId: string | null;
  commissionerId: string;
  hasLeagueEnded?: boolean;
  poolId: string | null;
  seed: number;
  createdAt: number;
}

export const newBotSeed = () => randomInt(2 ** 31);

export async function loadSeating(db: Db, draftId: string): Promise<Seating> {
  const draft = await db.selectFrom('drafts').selectAll().where('id', '=', draftId).executeTakeFirst();
  if (!draft) throw notFound('draft');
  const { leagueId, ownerId, mockSeating, poolId, seed, createdAt } = draft;
  const seats = leagueId
    ? await loadLeagueSeats(db, leagueId)
    : { ...decodeMockSeating(String(mockSeating)), commissionerId: String(ownerId) };
  return { draftId, leagueId, poolId, seed, createdAt, ...seats };
}

async function loadLeagueSeats(db: Db, leagueId: string) {
  const { name, tournamentId, commissionerId, phase, rules } = await loadLeague(db, leagueId);
  const teams = await loadTeams(db, leagueId);
  return {
    name,
    tournamentId,
    commissionerId,
    hasLeagueEnded: phase === 'ended',
    rules,
    teams: teams.map(({ id, name, userId, loyalRealTeamId, isInCare }) => ({
      id,
      name,
      userId,
      loyalRealTeamId,
      isInCare: isInCare === 1,
    })),
  };
}

export const setupOf = ({ leagueId, rules, teams }: Seating): DraftSetup => ({
  isMock: leagueId === null,
  rules,
  seats: teams.map(({ id, userId, loyalRealTeamId, isInCare }) => ({
    id,
    isBot: userId === null,
    loyalRealTeamId,
    ...(isInCare && { isInCare }),
  })),
});

export function actorOf(
  { teams, commissionerId }: Seating,
  userId: string,
): (Actor & { teamId: string }) | undefined {
  const team = teams.find((seat) => seat.userId === userId);
  return team && { role: userId === commissionerId ? 'commissioner' : 'manager', teamId: team.id };
}

/** To outsiders a draft does not exist. */
export const NOT_SEATED = notFound('draft').refusal;

export function requireSeat(seating: Seating, userId: string) {
  const actor = actorOf(seating, userId);
  if (!actor) throw notFound('draft');
  return actor;
}

export type OwnSeat = Awaited<ReturnType<typeof loadOwnSeat>>;

export async function loadOwnSeat(db: Db, draftId: string, userId: string) {
  const seating = await loadSeating(db, draftId);
  return { seating, draftId, teamId: requireSeat(seating, userId).teamId };
}
