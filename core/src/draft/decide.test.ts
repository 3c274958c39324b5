import { draftEventSchema } from '@fcl/core/protocol/draftEvents';
import { draftStateSchema } from '@fcl/core/protocol/draftState';
import { sumOf } from '@fcl/core/statistics';
import { expect, test } from 'vitest';
import { availablePlayers, holdingsOf, squadOf } from './availablePlayers';
import { evolve } from './evolve';
import { NEW_DRAFT } from './lobby';
import { maximumBid } from './teams';
import { forAnyDraft } from './testing/anyDraft';

test('no player is ever owned twice, or auctioned while owned', () => {
  forAnyDraft({
    afterEachStep(state) {
      const playerIds = [...holdingsOf(state).map(({ playerId }) => playerId), state.lot?.playerId];
      expect(new Set(playerIds).size).toBe(playerIds.length);
    },
  });
});

test('budgets, spots and cards are conserved through any reverts', () => {
  let revertedMatches = 0;
  forAnyDraft({
    afterEachStep({ teams, picks, rules }) {
      for (const team of teams) {
        const own = holdingsOf({ picks, rules }).filter(({ teamId }) => teamId === team.id);
        const cardsUsed = own.filter(
          (held) => held.viaRtm ?? (rules.retentionsUseRtm && held.price !== null),
        ).length;
        expect(team.budget + sumOf(own.map(({ price }) => price ?? 0))).toBe(999);
        expect(team.openSpots + own.length).toBe(rules.rosterSize);
        expect(team.rtmLeft + cardsUsed).toBe(rules.draftType === 'auction' ? rules.rtmCards : 0);
        expect(
          Math.min(team.rtmLeft, team.openSpots, maximumBid(team) - Math.sign(team.openSpots)),
        ).toBeGreaterThanOrEqual(0);
      }
    },
    atTheEnd: ({ log }) =>
      (revertedMatches += log.filter(({ undone }) => undone?.some(({ viaRtm }) => viaRtm)).length),
  });
  expect(revertedMatches).toBeGreaterThan(0);
});

test('left to itself, every draft ends with full rosters', () => {
  forAnyDraft({
    atTheEnd(table) {
      table.attempt('A', 'resume');
      const { status, teams } = table.playOut();
      expect([status, ...teams.map(({ openSpots }) => openSpots)]).toEqual(['done', 0, 0, 0, 0]);
    },
  });
});

test('replaying the log, as it travels, gives the live state', () => {
  forAnyDraft({
    atTheEnd({ log, state }) {
      const received = JSON.parse(JSON.stringify(log)).map((event) => draftEventSchema.parse(event));
      expect(received).toEqual(log);
      expect(received.reduce(evolve, NEW_DRAFT)).toEqual(draftStateSchema.parse(state));
    },
  });
});

test('the random drafts hold the commissioner’s every act, and no event holds an instruction', () => {
  const types = new Set();
  forAnyDraft({
    atTheEnd({ log }) {
      for (const { type, playedFor } of log) types.add(type).add(playedFor && 'playedFor');
      expect(JSON.stringify(log)).not.toMatch(/queue|ceiling|limit|setAt/i);
    },
  });
  const nightly = ['playedFor', 'seatChanged', 'called', 'picksAdded', 'corrected', 'playersAdded'];
  expect([...types]).toEqual(expect.arrayContaining(nightly));
});

/** The ruling, counted afresh: no most is passed, and the spots left can reach every least. */
function isWithinRules({ squadRules, rosterSize }, squad) {
  const count = (isOfKind) => squad.filter(isOfKind).length;
  const roles = Object.entries(squadRules.roles).map(([role, limit]) => ({
    ...limit,
    have: count((player) => player.role === role),
  }));
  return (
    count(({ origin }) => origin === 'overseas') <= (squadRules.mostOverseas ?? Infinity) &&
    squad.every(
      (one) =>
        count(({ realTeamId }) => realTeamId === one.realTeamId) <=
        (squadRules.mostFromFranchise ?? Infinity),
    ) &&
    roles.every(({ have, most }) => have <= (most ?? Infinity)) &&
    sumOf(roles.map(({ have, least }) => Math.max(0, least - have))) <= rosterSize - squad.length
  );
}

test('a squad leaves the rules only when no player left would have kept it within them', () => {
  const seen = { lapses: 0, barredLots: 0, retentions: 0 };
  function check(state, pool, { teamId, playerId }) {
    const squad = squadOf(state, pool, teamId);
    const isLegal = (player) => isWithinRules(state.rules, [...squad, player]);
    if (!isWithinRules(state.rules, squad) || isLegal(pool.byId.get(playerId))) return;
    expect(
      availablePlayers(state, pool)
        .filter(({ id }) => !id.startsWith('late'))
        .some(isLegal),
    ).toBe(false);
    seen.lapses += 1;
  }
  /** A pick or a correction is judged against the picks that stand beside it. */
  function checkEvent(before, pool, event) {
    const changed = event.changes?.map(({ pickNo }) => pickNo - 1) ?? [];
    const sales =
      event.sales ?? event.changes?.flatMap(({ now }) => now ?? []) ?? (event.type === 'pick' ? [event] : []);
    const picks = before.picks.filter((_, index) => !changed.includes(index));
    for (const sale of sales) {
      const isKept = before.picks.some(
        ({ teamId, playerId }) => teamId === sale.teamId && playerId === sale.playerId,
      );
      if (!isKept) check({ ...before, picks }, pool, sale);
      picks.push(sale);
    }
    seen.barredLots += Number('barredIds' in event);
    return evolve(before, event);
  }

  forAnyDraft({
    atTheEnd(table) {
      table.attempt('A', 'resume');
      seen.retentions += table.playOut().rules.retentions.length;
      table.log.reduce((state, event) => checkEvent(state, table.room.pool, event), NEW_DRAFT);
    },
  });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});
