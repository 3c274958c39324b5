import { spawn, type SpawnOptions, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';
import { eventually } from './eventually';

// Debian keeps servers in a folder that only root has on its path.
const PATH = `${process.env.PATH}:/usr/sbin`;

/** CI installs every program, so there a missing one fails its test. */
export const needs = (program: string) => ({
  skip: !process.env.CI && spawnSync('which', [program], { env: { PATH } }).status !== 0,
});

const isListening = (port: number) =>
  new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1', () => resolve(Boolean(socket.destroy())));
    socket.on('error', () => resolve(false));
  });

/** Runs a server until the test ends, and gives a way to read what it has printed. */
export async function startProgram(
  [program, ...words]: [string, ...string[]],
  port: number,
  options: SpawnOptions = {},
) {
  const child = spawn(program, words, { ...options, env: { PATH, ...options.env } });
  const exited = once(child, 'exit');
  onTestFinished(async () => void (child.kill() && (await exited)));
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (printed += text));
  await eventually(async () => (await isListening(port)) || printed).toBe(true);
  return () => printed;
}
