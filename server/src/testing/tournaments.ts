import { randomUUID } from 'node:crypto';
import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { type Figures, zeroFigures } from '@fcl/core/cricket/figures';
import { type MatchFormat, roleSchema } from '@fcl/core/protocol/cricket';
import type { Scorecard } from '@fcl/core/protocol/feed';
import { DAY } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { flag } from '@fcl/server/db/columns';
import { recordScorecard } from '@fcl/server/feed/recordScorecard';
import { changeTournament } from '@fcl/server/tournaments/changeTournament';
import { loadPool } from '@fcl/server/tournaments/pool';
import { loadMatches, loadRealTeams, loadTournament } from '@fcl/server/tournaments/tournament';

interface Host {
  context: Context;
}

interface Options {
  name?: string;
  format?: MatchFormat;
  teams?: number;
  playersPerTeam?: number;
  /** Teams are indexes, 0 against 1 unless given. By default there is a match a day for 14 days from tomorrow. */
  matches?: { startAt: number; home?: number | null; away?: number | null; isPlayoff?: boolean }[];
}

export type TestTournament = Awaited<ReturnType<typeof describeTournament>>;

/** A tournament with its teams by name, its players by rank and its matches in order of play. */
export async function describeTournament({ context: { db } }: Host, tournamentId: string) {
  return {
    ...(await loadTournament(db, tournamentId)),
    realTeams: await loadRealTeams(db, tournamentId),
    players: await loadPool(db, tournamentId, { excludedRealTeamIds: [], enabledCategories: CATEGORY_IDS }),
    matches: await loadMatches(db, tournamentId),
  };
}

/** The first Practice Cup. Its matches play themselves as the clock passes them. */
export async function practiceCup(host: Host): Promise<TestTournament> {
  const { id } = await host.context.db
    .selectFrom('tournaments')
    .select('id')
    .where('slug', '=', 'practice-1')
    .executeTakeFirstOrThrow();
  return describeTournament(host, id);
}

/** A real tournament, so nothing plays by itself. "Player 1" is ranked first; ranks are dealt round the teams. */
export async function addTournament(host: Host, options: Options = {}): Promise<TestTournament> {
  const { context } = host;
  const { name = 'Test Trophy', format = 't20', teams = 4, playersPerTeam = 20 } = options;
  const tournamentId = randomUUID();
  const realTeams = Array.from({ length: teams }, (_, index) => {
    const letter = String.fromCharCode(65 + index);
    return {
      id: randomUUID(),
      tournamentId,
      name: `Team ${letter}`,
      shortCode: `T${letter}`,
      hasSquadList: flag(true),
    };
  });
  const players = realTeams.flatMap((team, teamIndex) =>
    Array.from({ length: playersPerTeam }, (_, index) => {
      const operatorRank = index * teams + teamIndex + 1;
      const role = roleSchema.options[index % roleSchema.options.length];
      return {
        id: randomUUID(),
        tournamentId,
        realTeamId: team.id,
        name: `Player ${operatorRank}`,
        role,
        operatorRank,
      };
    }),
  );
  const fixtures: NonNullable<Options['matches']> =
    options.matches ??
    Array.from({ length: 14 }, (_, day) => ({
      startAt: context.clock.now() + (day + 1) * DAY,
      home: (2 * day) % teams,
      away: (2 * day + 1) % teams,
    }));
  const matches = fixtures.map(({ startAt, home = 0, away = 1, isPlayoff = false }, index) => ({
    id: randomUUID(),
    tournamentId,
    number: index + 1,
    homeId: home === null ? null : realTeams[home]?.id,
    awayId: away === null ? null : realTeams[away]?.id,
    startAt,
    isPlayoff: flag(isPlayoff),
    status: 'scheduled' as const,
  }));

  await context.db
    .insertInto('tournaments')
    .values({
      id: tournamentId,
      slug: tournamentId,
      name,
      season: '2027',
      format,
      kind: 'real',
      status: 'upcoming',
    })
    .execute();
  await changeTournament(context, tournamentId, async (tx) => {
    await tx.insertInto('realTeams').values(realTeams).execute();
    await tx.insertInto('players').values(players).execute();
    if (matches.length > 0) await tx.insertInto('matches').values(matches).execute();
  });
  return describeTournament(host, tournamentId);
}

let lastRevision = 0;

/** Sends a match's whole scorecard so far. Figures left out are zero, and the innings is the first. */
export async function playMatch(
  { context }: Host,
  matchId: string,
  lines: (Partial<Figures> & { playerId: string; innings?: number })[],
  status: Scorecard['status'] = 'done',
): Promise<void> {
  await recordScorecard(context, matchId, {
    status,
    revision: ++lastRevision,
    lines: lines.map((line) => ({ ...zeroFigures(), innings: 1, ...line })),
  });
}
