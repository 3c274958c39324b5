import { closeSync } from 'node:fs';
import { isatty } from 'node:tty';

/** Keeps this process running when the terminal or pipe that it prints to is closed. */
export function outliveConsole(): void {
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
  process.on('SIGHUP', () => undefined);
  // Node restores a terminal's settings as it exits, and aborts if that terminal has gone.
  const terminals = [0, 1, 2].filter((fd) => isatty(fd));
  process.on('exit', () => terminals.filter((fd) => !isatty(fd)).forEach((fd) => closeSync(fd)));
}
