import { FIGURE_NAMES } from '@fcl/core/cricket/figures';
import type { Layout, Places, PlacesOf } from '@fcl/server/imports/sheets/columns';
import { PLAYER_HEADINGS } from '@fcl/server/imports/squadLayout';

const BATTER = '(bat|batter|batters|batsman|batsmen|batswoman|striker)(name)?|batting';
const BOWLER = '(bowl|bowlers?)(name)?|bowling';
/** These mean one thing in a batting card and another in a bowling card. A second such column may be saved as "R.1". */
const RUNS = '(runs?|r)1?';
const BALLS = '(balls?|b)1?';

const HEADINGS = {
  ...PLAYER_HEADINGS,
  name: [...PLAYER_HEADINGS.name, BATTER, BOWLER, 'fielder(name)?|fielding'],
  team: [...PLAYER_HEADINGS.team, 'teaminnings|bat(ting)?team(name)?', 'bowl(ing)?team(name)?'],
  match: ['(match|game)(number|no|num|(source)?id)', 'match|game'],
  status: ['(match)?status'],
  innings: ['innings?(number|no|id)?|inns?'],
  runs: ['runs?(scored|made)|(bat|batting|batter|batsman)(runs?|r)', RUNS, 'totalruns|score'],
  ballsFaced: ['balls?(faced|played)|bf|(bat|batting)(balls|b)', BALLS],
  fours: ['(batting|noof)?(fours?|4s)(hit|scored)?'],
  sixes: ['(batting|noof)?(six(e?s|ers)?|6s)(hit|scored)?'],
  overs: ['(bowling)?overs?(bowled)?|ovs?', 'o'],
  ballsBowled: ['(legal)?(balls?|deliveries)bowled|bowl(ing)?balls|legal(balls|deliveries)'],
  runsConceded: ['(runs?)?(conceded|conceeded)|runs?(given|against)|rc|(bowl|bowling|bowler)(runs?|r)'],
  wickets: ['(bowling|total)?(wickets|wkts?)(taken)?', 'w|wicket'],
  dotBalls: ['(bowling)?dots?(balls?)?(bowled)?|0s|zeros'],
  catches: ['(total|fielding)?catch(es)?(taken)?|caught|ct'],
  keeperCatches: ['(wk|keeper|wicketkeeper|keeping)catch(es)?|ctw|caughtbehind'],
  stumpings: ['stump(ings?|ed)|st'],
  runOuts: ['(direct)?runouts?(direct)?|directro|ro'],
  runOutAssists: ['(indirect|assisted)(runouts?|ro)|runouts?(indirect|assists?|assisted)'],
  howOut: ['howout|dismissal(info|text|type|kind)?|out(desc|method|string)|modeofdismissal'],
  fielder: ['fielders?(name)?'],
  bowler: ['bowler(name)?'],
};
export type Column = keyof typeof HEADINGS;

const BATTING: Column[] = ['runs', 'ballsFaced', 'fours', 'sixes'];
const BOWLING: Column[] = ['overs', 'ballsBowled', 'runsConceded', 'wickets', 'dotBalls'];
const DISMISSAL: Column[] = ['howOut', 'fielder', 'bowler'];

export const LAYOUT: Layout<Column> = {
  headings: HEADINGS,
  missing: (has) => [
    !has('name') && !has('sourceId') && 'the player ("Player" or "Source id")',
    !FIGURE_NAMES.some(has) && 'any figure (such as "Runs" or "Wickets")',
    (has('overs') || has('ballsBowled')) && !has('runsConceded') && 'the bowlers\' runs ("Conceded")',
  ],
  settle,
};

/** What a table tells of: a batting card, a bowling card, both at once, or fielding alone. */
export function kindOf(has: (column: Column) => boolean) {
  const [bats, bowls] = [BATTING.some(has), BOWLING.some(has)];
  if (bats) return bowls ? 'both' : 'batting';
  return bowls ? 'bowling' : 'fielding';
}

function settle(places: Places<Column>, placesOf: PlacesOf): void {
  const place = (column: Column, at?: number) =>
    at === undefined ? places.delete(column) : places.set(column, at);
  const drop = (columns: Column[]) => columns.forEach((column) => places.delete(column));
  const isNamed = (spelling: string) => placesOf(spelling).includes(places.get('name') ?? -1);
  const plainRuns = placesOf(RUNS);
  const runsAt = places.get('runs');
  const spellAt = places.get('overs') ?? places.get('ballsBowled');
  const isRunsAmbiguous = plainRuns.length === 1 && runsAt === plainRuns[0] && !places.has('runsConceded');
  const isBowlingCard = isNamed(BOWLER)
    ? runsAt === undefined || isRunsAmbiguous
    : !isNamed(BATTER) &&
      spellAt !== undefined &&
      (runsAt === undefined || (isRunsAmbiguous && spellAt < runsAt));

  if (isBowlingCard) {
    if (isRunsAmbiguous) place('runsConceded', runsAt);
    if (spellAt === undefined) place('ballsBowled', placesOf(BALLS)[0]);
    place('team', [...PLAYER_HEADINGS.team, 'bowl(ing)?team(name)?'].flatMap(placesOf)[0]);
    drop([...BATTING, ...DISMISSAL]);
    return;
  }
  if (spellAt === undefined && !places.has('runsConceded') && runsAt !== undefined) {
    // A batting card's dots were faced, and its wickets are the team's.
    drop(isNamed(BATTER) ? BOWLING : ['dotBalls']);
  } else if (spellAt !== undefined) {
    // Side by side, a heading that comes twice is the bowler's where it follows the overs.
    const afterOvers = (spelling: string) => placesOf(spelling).find((at) => at > spellAt);
    const hasOwnRuns = plainRuns.length > 1 || runsAt !== plainRuns[0];
    if (hasOwnRuns && !places.has('runsConceded')) place('runsConceded', afterOvers(RUNS));
    if (runsAt === places.get('runsConceded'))
      place(
        'runs',
        plainRuns.find((at) => at !== runsAt),
      );
    place('dotBalls', afterOvers(HEADINGS.dotBalls.join('|')) ?? places.get('dotBalls'));
    for (const column of ['ballsFaced', 'fours', 'sixes'] as const) {
      const afterRuns = HEADINGS[column].flatMap(placesOf).find((at) => at > (places.get('runs') ?? 0));
      place(column, afterRuns ?? places.get(column));
    }
  }
  // Cricinfo and Cricbuzz put the dismissal beside the name, under no heading.
  if (!places.has('howOut') && isNamed(BATTER))
    place(
      'howOut',
      placesOf('|unnamed\\d+').find((at) => at === (places.get('name') ?? 0) + 1),
    );
  if (!places.has('howOut')) drop(DISMISSAL);
}
