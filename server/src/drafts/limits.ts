import type { Refusal } from '@fcl/core/refusal';

// A log is replayed whole when its room is loaded, so nobody may lengthen one without end.
// Ten bids on every lot of the largest auction would be 3,000 commands.
export const MOST_COMMANDS_FROM_A_TEAM = 20_000;
const MOST_EVENTS_IN_A_MOCK = 50_000;
const MOST_TURNS = 20_000;

export const tooManyCommandsRefusal = (commandsObeyed: number): Refusal | null =>
  commandsObeyed < MOST_COMMANDS_FROM_A_TEAM
    ? null
    : {
        code: 'tooManyCommands',
        message: `A team can act at most ${MOST_COMMANDS_FROM_A_TEAM} times in one draft.`,
      };

export const mockTooLongRefusal = (events: number): Refusal | null =>
  events < MOST_EVENTS_IN_A_MOCK
    ? null
    : { code: 'mockTooLong', message: 'This mock has been replayed too many times. Start a new one.' };

/** A paste or a finish is one command, but makes up to 300 turns. */
export const tooManyTurnsRefusal = (turn: number): Refusal | null =>
  turn < MOST_TURNS
    ? null
    : { code: 'tooManyTurns', message: `A draft can have at most ${MOST_TURNS} turns.` };
