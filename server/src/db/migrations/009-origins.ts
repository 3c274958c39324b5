import { readFile } from 'node:fs/promises';
import { STARTER_POOL_FILE } from '@fcl/server/packageFiles';
import type { Kysely } from 'kysely';
import Papa from 'papaparse';

interface Tables {
  tournaments: { id: string; kind: string };
  players: { tournamentId: string; sourceId: string | null; origin: string | null };
}

export async function up(db: Kysely<Tables>): Promise<void> {
  await db.schema.alterTable('players').addColumn('origin', 'text').execute();

  // Practice Cups were made from this list before it said who is from overseas.
  const { data: starters } = Papa.parse<{ sourceId: string; overseas: string }>(
    await readFile(STARTER_POOL_FILE, 'utf8'),
    { header: true, skipEmptyLines: true },
  );
  const practiceCups = db.selectFrom('tournaments').select('id').where('kind', '=', 'practice');
  for (const [mark, origin] of Object.entries({ Y: 'overseas', N: 'home' })) {
    const sourceIds = starters.filter(({ overseas }) => overseas === mark).map(({ sourceId }) => sourceId);
    await db
      .updateTable('players')
      .set({ origin })
      .where('tournamentId', 'in', practiceCups)
      .where('sourceId', 'in', sourceIds)
      .execute();
  }
}
