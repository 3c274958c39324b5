import { latePlayersMove, seatMove } from '@fcl/core/autoplay/leagueMoves';
import { playOut } from '@fcl/core/autoplay/playOut';
import { latePlayers } from '@fcl/core/draft/latePlayers';
import { indexPool } from '@fcl/core/draft/room';
import { teamOnClock } from '@fcl/core/draft/teams';

const isAuction = ({ state }) => state.rules.draftType === 'auction';

const saleFrom = (table, { teamId, playerId, amount }, snakeTeamId = table.state.turnTeamId) =>
  isAuction(table)
    ? { teamId, playerId, price: Math.ceil(amount / 3), viaRtm: amount % 4 === 0 }
    : { teamId: snakeTeamId, playerId, price: null, viaRtm: false };

const whilePaused = (act) => (table, details) => {
  table.attempt('A', 'pause');
  act(table, details);
  table.attempt('A', 'resume');
};

const whileCalled = (act) =>
  whilePaused((table, details) => {
    table.attempt('A', 'call');
    act(table, details);
  });

const correcting = (change) =>
  whilePaused((table, details) => {
    const pickNo = (details.amount % table.state.picks.length) + 1;
    const was = table.state.picks[pickNo - 1];
    if (!was) return;
    const { turnTeamId: _, ...terms } = was;
    table.attempt('A', 'correct', { pickNo, sale: change(terms, saleFrom(table, details, was.teamId)) });
  });

function changeSeat(table, { teamId, amount, on }) {
  const move = seatMove(table.state, [{ id: teamId, userId: amount % 2 ? 'someone' : null, isInCare: on }]);
  if (move && teamId !== 'A') table.submit(move);
}

function playForTeam(table, { teamId, playerId, amount }) {
  const { lot, turn } = table.state;
  const turnType = isAuction(table) ? 'nominate' : 'pick';
  const types = lot ? (lot.rtm ? ['match', 'raise', 'decline'] : ['bid', 'pass']) : [turnType];
  const play = { type: types[amount % types.length], turn, playerId, amount };
  table.attempt('A', 'playFor', { teamId: teamOnClock(table.state) ?? teamId, play });
}

function addLatePlayer(table, { playerId }) {
  const { pool } = table.room;
  const late = latePlayers(pool, [{ ...pool.byId.get(playerId), id: `late-${playerId}` }]);
  const room = { ...table.room, latePlayers: late };
  const move = latePlayersMove(table.state, room);
  if (!move) return;
  table.room = room;
  table.submit(move);
  table.room = { ...room, pool: indexPool([...pool.players, ...late]), latePlayers: [] };
}

const finish = whilePaused((table, { amount }) => {
  // Seldom, since nothing much can follow it.
  if (table.state.status !== 'paused' || amount % 5 > 0) return;
  table.send('A', 'addPicks', { source: 'finish', sales: [...playOut(table.state, table.room)].flat() });
});

/** What a commissioner may do on the night, rightly or wrongly, from a random team, player, amount and flag. */
export const NIGHT_ACTS = [
  changeSeat,
  playForTeam,
  whileCalled((table, details) => table.attempt('A', 'record', { sale: saleFrom(table, details) })),
  whileCalled((table, details) => {
    const sales = [details, { ...details, playerId: `p${details.amount % 16}` }].map((each) =>
      saleFrom(table, each),
    );
    table.attempt('A', 'addPicks', { source: 'paste', sales });
  }),
  correcting((was, { playerId }) => ({ ...was, playerId })),
  correcting((was, sale) => ({ ...sale, playerId: was.playerId })),
  correcting(() => null),
  addLatePlayer,
  finish,
];
