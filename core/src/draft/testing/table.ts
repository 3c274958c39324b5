import { nextMove } from '@fcl/core/autoplay/nextMove';
import { decide } from '@fcl/core/draft/decide';
import { evolve } from '@fcl/core/draft/evolve';
import { instructionsAfter, reviseInstructions } from '@fcl/core/draft/instructions';
import { NEW_DRAFT } from '@fcl/core/draft/lobby';
import { SERVER } from '@fcl/core/draft/room';
import { findTeam } from '@fcl/core/draft/teams';
import { NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import { rankedPool } from './pools';

const POOL = rankedPool(80);

/** A room without a server. Teams are A, B, C… in slot order, and A is the commissioner's. */
class Table {
  state = NEW_DRAFT;
  log = [];
  now = 1_000_000;

  constructor({
    teams = 'ABCD',
    bots = '',
    loyalties = {},
    pool = POOL,
    seed = 1,
    isMock = false,
    ...rules
  }) {
    const seats = [...teams].map((id) => ({
      id,
      isBot: bots.includes(id),
      loyalRealTeamId: loyalties[id] ?? null,
    }));
    const presentTeamIds = new Set([...teams].filter((id) => !bots.includes(id)));
    this.room = { pool, seed, presentTeamIds, instructions: new Map() };
    this.setup = {
      rules: { ...NEW_DRAFT.rules, rosterSize: 5, rtmCards: 2, ...rules },
      seats,
      isMock,
    };
    this.server({ type: 'begin', setup: this.setup });
  }

  /** Gives the events, or the refusal. */
  submit(move) {
    const decision = decide(this.state, move, this.now, this.room);
    if (decision.kind === 'refused') return decision.refusal;
    for (const [teamId, stored] of this.room.instructions)
      this.room.instructions.set(teamId, instructionsAfter(stored, teamId, move, this.state));
    this.state = decision.events.reduce(evolve, this.state);
    this.log.push(...decision.events);
    return decision.events;
  }

  server = (command) => this.submit({ actor: SERVER, command });

  /** Sends a command for the current turn, unless it names another. */
  attempt = (teamId, type, details = {}) =>
    this.submit({
      actor: { role: teamId === 'A' ? 'commissioner' : 'manager', teamId },
      command: { type, turn: this.state.turn, ...details },
    });

  send = (teamId, type, details = {}) => accepted(this.attempt(teamId, type, details));

  instruct(teamId, { queue = [], ceilings = {}, matchLimits = {}, raiseTo = undefined }) {
    const limits = (amounts) => Object.entries(amounts).map(([playerId, amount]) => ({ playerId, amount }));
    const { instructions, pool } = this.room;
    const wanted = {
      queue,
      ceilings: limits(ceilings).map((ceiling) => ({ ...ceiling, raiseTo })),
      matchLimits: limits(matchLimits),
    };
    instructions.set(
      teamId,
      reviseInstructions(instructions.get(teamId) ?? NO_INSTRUCTIONS, wanted, pool, ++this.now),
    );
  }

  /** Moves time on to the server's next move, and makes it. */
  step() {
    const move = nextMove(this.state, this.room);
    this.now = Math.max(this.now, move.at);
    return accepted(this.submit(move));
  }

  wait(ms) {
    const until = this.now + ms;
    while ((nextMove(this.state, this.room)?.at ?? Infinity) <= until) this.step();
    this.now = until;
  }

  playOut() {
    while (nextMove(this.state, this.room)) this.step();
    return this.state;
  }

  /** Takes a lot as far as the hammer, with this team leading at this price. */
  hammerAt(teamId, playerId, amount) {
    const nominatorId = this.state.turnTeamId;
    this.send(nominatorId, 'nominate', { playerId, amount: nominatorId === teamId ? amount : 1 });
    if (nominatorId !== teamId) this.send(teamId, 'bid', { amount });
    if (this.state.lot && !this.state.lot.rtm) this.step();
  }

  team = (teamId) => findTeam(this.state, teamId);

  get lastPick() {
    return this.state.picks.at(-1);
  }

  get msLeft() {
    return this.state.pause?.remainingMs ?? this.state.clock.deadlineAt - this.now;
  }
}

function accepted(decision) {
  if (!Array.isArray(decision)) throw new Error(`Refused: ${decision.message}`);
  return decision;
}

export const snake = (options = {}) => new Table({ draftType: 'snake', ...options });
export const auction = (options = {}) => new Table({ draftType: 'auction', ...options });

/** An auction in which A has just nominated p1, who plays for T, at 1. */
export function openLot(options = {}) {
  const table = auction(options);
  table.send('A', 'nominate', { playerId: 'p1', amount: 1 });
  return table;
}

/** Pauses a draft, and has the commissioner record its picks from here on. */
export function called(table) {
  table.send('A', 'pause');
  table.send('A', 'call');
  return table;
}
