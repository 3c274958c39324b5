// Run with `npx tsx scripts/keepRelease.ts` at each release. It keeps a small database, its backup, and what
// the server read from it, for server/src/db/releases.test.ts.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { makeBigScreenLink } from '@fcl/core/protocol/bigScreen';
import { putInstructions } from '@fcl/core/protocol/draftRoom';
import { skipMock, startMock } from '@fcl/core/protocol/mocks';
import { NO_SQUAD_RULES } from '@fcl/core/protocol/rules/squadRules';
import { acceptTrade, proposeTrade, voteOnTrade } from '@fcl/core/protocol/trades';
import { placeClaim } from '@fcl/core/protocol/waivers';
import { DAY, HOUR } from '@fcl/core/time';
import { backUp } from '@fcl/server/backup/backUp';
import { setUpLot } from '@fcl/server/testing/drafts';
import { readAnswers, releaseFiles } from '@fcl/server/testing/releases';
import { startTestServer } from '@fcl/server/testing/testServer';
import { describeTournament, playMatch } from '@fcl/server/testing/tournaments';
import manifest from '../package.json' with { type: 'json' };

const dataDir = mkdtempSync(join(tmpdir(), 'fcl-release-'));
const server = await startTestServer({ env: { FCL_DATA_DIR: dataDir } });
const squadRules = { ...NO_SQUAD_RULES, mostOverseas: 2 };
const draft = await setUpLot(server, {
  rules: { rosterSize: 3, starters: 2, raises: 'stepped', squadRules, categoryWeights: { wickets: 2 } },
});
const { leagueId, tournamentId, commissioner: me } = draft.league;
const { players, matches } = await describeTournament(server, tournamentId);
const squadOf = (slot: number) =>
  draft
    .state()
    .picks.filter(({ teamId }) => teamId === draft.teamId(slot))
    .map(({ playerId }) => playerId);

async function finishAuction() {
  const unwanted = { playerId: players.at(-1)!.id, amount: 5 };
  const body = {
    queue: [players[5]!.id],
    ceilings: [{ ...unwanted, raiseTo: 9 }],
    matchLimits: [unwanted],
    nominateFromQueue: true,
  };
  await me.call(putInstructions, { params: draft.params, body });
  await draft.act(2, { type: 'bid', amount: 120 });
  await draft.act(4, { type: 'pass' });
  await draft.expire();
  await draft.act(3, { type: 'match' });
  while (draft.state().picks.length < 2) await draft.expire();
  for (const type of ['pause', 'revert', 'resume'] as const) await draft.act(1, { type });
  for (const type of ['pause', 'call'] as const) await draft.act(1, { type });
  const sale = { teamId: draft.teamId(4), playerId: draft.bestAvailable().id, price: 30, viaRtm: false };
  await draft.act(1, { type: 'record', sale });
  await draft.act(1, { type: 'correct', pickNo: 2, sale: { ...sale, price: 35 } });
  await draft.act(1, { type: 'resume' });
  await me.call(makeBigScreenLink, { params: { leagueId } });
  while (draft.state().status !== 'done') await draft.expire();
}

async function playTwoDays() {
  const claim = (index: number) =>
    me.call(placeClaim, {
      body: { leagueId, addPlayerId: players[40 + index]!.id, dropPlayerId: squadOf(1)[index], bid: 12 },
    });
  await claim(0);
  const offer = {
    leagueId,
    toTeamId: draft.teamId(2),
    give: squadOf(1).slice(2),
    get: squadOf(2).slice(0, 1),
  };
  const { id } = await me.call(proposeTrade, { body: offer });
  await draft.manager(2).call(acceptTrade, { params: { id }, body: {} });
  await draft.manager(3).call(voteOnTrade, { params: { id }, body: { veto: true } });
  const lines = players
    .slice(0, 20)
    .map(({ id: playerId, rank }) => ({ playerId, runs: 7 * rank, ballsFaced: 40 }));
  for (const match of matches.slice(0, 2)) {
    await server.advance(DAY);
    await playMatch(server, match.id, lines);
    await server.advance(HOUR);
  }
  await claim(1);
}

await finishAuction();
await playTwoDays();
const mock = await me.call(startMock, {
  body: { tournamentId, draftType: 'snake', slot: 1, loyalRealTeamId: null },
});
await me.call(skipMock, { params: mock, body: { to: 'end' } });

const leagueParts = [
  'standings',
  'big-screen',
  'matchups',
  'activity',
  'trades',
  'waivers',
  `teams/${me.teamId}/squad`,
  `players/${squadOf(1)[0]}`,
];
const answers = await readAnswers(server.url, me.token, [
  ...[
    '/me',
    '/mocks',
    `/tournaments/${tournamentId}`,
    `/leagues/${leagueId}`,
    `/drafts/${mock.draftId}/state`,
  ],
  ...['state', 'pool', 'instructions', 'rulings'].map((part) => `/drafts/${draft.draftId}/${part}`),
  ...leagueParts.map((part) => `/leagues/${leagueId}/${part}`),
]);
await server.close();

const files = releaseFiles(manifest.version);
const neverOverwrite = { flag: 'wx' };
writeFileSync(files.database, gzipSync(readFileSync(join(dataDir, 'fcl.sqlite'))), neverOverwrite);
writeFileSync(
  files.reading,
  gzipSync(JSON.stringify({ now: server.clock.now(), token: me.token, answers })),
  neverOverwrite,
);
await backUp(server.context.settings, files.backup);
rmSync(dataDir, { recursive: true });
