import { countOf, listOf } from '@fcl/core/text/phrases';
import { DAY } from '@fcl/core/time';
import { titleOf } from '@fcl/core/tournament/title';
import { addCommand } from '@fcl/server/cli/addCommand';
import { type ImportOptions, withSheetOptions, printDryRun } from '@fcl/server/cli/dryRun';
import { progress, remark, utcText } from '@fcl/server/cli/output';
import { printAdvice } from '@fcl/server/cli/printAdvice';
import { withOwnTournament } from '@fcl/server/cli/withTournament';
import { readFixtureFile } from '@fcl/server/imports/fixtureFile';
import { importFixtures } from '@fcl/server/imports/importFixtures';
import { importPhotos } from '@fcl/server/imports/importPhotos';
import { importSquads } from '@fcl/server/imports/importSquads';
import { readSquadFile, type SquadOptions } from '@fcl/server/imports/squadFile';
import { readZone } from '@fcl/server/imports/startTimes';
import type { Command } from 'commander';

export function addListImports(group: Command): void {
  const squads = addCommand(
    group,
    'squads <file>',
    'load players from a CSV or XLSX with the columns Name and Team; Role, Overseas, Rank, Source id and Photo are optional',
    'fcl import squads squads.xlsx',
    'fcl import squads squads.csv --dry-run --json',
  )
    .option(
      '--home-country <names>',
      'reads a Nationality column as overseas or not; put commas between several',
      (names) => names.split(','),
    )
    .option('--team-columns', 'reads each column as a team, where the list does not make that plain');
  withSheetOptions(squads).action(loadSquads);
  const fixtures = addCommand(
    group,
    'fixtures <file>',
    'load matches from a CSV or XLSX with the columns Date, Home and Away; Time, Stage and Source id are optional',
    'fcl import fixtures fixtures.csv --zone Asia/Kolkata',
    'fcl import fixtures fixtures.csv --zone UTC --dry-run --json',
  ).option('--zone <zone>', "the time zone of the file's times, needed unless the file names it", readZone);
  withSheetOptions(fixtures).action(loadFixtures);
}

async function loadSquads(listPath: string, options: ImportOptions & SquadOptions): Promise<void> {
  const { rows, reading, notes } = await readSquadFile(listPath, options);
  remark(reading, ...notes);
  if (options.dryRun)
    return printDryRun(
      options,
      rows.map(({ name, team, role, origin }) => ({ name, team, role, ...(origin && { origin }) })),
    );
  return withOwnTournament(options, async (context, tournament) => {
    const { added, teamCount, changes, unlisted, photos } = await importSquads(context, tournament.id, rows);
    console.log(
      `${titleOf(tournament)}: read ${countOf(rows.length, 'player')} of ${countOf(teamCount, 'team')}; ${added} new.`,
    );
    for (const change of changes) console.log(`  ${change}`);
    if (unlisted.length > 0)
      console.log(`Not in this list, and kept until "fcl player remove": ${listOf(unlisted)}.`);
    const failures = await importPhotos(context, tournament.id, {
      photos,
      listPath,
      onProgress: progress('Copying photos'),
    });
    remark(...failures);
    if (photos.length > 0)
      console.log(`Copied ${photos.length - failures.length} of ${countOf(photos.length, 'photo')}.`);
    await printAdvice(context, tournament.id);
  });
}

const seasonOf = (options: ImportOptions) => withOwnTournament(options, async (_, { season }) => season);

async function loadFixtures(path: string, options: ImportOptions & { zone?: string }): Promise<void> {
  const { rows, reading, notes } = await readFixtureFile(path, {
    ...options,
    season: () => seasonOf(options),
  });
  remark(reading, ...notes);
  if (options.dryRun) {
    const read = rows.map(({ home, away, startAt }) => ({
      home,
      away,
      startAt: new Date(startAt).toISOString(),
    }));
    return printDryRun(options, read);
  }
  return withOwnTournament(options, async (context, tournament) => {
    const { added, changed, moved, unlisted } = await importFixtures(context, tournament.id, rows);
    console.log(
      `${titleOf(tournament)}: read ${countOf(rows.length, 'fixture')}; ${added} new, ${changed} changed.`,
    );
    for (const { number, pairing, from, to } of moved)
      console.log(`  Match ${number}, ${pairing}, moves from ${utcText(from)} to ${utcText(to)}.`);
    if (moved.some(({ from }) => rows.every(({ startAt }) => from + DAY < startAt)))
      console.log('If this list is only the rest of the season, import the whole list to undo the move.');
    if (unlisted.length > 0)
      console.log(
        `Not in this list, and kept until "fcl match abandon": match ${listOf(unlisted.map(String))}.`,
      );
    await printAdvice(context, tournament.id);
  });
}
