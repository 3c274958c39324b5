import { resolve } from 'node:path';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { SourceRow } from '@fcl/server/db/tables/sources';
import { statOf } from '@fcl/server/imports/files';
import type { InferResult } from 'kysely';
import { z } from 'zod';

const MAX_SOURCES = 10;
const MAX_LOCATION_LENGTH = 2000;

const optionsSchema = z.object({
  competition: z.array(z.string()).optional(),
  column: z.record(z.string(), z.string()).optional(),
  match: z.string().optional(),
});
export type SourceOptions = z.infer<typeof optionsSchema>;
export const decodeOptions = decoder("source's options", optionsSchema);

/** What has been recorded already, so that it is neither fetched nor read again. */
const seenSchema = z.object({
  /** The tournament as it then was. With other teams or fixtures, the same files may hold more for it. */
  outline: z.string().optional(),
  etag: z.string().optional(),
  lastModified: z.string().optional(),
  stamps: z.record(z.string(), z.string()).default({}),
});
export type Seen = z.infer<typeof seenSchema>;
export const decodeSeen = decoder("source's files", seenSchema);

export const isAddress = (location: string) => /^[a-z][a-z\d+.-]+:\/\//i.test(location);
/** The server may run in another folder than the command. */
const locationOf = (typed: string) => (isAddress(typed) ? typed : resolve(typed));

export const sourceKey = ({ tournamentId, location }: Pick<SourceRow, 'tournamentId' | 'location'>) => ({
  tournamentId,
  location,
});

export type Source = InferResult<ReturnType<typeof selectSources>>[number];

export const selectSources = (db: Db) =>
  db
    .selectFrom('sources')
    .innerJoin('tournaments', 'tournaments.id', 'sources.tournamentId')
    .selectAll('sources')
    .select(['name', 'season', 'slug', 'format', 'endAt', 'isEndedByOperator'])
    .orderBy('slug')
    .orderBy('location');

/** Stores a source. Given again, it takes the new options and is read afresh. */
export async function addSource(
  { db, clock }: Context,
  tournamentId: string,
  typed: string,
  options: SourceOptions = {},
): Promise<SourceRow> {
  const location = locationOf(typed);
  await requireUsable(location);
  const others = await selectSources(db)
    .where('tournamentId', '=', tournamentId)
    .where('location', '!=', location)
    .execute();
  if (others.length >= MAX_SOURCES)
    throw new Error(`A tournament can follow ${MAX_SOURCES} sources. Stop one with "fcl follow --stop".`);
  const fresh = { options: JSON.stringify(optionsSchema.parse(options)), seen: '{}', addedAt: clock.now() };
  return db
    .insertInto('sources')
    .values({ tournamentId, location, ...fresh })
    .onConflict((conflict) => conflict.columns(['tournamentId', 'location']).doUpdateSet(fresh))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function requireUsable(location: string): Promise<void> {
  if (location.length > MAX_LOCATION_LENGTH)
    throw new Error(`That is longer than the limit of ${MAX_LOCATION_LENGTH} characters.`);
  if (!isAddress(location)) return void (await statOf(location));
  const url = URL.canParse(location) ? new URL(location) : null;
  if (!url || !['http:', 'https:'].includes(url.protocol))
    throw new Error('Give an address that starts with https:// or http://, or a folder.');
  if (url.username || url.password)
    throw new Error('An address with a login cannot be followed. Use a published link.');
}

/** Stops following one source, or all of a tournament's. Gives their locations. */
export async function removeSources(db: Db, tournamentId: string, typed?: string): Promise<string[]> {
  const removed = await db
    .deleteFrom('sources')
    .where((eb) => eb.and({ tournamentId, ...(typed && { location: locationOf(typed) }) }))
    .returning('location')
    .execute();
  return removed.map(({ location }) => location);
}
