import { getDraftPool, putInstructions } from '@fcl/core/protocol/draftRoom';
import { getLeaguePlayers } from '@fcl/core/protocol/rosters';
import { setUpLobby } from '@fcl/server/testing/drafts';
import { editSettings } from '@fcl/server/testing/leagues';
import { test } from '@fcl/server/testing/serverTest';
import { addTournament } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

test('a franchise excluded after its star was queued leaves the pool, and no auto-pick takes its players', async ({
  server,
}) => {
  const { id: tournamentId, players } = await addTournament(server);
  const [star] = players;
  const included = players.filter((player) => player.realTeamId !== star.realTeamId).map(({ id }) => id);
  const draft = await setUpLobby(server, { tournamentId, rules: { rosterSize: 3, starters: 2 } });
  const { league, params } = draft;
  const queue = [star.id, included[20]];
  await league.commissioner.call(putInstructions, { params, body: { queue, ceilings: [], matchLimits: [] } });

  await editSettings(league, { excludedRealTeamIds: [star.realTeamId] });
  await draft.start();
  for (let pick = 0; pick < 12; pick++) await draft.expire();

  expect(draft.state().picks.map((pick) => pick.playerId)).toEqual([included[20], ...included.slice(0, 11)]);
  const pool = await league.commissioner.call(getDraftPool, { params });
  const listed = await league.commissioner.call(getLeaguePlayers, { params: league.params });
  for (const players of [pool, listed])
    expect(players.map(({ id }) => id).sort()).toEqual(included.toSorted());
});
