import { readdirSync, readFileSync } from 'node:fs';
import { emptyCup } from '@fcl/server/testing/operatorFiles';
import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { test } from '@fcl/server/testing/serverTest';
import { hasSharedData, sharedData } from '@fcl/server/testing/sharedData';
import { unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import { checkSource } from './checkSources';
import { addSource } from './sources';

test.skipIf(!hasSharedData)(
  'of eight real archives in one zip, IPL 2026 takes its own 72 matches',
  { timeout: 120_000 },
  async ({ server }) => {
    const unzip = (name) => unzipSync(readFileSync(sharedData(`cricsheet/${name}`)));
    const everything = Object.assign({}, ...readdirSync(sharedData('cricsheet')).map(unzip));
    const cup = await emptyCup(server, 'IPL');
    await cup.importSquads(sharedData('operator-files/ipl-2026-squads.csv'));
    await cup.importFixtures(sharedData('operator-files/ipl-2026-fixtures-utc.csv'));

    const source = await addSource(
      server.context,
      cup.id,
      scratchFile('all.zip', zipSync(everything, { level: 0 })),
    );
    expect(await checkSource(server.context, source)).toMatchObject({ error: null });
    const recorded = (await cup.matches()).map(({ sourceId }) => `${sourceId}.json`);
    expect(recorded.sort()).toEqual(Object.keys(unzip('ipl-2026.zip')).sort());
  },
);
