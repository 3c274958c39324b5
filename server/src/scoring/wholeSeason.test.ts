import { putLineup } from '@fcl/core/protocol/rosters';
import { seededRandom, shuffled } from '@fcl/core/random';
import { DAY } from '@fcl/core/time';
import { importMatches } from '@fcl/server/imports/importMatches';
import { readMatchFiles } from '@fcl/server/imports/matchFiles';
import { tournamentOfFiles } from '@fcl/server/imports/tournamentOfFiles';
import { loadLeague } from '@fcl/server/leagues/league';
import { shiftTournament } from '@fcl/server/practice/shiftTournament';
import { referenceStandings } from '@fcl/server/testing/referenceStandings';
import { pointsBySlot, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { hasSharedData, sharedData } from '@fcl/server/testing/sharedData';
import { describeTournament } from '@fcl/server/testing/tournaments';
import { describe, expect } from 'vitest';

async function replayOf(server, archive) {
  const files = await readMatchFiles([sharedData(`cricsheet/${archive}.zip`)]);
  const { tournament } = await tournamentOfFiles(server.context, files);
  await importMatches(server.context, tournament, files);
  await shiftTournament(server.context, tournament.id, server.clock.now() + DAY);
  return describeTournament(server, tournament.id);
}

/** Before each match day, some managers pick a new lineup. Gives each match's start and lineups, by Cricsheet's ids. */
async function playSeason(server, { tournament, managers, rules, leagueId }) {
  const random = seededRandom(1);
  const players = await server.db.selectFrom('players').select(['id', 'sourceId']).execute();
  const sourceIdOf = (playerId) => players.find(({ id }) => id === playerId).sourceId;
  const lineups = managers.map(({ playerIds }) => playerIds.slice(0, rules.starters));
  const played = [];

  for (const { sourceId, startAt } of tournament.matches) {
    if (startAt > server.clock.now()) {
      await server.advance(startAt - 1 - server.clock.now());
      for (const [index, { call, teamId, playerIds }] of managers.entries()) {
        if (random() > 0.4) continue;
        lineups[index] = shuffled(playerIds, random).slice(0, rules.starters);
        await call(putLineup, { params: { leagueId, teamId }, body: { starterIds: lineups[index] } });
      }
      server.clock.advance(1);
    }
    played.push({ sourceId, startAt, lineups: lineups.map((lineup) => lineup.map(sourceIdOf)) });
  }
  await server.advance(7 * DAY);
  return played;
}

describe.skipIf(!hasSharedData)('a whole season ends with the standings of a separate calculation', () => {
  test.for([
    { archive: 'ipl-2025', managers: 10, rules: { rosterSize: 15, starters: 11 } },
    { archive: 'test-eng-ind-2025', managers: 4, rules: { rosterSize: 6, starters: 5 } },
  ])('$managers teams on $archive', { timeout: 180_000 }, async ({ archive, ...league }, { server }) => {
    const season = await setUpSeason(server, { ...league, tournament: await replayOf(server, archive) });
    const played = await playSeason(server, season);

    const expected = referenceStandings(archive, season.periods, played);
    expect(new Set(expected).size).toBeGreaterThan(2);
    expect(await pointsBySlot(season)).toEqual(expected);
    expect((await loadLeague(server.db, season.id)).phase).toBe('ended');
  });
});
