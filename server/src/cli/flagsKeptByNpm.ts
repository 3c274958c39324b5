import type { Command, Option } from 'commander';

const optionsOf = (command: Command): Option[] => [
  ...command.options,
  ...command.commands.flatMap(optionsOf),
];

/**
 * PowerShell drops the `--` of `npm run fcl -- … --dry-run`, so npm keeps our flags and leaves them in the environment.
 * A plain flag is given back. One that takes a value has been parted from it, so the command is refused.
 */
export function flagsKeptByNpm(program: Command, env: Record<string, string | undefined>): string[] {
  if (!['fcl', 'start'].includes(env.npm_lifecycle_event ?? '')) return [];
  const wasKept = (flag = '') =>
    env[`npm_config_${flag.replace(/^-+/, '').replaceAll('-', '_')}`] !== undefined;
  const kept = optionsOf(program).filter(({ long, short }) => wasKept(long) || wasKept(short));
  const parted = kept.find((option) => !option.isBoolean());
  if (parted)
    throw new Error(
      `npm kept ${parted.long} for itself, so nothing was done. Put -- after "npm run fcl" and, in PowerShell, write npm.cmd for npm.`,
    );
  return [...new Set(kept.map((option) => String(option.long)))];
}
