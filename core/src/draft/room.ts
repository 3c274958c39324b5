import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { AnyCommand } from '@fcl/core/protocol/draftCommands';
import type { StoredInstructions } from '@fcl/core/protocol/draftInstructions';

/** The players on offer, frozen at the start. Advice is cached against it, so index a pool once. */
export interface DraftPool {
  /** Best rank first. */
  players: readonly PoolPlayer[];
  byId: ReadonlyMap<string, PoolPlayer>;
}

export const indexPool = (players: readonly PoolPlayer[]): DraftPool => ({
  players,
  byId: new Map(players.map((player) => [player.id, player])),
});

/** What the server knows of a draft beyond its public state. */
export interface RoomFacts {
  pool: DraftPool;
  /** Added to the tournament since, and yet to join the pool. */
  latePlayers?: readonly PoolPlayer[];
  /** By team id. */
  instructions: ReadonlyMap<string, StoredInstructions>;
  presentTeamIds: ReadonlySet<string>;
  /** Makes the bots repeatable. Kept from clients, who could otherwise work out what a bot will pay. */
  seed: number;
}

export interface Actor {
  /** The server takes a team's id when it plays for that team. */
  role: 'manager' | 'commissioner' | 'server';
  teamId: string | null;
}

export const SERVER: Actor = { role: 'server', teamId: null };

export interface Move<Command extends AnyCommand = AnyCommand> {
  actor: Actor;
  command: Command;
}
