import { DAY, HOUR } from '@fcl/core/time';
import { harbourCup } from '@fcl/server/testing/operatorFiles';
import { batted, pointsBySlot, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, describeTournament, playMatch } from '@fcl/server/testing/tournaments';
import { endTournament } from '@fcl/server/tournaments/manageTournaments';
import { moveMatch, voidMatch } from '@fcl/server/tournaments/matchEdits';
import { findPlayer } from '@fcl/server/tournaments/players';
import { findMatch, loadTournament } from '@fcl/server/tournaments/tournament';
import { expect } from 'vitest';
import { ANY_TOURNAMENT, chooseToEnd, chooseTournament, OWN_TOURNAMENT } from './chooseTournament';
import { editPlayer } from './playerEdits';
import { removePlayer } from './removePlayer';

test('a tournament goes live at its first match, and ends a week after its last result', async ({
  server,
}) => {
  const { id, matches } = await addTournament(server, { matches: [{ startAt: TEST_START + DAY }] });
  const statusAfter = async (ms) => {
    await server.advance(ms);
    return (await loadTournament(server.db, id)).status;
  };
  expect([await statusAfter(DAY - 1), await statusAfter(1)]).toEqual(['upcoming', 'live']);
  await server.advance(3 * HOUR);
  await playMatch(server, matches[0].id, []);
  expect([await statusAfter(7 * DAY - 1), await statusAfter(1)]).toEqual(['live', 'ended']);
});

test('a tournament that the operator ends stays ended, whatever arrives', async ({ server }) => {
  const { id, matches } = await addTournament(server);
  await endTournament(server.context, id);
  await playMatch(server, matches[0].id, [], 'live');
  await server.advance(DAY);
  expect((await loadTournament(server.db, id)).status).toBe('ended');
});

test('a command picks the tournament by itself only when one is possible', async ({ server }) => {
  const choose = async (reference, need = ANY_TOURNAMENT) =>
    (await chooseTournament(server.db, reference, need)).name;
  expect(await choose()).toBe('Practice Cup');
  await expect(choose(undefined, OWN_TOURNAMENT)).rejects.toThrow('fcl tournament create');
  const trophy = await addTournament(server);
  expect(await choose()).toBe('Test Trophy');
  await harbourCup(server);
  await expect(choose()).rejects.toThrow('--tournament harbour-cup-2026');
  expect(await choose('test trophy')).toBe('Test Trophy');
  await endTournament(server.context, trophy.id);
  expect(await choose()).toBe('Harbour Cup');
});

test('a tournament with leagues is ended only by name', async ({ server }) => {
  const { tournament } = await setUpSeason(server);
  await expect(chooseToEnd(server.db)).rejects.toThrow('That would end 1 league for good.');
  expect(await chooseToEnd(server.db, tournament.slug)).toMatchObject({ id: tournament.id });
});

test('a voided match leaves the standings, and only then can it move ahead', async ({ server }) => {
  const season = await setUpSeason(server, { rules: { enabledCategories: ['runs'] } });
  const match = () => findMatch(server.db, season.tournament.id, '1');
  const later = TEST_START + 3 * DAY + HOUR;
  await server.advance(DAY + HOUR);
  await playMatch(server, (await match()).id, [batted(season.managers[0].playerIds[0], 30)]);
  expect(await pointsBySlot(season)).toEqual([4, 2, 2, 2]);
  await expect(moveMatch(server.context, await match(), later)).rejects.toThrow('fcl match void 1');

  await voidMatch(server.context, await match());
  await moveMatch(server.context, await match(), later);
  expect(await pointsBySlot(season)).toEqual([0, 0, 0, 0]);
  expect(await match()).toMatchObject({ status: 'scheduled', startAt: later });
});

test('an edit shows in the pool, and only a player whom nobody relies on can be removed', async ({
  server,
}) => {
  const { tournament } = await setUpSeason(server);
  const player = (name) => findPlayer(server.db, tournament.id, name);
  await expect(player('Player')).rejects.toThrow('could be several players');
  await expect(removePlayer(server.context, await player('Player 1'))).rejects.toThrow(
    'a league has signed them',
  );
  await removePlayer(server.context, await player('Player 80'));
  await editPlayer(server.context, await player('Player 1'), { name: 'Asha Rao', team: 'TB', role: 'wk' });

  const { players, realTeams } = await describeTournament(server, tournament.id);
  expect(players).toHaveLength(79);
  expect(players[0]).toMatchObject({ name: 'Asha Rao', realTeamId: realTeams[1].id, role: 'wk' });
});
