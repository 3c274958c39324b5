import { type Context } from '@fcl/server/context';
import { openContext } from '@fcl/server/openContext';
import { readSettings } from '@fcl/server/settings';

/** Opens the server's database for the length of one command. */
export async function withContext<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
  const context = await openContext(readSettings(), 'command');
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}
