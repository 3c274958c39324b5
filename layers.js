import { readdirSync } from 'node:fs';

/** Lowest first. A part imports only from the rows above its own in this list; tests may import anything. */
const LAYERS = {
  'core/src': [
    ['groupBy.ts', 'random.ts', 'refusal.ts', 'statistics.ts', 'time.ts'],
    ['text', 'cricket'],
    ['protocol'],
    ['tournament', 'market'],
    ['scorecard', 'rosters'],
    ['scoring', 'waivers', 'trades'],
    ['draft'],
    ['bots', 'league'],
    ['autoplay'],
    ['mocks'],
  ],
  'server/src': [
    ['defaultRoutes.ts', 'log.ts'],
    [
      'clock.ts',
      'errorMessages.ts',
      'giveWay.ts',
      'notifier.ts',
      'packageFiles.ts',
      'refused.ts',
      'settings.ts',
    ],
    ['chores.ts', 'findById.ts', 'lanAddresses.ts', 'db'],
    ['signals', 'backup'],
    ['context.ts'],
    ['sessions', 'tournaments', 'leagues'],
    ['http', 'connections', 'fixtures', 'rosters'],
    ['feed'],
    ['scoring', 'market'],
    ['operator', 'setup', 'waivers', 'trades'],
    ['phases', 'imports'],
    ['dueWork'],
    ['accounts', 'drafts', 'follow', 'practice'],
    ['mocks', 'recap', 'socket', 'catchUp.ts'],
    ['routes', 'hosting', 'addChores.ts'],
    ['server.ts', 'openContext.ts'],
    ['cli'],
  ],
  'server/src/drafts': [
    ['log', 'activity.ts', 'bigScreen.ts', 'limits.ts', 'playAhead.ts', 'seating.ts', 'signals.ts'],
    ['pools.ts'],
    ['followInLeague.ts', 'instructions.ts', 'latePlayers.ts', 'mockDrafts.ts'],
    ['room'],
    ['cluster', 'describeRoom.ts', 'describeForSpectators.ts'],
    ['rooms.ts'],
    ['addPicks.ts'],
  ],
};

/** The layers as zones for `import/no-restricted-paths`. */
export const zones = Object.entries(LAYERS).flatMap(([root, rows]) => {
  const unplaced = readdirSync(new URL(root, import.meta.url)).filter(
    (name) => !/^\.|^(testing|access)$|\.test\.ts$/.test(name) && !rows.flat().includes(name),
  );
  if (unplaced.length > 0) throw new Error(`Give ${root}/${unplaced[0]} a place in layers.js.`);

  return rows.flatMap((row, level) =>
    row.flatMap((part) => {
      const notBelow = rows.slice(level).flat();
      return notBelow
        .filter((other) => other !== part)
        .map((other) => ({
          target: `${root}/${part}`,
          from: `${root}/${other}`,
          message: `${part} may import only from lower layers: see layers.js.`,
        }));
    }),
  );
});
