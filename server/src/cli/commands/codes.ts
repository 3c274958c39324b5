import { codesForWaiting } from '@fcl/server/accounts/signIn/hostCodes';
import { addCommand } from '@fcl/server/cli/addCommand';
import { printTable } from '@fcl/server/cli/output';
import { withContext } from '@fcl/server/cli/withContext';
import type { Command } from 'commander';

export function addCodesCommand(program: Command): void {
  addCommand(
    program,
    'codes [email]',
    'give a code to whoever is waiting at the sign-in page',
    'fcl codes',
    'fcl codes asha@example.com',
  ).action((only?: string) =>
    withContext(async (context) => {
      const codes = await codesForWaiting(context, only?.toLowerCase());
      printTable(
        codes.map(({ email, code }) => ({ Email: email, Code: code })),
        `${only ? `${only} is not` : 'Nobody is'} waiting. A friend first enters their email on the sign-in page.`,
      );
    }),
  );
}
