// Plain JavaScript, since it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { statSync, utimesSync } from 'node:fs';

const INSTALLED = 'node_modules/.package-lock.json';
const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const isMissing = !changedAt(INSTALLED);
// `prepare` is the last step of an install, which must not start another.
const isStale =
  process.env.npm_lifecycle_event !== 'prepare' && changedAt(INSTALLED) < changedAt('package-lock.json');

if (isMissing || isStale) {
  console.error('Installing libraries. The first time takes a few minutes, since SQLite may be compiled…');
  // A global install from a git URL hands down its own location; standard output is kept for the next command.
  const here = '--no-global --prefix=. --no-install-links';
  const { status } = spawnSync(`npm ${isMissing ? 'ci' : 'install'} ${here} --include=dev --loglevel=warn`, {
    shell: true,
    stdio: ['ignore', 2, 2],
    env: { JOBS: 'max', ...process.env },
  });
  if (status !== 0) process.exit(1);
  utimesSync(INSTALLED, new Date(), new Date());
}
