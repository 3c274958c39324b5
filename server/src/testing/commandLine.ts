import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

type Env = Record<string, string | undefined>;

export const FCL = ['--import', 'tsx', fileURLToPath(new URL('../cli/fcl.ts', import.meta.url))];
/** Every command starts Node and compiles the sources. */
export const SLOW = { timeout: 240_000 };

/** Runs `fcl` and gives what it printed. A failure rejects with `{ code, stdout, stderr }`. */
export const commandLine =
  (env: Env) =>
  async (...words: string[]) =>
    (await promisify(execFile)(process.execPath, [...FCL, ...words], { env })).stdout;

/** Runs `fcl serve` until the test ends. */
export async function serveCommand(env: Env) {
  const child = spawn(process.execPath, [...FCL, 'serve'], { env: { PORT: '0', ...env } });
  const exited = once(child, 'exit');
  onTestFinished(async () => void (child.kill('SIGKILL') && (await exited)));
  const printed: string[] = [];
  const port = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      createInterface(stream).on('line', (line) => {
        printed.push(line);
        const [, port] = /is at http:\/\/localhost:(\d+)/.exec(line) ?? [];
        if (port) resolve(port);
      });
    child.on('close', () => reject(new Error(printed.join('\n'))));
  });
  return { child, exited, printed, port, url: `http://127.0.0.1:${port}` };
}
