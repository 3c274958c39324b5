import { dirname } from 'node:path';
import { cricsheetJson } from '@fcl/core/scorecard/testing/cricsheetJson';
import { matchFile } from '@fcl/server/testing/operatorFiles';
import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readMatchFiles } from './matchFiles';

const zipOf = (entries) => scratchFile('matches.zip', zipSync(entries));
const json = (options) => strToU8(JSON.stringify(cricsheetJson(options)));

test('files, folders and zips give each match once, at its latest revision and in order of play', async () => {
  const zip = zipOf({
    'README.txt': strToU8('Not a match'),
    '__MACOSX/._100001.json': strToU8('Not a match'),
    '100001.json': json({ revision: 2 }),
    'more/100002.json': json({ date: '2025-05-01' }),
  });
  const copy = matchFile({ revision: 1 }, '100001 (1).json');
  expect(await readMatchFiles([zip, dirname(copy), copy])).toMatchObject([
    { sourceId: '100002' },
    { sourceId: '100001', revision: 2 },
  ]);
  expect(await readMatchFiles([zip], { seasons: ['2025'] })).toHaveLength(1);
  await expect(readMatchFiles([zip], { seasons: ['1999'] })).rejects.toThrow('The files hold 2025 and 2026.');
});

test.each([
  [{ '100001.json': json().slice(0, 200) }, '100001.json: Not complete, valid JSON'],
  [{ '100001.yaml': strToU8('meta:') }, 'holds no .json files'],
  [{ '100001.json': new Uint8Array(6e6) }, 'larger than the limit of 5 MB'],
])('faulty zip %# is refused with its cause', async (entries, message) => {
  await expect(readMatchFiles([zipOf(entries)])).rejects.toThrow(message);
});
