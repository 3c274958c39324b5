import type { Command } from 'commander';

/** A command whose help ends with examples. */
export function addCommand(
  parent: Command,
  usage: string,
  description: string,
  ...examples: string[]
): Command {
  const command = parent.command(usage).description(description);
  const help = `\nExamples:\n${examples.map((example) => `  ${example}`).join('\n')}`;
  return examples.length > 0 ? command.addHelpText('after', help) : command;
}
