import type { Command } from 'commander';

export function addWaiverCommands(_program: Command): void {}
