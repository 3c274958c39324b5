import type { Command } from 'commander';

export function addTournamentCommands(_program: Command): void {}
