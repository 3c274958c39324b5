import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { scoringSpots } from '@fcl/core/rosters/periodLock';
import type { LineupSpot } from '@fcl/core/rosters/spots';
import type { Season } from '@fcl/core/scoring/season';
import type { Db } from '@fcl/server/db/database';
import { type League, loadTeams } from '@fcl/server/leagues/league';
import { loadFirstCountedMatchAt, loadPeriods } from '@fcl/server/leagues/periods';
import { selectLineupSpots } from '@fcl/server/rosters/lineups';
import { loadLockedSpans, loadSubstitutions } from '@fcl/server/rosters/periodLock';
import { LRUCache } from 'lru-cache';

const MOST_LINEUP_SPOTS_HELD = 2_000_000;

const heldByLeague = new LRUCache<string, { version: string; season: Season }>({
  max: 20_000,
  maxSize: MOST_LINEUP_SPOTS_HELD,
  sizeCalculation: ({ season }) => season.teams.reduce((size, team) => size + team.lineupSpots.length, 1),
});

/** A league's schedule and lineup history, reread only when the league's version has moved. */
export async function loadSeason(db: Db, league: League): Promise<Season> {
  // Within a transaction the version runs ahead of the changes, which may yet be rolled back.
  if (db.isTransaction) return readSeason(db, league);
  // A lock by period begins at the first counted match, which can move without the league changing.
  const lockedFrom = league.rules.lineupLock === 'period' && (await loadFirstCountedMatchAt(db, league));
  const version = `${league.version} ${lockedFrom}`;
  const held = heldByLeague.get(league.id);
  if (held?.version === version) return held.season;
  const season = await readSeason(db, league);
  heldByLeague.set(league.id, { version, season });
  return season;
}

async function readSeason(db: Db, league: League): Promise<Season> {
  const { id: leagueId, rules, draftEndedAt } = league;
  const teams = await loadTeams(db, leagueId);
  const spotsByTeam = new Map(teams.map(({ id }): [string, LineupSpot[]] => [id, []]));
  for (const { teamId, playerId, fromAt, toAt } of await selectLineupSpots(db, leagueId).execute())
    spotsByTeam.get(teamId)?.push({ playerId, fromAt, toAt });
  if (rules.lineupLock === 'period') {
    const spans = await loadLockedSpans(db, league);
    for (const [teamId, chosen] of spotsByTeam)
      spotsByTeam.set(
        teamId,
        scoringSpots(spans, { chosen, substitutions: await loadSubstitutions(db, teamId) }),
      );
  }
  return {
    teams: [...spotsByTeam].map(([id, lineupSpots]) => ({ id, lineupSpots })),
    periods: await loadPeriods(db, leagueId),
    categories: CATEGORY_IDS.filter((category) => rules.enabledCategories.includes(category)),
    weights: rules.categoryWeights,
    draftEndedAt,
  };
}
