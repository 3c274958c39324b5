import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import type { LineupSpot } from '@fcl/core/rosters/spots';
import type { Season } from '@fcl/core/scoring/season';
import type { Db } from '@fcl/server/db/database';
import { type League, loadTeams } from '@fcl/server/leagues/league';
import { loadPeriods } from '@fcl/server/leagues/periods';
import { selectLineupSpots } from '@fcl/server/rosters/lineups';
import { LRUCache } from 'lru-cache';

const MOST_LINEUP_SPOTS_HELD = 2_000_000;

const heldByLeague = new LRUCache<string, { version: number; season: Season }>({
  max: 20_000,
  maxSize: MOST_LINEUP_SPOTS_HELD,
  sizeCalculation: ({ season }) => season.teams.reduce((size, team) => size + team.lineupSpots.length, 1),
});

/** A league's schedule and lineup history, reread only when the league's version has moved. */
export async function loadSeason(db: Db, league: League): Promise<Season> {
  // Within a transaction the version runs ahead of the changes, which may yet be rolled back.
  if (db.isTransaction) return readSeason(db, league);
  const held = heldByLeague.get(league.id);
  if (held?.version === league.version) return held.season;
  const season = await readSeason(db, league);
  heldByLeague.set(league.id, { version: league.version, season });
  return season;
}

async function readSeason(db: Db, { id: leagueId, rules, draftEndedAt }: League): Promise<Season> {
  const teams = await loadTeams(db, leagueId);
  const spotsByTeam = new Map(teams.map(({ id }): [string, LineupSpot[]] => [id, []]));
  for (const { teamId, playerId, fromAt, toAt } of await selectLineupSpots(db, leagueId).execute())
    spotsByTeam.get(teamId)?.push({ playerId, fromAt, toAt });
  return {
    teams: [...spotsByTeam].map(([id, lineupSpots]) => ({ id, lineupSpots })),
    periods: await loadPeriods(db, leagueId),
    categories: CATEGORY_IDS.filter((category) => rules.enabledCategories.includes(category)),
    draftEndedAt,
  };
}
