import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findPostgres } from '@fcl/server/testing/postgres';
import { findFirefox, findWebKit } from '../e2e/browsers/findBrowsers';
import { findChromium } from '../e2e/support/chromium';

interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

const reportDir = mkdtempSync(join(tmpdir(), 'fcl-reports-'));
const reportFile = join(reportDir, 'report.json');
const tally = { passed: 0, failed: 0 };
const failedSteps: string[] = [];

function step(name: string, command: string): void {
  console.log(`\n== ${name}`);
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile };
  if (spawnSync(command, { shell: true, stdio: 'inherit', env }).status !== 0) failedSteps.push(name);
  if (!existsSync(reportFile)) return;
  const report = JSON.parse(readFileSync(reportFile, 'utf8')) as Report;
  tally.passed += report.numPassedTests ?? report.stats?.expected ?? 0;
  tally.failed += report.numFailedTests ?? report.stats?.unexpected ?? 0;
  rmSync(reportFile);
}

const skips = [
  !findPostgres() && 'Skipped the server tests on PostgreSQL: it is not installed.',
  !findChromium() && 'Skipped the browser tests: Chromium was not found. Install it, or set CHROMIUM_PATH.',
  !findFirefox() && 'Skipped the draft in Firefox: it was not found. Install it, or set FIREFOX_PATH.',
  !findWebKit() &&
    'Skipped the draft in WebKit: it needs the packages webkit2gtk-driver, xvfb and libnss-wrapper.',
].filter(Boolean);

step('Lint', 'npm run -s lint');
step('Types', 'npm run -s typecheck');
step('Core and server', `vitest run --reporter=default --reporter=json --outputFile.json="${reportFile}"`);
step('App, as iOS and Android', `npm test -s -w app -- --json --outputFile="${reportFile}"`);
if (findChromium()) step('Browser', 'npm run -s e2e -- --reporter=list,json');
rmSync(reportDir, { recursive: true });

if (process.env.CI && skips.length > 0) failedSteps.push('CI allows no skips');
if (!existsSync('../shared/data'))
  skips.push('Skipped the checks against real matches: there is no ../shared/data.');
console.log(['', ...skips, `${tally.passed} passed, ${tally.failed} failed`].join('\n'));
if (failedSteps.length > 0) {
  console.log(`Failed: ${failedSteps.join('; ')}`);
  process.exitCode = 1;
}
