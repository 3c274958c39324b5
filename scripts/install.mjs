// Plain JavaScript, since it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const installedAt = changedAt('node_modules/.package-lock.json');

if (installedAt < changedAt('package-lock.json')) {
  console.error('Installing libraries. The first time takes a few minutes, since SQLite may be compiled…');
  // Standard output is kept for the command that follows.
  const { status } = spawnSync(`npm ${installedAt ? 'install' : 'ci'} --include=dev --loglevel=warn`, {
    shell: true,
    stdio: ['ignore', 2, 2],
    env: { JOBS: 'max', ...process.env },
  });
  process.exitCode = status ?? 1;
}
