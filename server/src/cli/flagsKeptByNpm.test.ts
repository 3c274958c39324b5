import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { promisify } from 'node:util';
import { FCL, SLOW } from '@fcl/server/testing/commandLine';
import { SQUADS_CSV } from '@fcl/server/testing/operatorFiles';
import { scratchFile, scratchFolder } from '@fcl/server/testing/scratchFiles';
import { expect, test } from 'vitest';

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'when PowerShell drops the "--", a dry run stays dry and a flag with a value stops the command',
  SLOW,
  async () => {
    const [project, FCL_DATA_DIR] = [scratchFolder(), scratchFolder()];
    const fcl = `cd "${process.cwd()}" && node ${FCL.join(' ')}`;
    scratchFile('package.json', JSON.stringify({ scripts: { fcl } }), project);
    const env = { PATH: process.env.PATH, HOME: project, npm_config_update_notifier: 'false', FCL_DATA_DIR };
    const npmRun = (...words) =>
      promisify(execFile)('npm', ['run', '-s', 'fcl', ...words], { cwd: project, env });
    const importSquads = (...flags) =>
      npmRun('import', 'squads', scratchFile('squads.csv', SQUADS_CSV), ...flags);

    expect((await importSquads('--dry-run')).stdout).toContain('Devi Naidoo');
    await expect(importSquads('-t', 'ipl')).rejects.toMatchObject({
      stderr: expect.stringContaining('npm.cmd'),
    });
    expect(readdirSync(FCL_DATA_DIR)).toEqual([]);
  },
);
