import { type LeagueRules, leagueRulesSchema } from '@fcl/core/protocol/leagueRules';
import type { LeagueTopic } from '@fcl/core/protocol/leagueTopics';
import { schedulePlanSchema } from '@fcl/core/protocol/schedule';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { LeagueTables } from '@fcl/server/db/tables/leagues';
import { findById } from '@fcl/server/findById';
import { notFound } from '@fcl/server/refused';
import type { Selectable, Updateable } from 'kysely';
import { z } from 'zod';

type LeagueRow = Selectable<LeagueTables['leagues']>;
export type League = Omit<LeagueRow, 'rules'> & { rules: LeagueRules };
export type Team = Selectable<LeagueTables['teams']>;

// The zone was checked when it was saved, and asking Intl again would cost more than the query.
export const storedRulesSchema = leagueRulesSchema.extend({ timeZone: z.string() });
export const decodeRules = decoder('league rules', storedRulesSchema);
const decodeSchedulePlan = decoder('schedule plan', schedulePlanSchema);

export function parseLeague(row: LeagueRow | undefined): League {
  if (!row) throw notFound('league');
  return { ...row, rules: decodeRules(row.rules) };
}

export async function loadLeague(db: Db, leagueId: string): Promise<League> {
  return parseLeague(
    await db.selectFrom('leagues').selectAll().where('id', '=', leagueId).executeTakeFirst(),
  );
}

export function loadTeams(db: Db, leagueId: string): Promise<Team[]> {
  return db.selectFrom('teams').selectAll().where('leagueId', '=', leagueId).orderBy('draftSlot').execute();
}

export async function loadTeam(db: Db, leagueId: string, teamId: string): Promise<Team> {
  return findById(await loadTeams(db, leagueId), teamId, 'team');
}

export async function loadDraftId(db: Db, leagueId: string): Promise<string> {
  const draft = await db
    .selectFrom('drafts')
    .select('id')
    .where('leagueId', '=', leagueId)
    .executeTakeFirstOrThrow(() => notFound('league'));
  return draft.id;
}

export const schedulePlanOf = ({ schedulePlan }: League) =>
  schedulePlan === null ? null : decodeSchedulePlan(schedulePlan);

export async function updateLeague(
  tx: Db,
  leagueId: string,
  columns: Updateable<LeagueTables['leagues']>,
): Promise<void> {
  await tx.updateTable('leagues').set(columns).where('id', '=', leagueId).execute();
}

export async function updateTeam(tx: Db, teamId: string, columns: Partial<Team>): Promise<void> {
  await tx.updateTable('teams').set(columns).where('id', '=', teamId).execute();
}

/** Updating the league's row first makes its transactions take turns, on either database. */
export async function lockLeague(
  tx: Db,
  leagueId: string,
  { isSecret, changedAt }: { isSecret?: boolean; changedAt?: number } = {},
): Promise<League> {
  return parseLeague(
    await tx
      .updateTable('leagues')
      .set((eb) => ({ version: eb('version', '+', isSecret ? 0 : 1), changedAt }))
      .where('id', '=', leagueId)
      .returningAll()
      .executeTakeFirst(),
  );
}

/**
 * Does whatever has fallen due, runs `change` alone on the league, then tells open screens which topics to read again.
 * A change with none is secret. Inside it, query only through `tx`.
 */
export async function changeLeague<Result>(
  context: Context,
  leagueId: string,
  change: (tx: Db, league: League, now: number) => Promise<Result>,
  topics: LeagueTopic[] = ['league'],
): Promise<Result> {
  const { db, bus, clock } = context;
  const isSecret = topics.length === 0;
  await context.catchUp({ leagueId });
  const result = await db
    .transaction()
    .execute(async (tx) =>
      change(tx, await lockLeague(tx, leagueId, { isSecret, changedAt: clock.now() }), clock.now()),
    );
  if (!isSecret) bus.publish('leagueChanged', { leagueId, topics });
  return result;
}
