import type { Command } from 'commander';

export function addLeagueCommands(_program: Command): void {}
