import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { PlayingRecord, Role } from '@fcl/core/protocol/cricket';
import { readOriginMark } from '@fcl/core/tournament/origins';
import { practiceFixtures } from '@fcl/core/tournament/practiceFixtures';
import type { Context } from '@fcl/server/context';
import { flag } from '@fcl/server/db/columns';
import type { Db } from '@fcl/server/db/database';
import { STARTER_POOL_FILE } from '@fcl/server/packageFiles';
import { refreshStatus } from '@fcl/server/tournaments/changeTournament';
import Papa from 'papaparse';

type StarterPlayer = PlayingRecord &
  Record<'team' | 'shortCode' | 'name' | 'overseas' | 'sourceId', string> & { role: Role };

/** Starts a Practice Cup unless one still has matches to play or a real tournament has been loaded. */
export async function ensurePracticeCup({ db, bus, clock }: Context): Promise<void> {
  const edition = await dueEdition(db);
  if (!edition) return;
  const starters = await readStarterPool();
  const now = clock.now();
  const created = await db.transaction().execute(async (tx) => {
    // Of several processes starting together, only one gets the slug.
    const cup = await tx
      .insertInto('tournaments')
      .values({
        id: randomUUID(),
        slug: `practice-${edition}`,
        name: edition === 1 ? 'Practice Cup' : `Practice Cup ${edition}`,
        season: String(new Date(now).getUTCFullYear()),
        format: 't20',
        kind: 'practice',
        pastSeasons: 'IPL 2025 and 2026',
        status: 'upcoming',
      })
      .onConflict((conflict) => conflict.column('slug').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (cup) await fillCup(tx, cup.id, starters, now);
    return cup;
  });
  if (created) bus.publish('tournamentChanged', { tournamentId: created.id });
}

async function dueEdition(db: Db): Promise<number | null> {
  const tournaments = await db
    .selectFrom('tournaments')
    .select(({ selectFrom }) => [
      'kind',
      'status',
      selectFrom('players')
        .select('id')
        .whereRef('tournamentId', '=', 'tournaments.id')
        .limit(1)
        .as('anyPlayer'),
      selectFrom('matches')
        .select('id')
        .whereRef('tournamentId', '=', 'tournaments.id')
        .where('matches.status', 'in', ['scheduled', 'live'])
        .limit(1)
        .as('anyMatchToPlay'),
    ])
    .execute();
  const isProvidedFor = tournaments.some(({ kind, status, anyPlayer, anyMatchToPlay }) =>
    kind === 'practice' ? status !== 'ended' && anyMatchToPlay : anyPlayer,
  );
  return isProvidedFor ? null : tournaments.filter(({ kind }) => kind === 'practice').length + 1;
}

async function readStarterPool(): Promise<StarterPlayer[]> {
  return Papa.parse<StarterPlayer>(await readFile(STARTER_POOL_FILE, 'utf8'), {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: (column) => column !== 'sourceId',
  }).data;
}

async function fillCup(tx: Db, tournamentId: string, starters: StarterPlayer[], now: number): Promise<void> {
  const teamNames = new Map(starters.map(({ shortCode, team }) => [shortCode, team]));
  const teams = [...teamNames].map(([shortCode, name]) => ({
    id: randomUUID(),
    tournamentId,
    name,
    shortCode,
    hasSquadList: flag(true),
  }));
  const players = teams.flatMap((realTeam) =>
    starters
      .filter(({ shortCode }) => shortCode === realTeam.shortCode)
      .map(({ team, shortCode, name, role, overseas, sourceId, ...past }) => ({
        id: randomUUID(),
        tournamentId,
        realTeamId: realTeam.id,
        name,
        role,
        origin: readOriginMark(overseas),
        sourceId,
        past: JSON.stringify(past),
      })),
  );
  const teamIds = teams.map(({ id }) => id);
  const matches = practiceFixtures(teamIds, now).map((fixture, index) => ({
    ...fixture,
    id: randomUUID(),
    tournamentId,
    number: index + 1,
    isPlayoff: flag(fixture.isPlayoff),
    status: 'scheduled' as const,
  }));
  await tx.insertInto('realTeams').values(teams).execute();
  await tx.insertInto('players').values(players).execute();
  await tx.insertInto('matches').values(matches).execute();
  await refreshStatus(tx, tournamentId, now);
}
