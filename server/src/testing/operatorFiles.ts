import { cricsheetJson } from '@fcl/core/scorecard/testing/cricsheetJson';
import { readFixtureFile } from '@fcl/server/imports/fixtureFile';
import { importFixtures } from '@fcl/server/imports/importFixtures';
import { importMatches } from '@fcl/server/imports/importMatches';
import { importSquads } from '@fcl/server/imports/importSquads';
import { readMatchFiles } from '@fcl/server/imports/matchFiles';
import { readSquadFile } from '@fcl/server/imports/squadFile';
import { createTournament } from '@fcl/server/tournaments/manageTournaments';
import { findPlayer, loadPlayerRows } from '@fcl/server/tournaments/players';
import { loadMatches, loadTournament } from '@fcl/server/tournaments/tournament';
import { scratchFile } from './scratchFiles';
import type { TestServer } from './testServer';

export const SQUADS_CSV = `Name,Team,Role
Asha Rao,Northern Hawks,Batter
Bina Patel,Northern Hawks,Bowler
Cara Stone,Southern Stars,Wicket Keeper
Devi Naidoo,Southern Stars,
`;
export const FIXTURES_CSV = `Date (UTC),Home,Away
2026-06-01 14:00,Southern Stars,Northern Hawks
2026-06-20 14:00,TBA,TBA
`;

export const matchFile = (options?: Parameters<typeof cricsheetJson>[0], name = '100001.json') =>
  scratchFile(name, JSON.stringify(cricsheetJson(options)));

/** An empty real tournament, with short ways to import into it and to read it back. */
export async function emptyCup(server: TestServer, name = 'Harbour Cup') {
  return cupOn(server, (await createTournament(server.context, { name, season: '2026', format: 't20' })).id);
}

export function cupOn({ context, db }: TestServer, id: string) {
  return {
    id,
    importSquads: async (path: string) => importSquads(context, id, (await readSquadFile(path)).rows),
    importFixtures: async (path: string) => importFixtures(context, id, (await readFixtureFile(path)).rows),
    importMatches: async (...paths: string[]) =>
      importMatches(context, await loadTournament(db, id), await readMatchFiles(paths)),
    tournament: () => loadTournament(db, id),
    matches: () => loadMatches(db, id),
    players: () => loadPlayerRows(db, id),
    player: (name: string) => findPlayer(db, id, name),
    /** The runs that count, by player. */
    async runs() {
      const rows = await db
        .selectFrom('lines')
        .innerJoin('players', 'players.id', 'playerId')
        .select(({ fn }) => ['name', fn.sum<number>('runs').as('runs')])
        .where('tournamentId', '=', id)
        .where('runs', '>', 0)
        .groupBy('name')
        .execute();
      return Object.fromEntries(rows.map(({ name, runs }) => [name, runs]));
    },
  };
}

/** The two teams of `cricsheetJson`'s match, with its fixture and a final. */
export async function harbourCup(server: TestServer) {
  const cup = await emptyCup(server);
  await cup.importSquads(scratchFile('squads.csv', SQUADS_CSV));
  await cup.importFixtures(scratchFile('fixtures.csv', FIXTURES_CSV));
  return cup;
}
