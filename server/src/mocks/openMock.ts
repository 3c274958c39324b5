import { randomUUID } from 'node:crypto';
import { anotherMockRefusal, mockToReplace } from '@fcl/core/mocks/mockLimit';
import type { MockPlan } from '@fcl/core/mocks/planMock';
import type { StoredInstructions } from '@fcl/core/protocol/draftInstructions';
import { createMockDraft, deleteMockDraft } from '@fcl/server/drafts/mockDrafts';
import { newBotSeed } from '@fcl/server/drafts/seating';
import { changeInstructions } from '@fcl/server/leagues/instructions';
import { enforce } from '@fcl/server/refused';
import { lockUser } from '@fcl/server/sessions/lockUser';
import { loadPool } from '@fcl/server/tournaments/pool';
import { loadTournament } from '@fcl/server/tournaments/tournament';
import type { FastifyInstance } from 'fastify';
import { countMocks, loadMocks } from './loadMocks';

interface Opening extends MockPlan {
  userId: string;
  tournamentId: string;
  rehearsal?: { leagueId: string; instructions: StoredInstructions };
}

/** Stores a mock and starts it. */
export async function openMock(app: FastifyInstance, { userId, teams, rehearsal, ...draft }: Opening) {
  const { db, clock } = app.context;
  const tournament = await loadTournament(db, draft.tournamentId);
  const pool = await loadPool(db, draft.tournamentId, draft.rules);
  const replaced = mockToReplace(await loadMocks(db, userId));
  if (replaced) await deleteMockDraft(app.context, replaced.draftId);

  const teamId = randomUUID();
  const seats = teams.map(({ name, loyalRealTeamId, isMine }) => ({
    name,
    loyalRealTeamId,
    ...(isMine ? { id: teamId, userId } : { id: randomUUID(), userId: null }),
  }));
  const retentions = seats.flatMap(({ id }, index) =>
    draft.rules.retentions
      .filter((retention) => retention.teamId === teams[index]?.standsInFor)
      .map((retention) => ({ ...retention, teamId: id })),
  );
  const draftId = await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    enforce(anotherMockRefusal(await countMocks(tx, userId)));
    const id = await createMockDraft(tx, {
      ...draft,
      rules: { ...draft.rules, retentions },
      name: `${tournament.name} ${rehearsal ? 'rehearsal' : 'mock'}`,
      teams: seats,
      ownerId: userId,
      pool,
      seed: newBotSeed(),
      now: clock.now(),
    });
    await tx
      .insertInto('mocks')
      .values({ draftId: id, rehearsedLeagueId: rehearsal?.leagueId ?? null, isKept: 0 })
      .execute();
    if (rehearsal) await changeInstructions(tx, { draftId: id, teamId }, () => rehearsal.instructions);
    return id;
  });
  await app.rooms.start(draftId, userId);
  return { draftId };
}
