import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { defaultRules } from '@fcl/core/league/newLeague';
import { DEFAULT_PLAN, planPeriods } from '@fcl/core/league/planPeriods';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { type Random, seededRandom, shuffled } from '@fcl/core/random';
import { defaultLineup } from '@fcl/core/rosters/lineup';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { fixturesKeyOf, savePeriods } from '@fcl/server/leagues/periods';
import { type DraftedPlayer, fillRosters } from '@fcl/server/phases/fillRosters';
import { unusedInviteCode } from '@fcl/server/setup/invites';
import { newLeagueForm } from './leagues';
import { dealPlayers } from './seasons';
import type { TestTournament } from './tournaments';

interface Options {
  leagues: number;
  /** The managers of the nth league, commissioner first. Further seats are unmanaged. */
  managerIdsOf: (leagueIndex: number) => string[];
  /** By default ten teams of 15, with 11 starting. */
  rules?: Partial<LeagueRules>;
  /** By default just before the first match. */
  draftEndedAt?: number;
  /** How many of each team's starters have since given way to a reserve. */
  swapsPerTeam?: number;
}

const LEAGUES_PER_COMMIT = 100;
/** A server that is waiting for SQLite's write lock tries again every 100 ms. */
const GAP_MS = 120;

/** Many leagues in season, each with squads of its own, written straight to the database. For benchmarks. */
export async function seedSeasons(context: Context, tournament: TestTournament, options: Options) {
  const { id: tournamentId, matches, realTeams, players } = tournament;
  const { draftEndedAt = matches[0]!.startAt - 1, swapsPerTeam = 0 } = options;
  const form = { ...newLeagueForm({ context }, tournamentId), teamCount: 10, draftAt: draftEndedAt };
  const rules = { ...defaultRules(form, realTeams), rosterSize: 15, starters: 11, ...options.rules };
  const periods = planPeriods(DEFAULT_PLAN, [], { matches, timeZone: rules.timeZone, now: draftEndedAt });
  const shared = { tournamentId, rules: JSON.stringify(rules), fixturesKey: fixturesKeyOf(matches) };
  const random = seededRandom(1);

  async function seedLeague(tx: Db, index: number) {
    const leagueId = randomUUID();
    const managerIds = options.managerIdsOf(index);
    const teams = Array.from({ length: rules.teamCount }, (_, seat) => ({
      id: randomUUID(),
      leagueId,
      userId: managerIds[seat] ?? null,
      name: `Team ${seat + 1}`,
      draftSlot: seat + 1,
      joinedAt: draftEndedAt,
    }));
    const teamIds = teams.map(({ id }) => id);
    const pool = shuffled(players, random);
    const picks = dealPlayers(pool, teamIds, rules.rosterSize);
    await tx
      .insertInto('leagues')
      .values({
        ...shared,
        id: leagueId,
        commissionerId: managerIds[0]!,
        name: `League ${index + 1}`,
        inviteCode: await unusedInviteCode(tx),
        phase: 'drafting',
        createdAt: draftEndedAt,
      })
      .execute();
    await tx.insertInto('drafts').values({ id: randomUUID(), leagueId, createdAt: draftEndedAt }).execute();
    await tx.insertInto('teams').values(teams).execute();
    await savePeriods(tx, leagueId, periods);
    await fillRosters(tx, { id: leagueId, rules }, picks, draftEndedAt);
    const squads = teamIds.map((teamId) => picks.filter((pick) => pick.teamId === teamId));
    const swappedAt = draftEndedAt + Math.floor(random() * (context.clock.now() - draftEndedAt));
    const swaps = squads.flatMap((squad) =>
      chooseSwaps(squad, rules.starters, random).slice(0, swapsPerTeam),
    );
    if (swaps.length > 0) await writeSwaps(tx, swaps, swappedAt);
    return {
      leagueId,
      teams: squads.map((squad) => ({
        teamId: squad[0]!.teamId,
        playerIds: squad.map(({ playerId }) => playerId),
      })),
      freeAgentIds: pool.slice(picks.length).map(({ id }) => id),
    };
  }

  const seeded: Awaited<ReturnType<typeof seedLeague>>[] = [];
  while (seeded.length < options.leagues) {
    const until = Math.min(seeded.length + LEAGUES_PER_COMMIT, options.leagues);
    await context.db.transaction().execute(async (tx) => {
      while (seeded.length < until) seeded.push(await seedLeague(tx, seeded.length));
    });
    await setTimeout(GAP_MS);
  }
  return seeded;
}

function chooseSwaps(squad: DraftedPlayer[], starters: number, random: Random) {
  const starterIds = shuffled(defaultLineup(squad, starters), random);
  return squad
    .filter(({ playerId }) => !starterIds.includes(playerId))
    .slice(0, starters)
    .map(({ teamId, playerId }, index) => ({ teamId, playerId, benchedId: starterIds[index]! }));
}

async function writeSwaps(tx: Db, swaps: ReturnType<typeof chooseSwaps>, at: number) {
  await tx
    .updateTable('lineupSpots')
    .set({ toAt: at })
    .where('teamId', 'in', [...new Set(swaps.map(({ teamId }) => teamId))])
    .where(
      'playerId',
      'in',
      swaps.map(({ benchedId }) => benchedId),
    )
    .execute();
  await tx
    .insertInto('lineupSpots')
    .values(
      swaps.map(({ teamId, playerId }) => ({ id: `${teamId}:${playerId}`, teamId, playerId, fromAt: at })),
    )
    .execute();
}
