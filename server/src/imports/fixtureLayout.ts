import type { Layout } from './sheets/columns';
import { ZONE_NAMES } from './startTimes';

const ZONE = `(in)?(${ZONE_NAMES}|local)?`;
const HEADINGS = {
  home: [
    'home(team|side)?name|(team|side)(a|1|one)name',
    'home(team|side)?',
    '(team|side)(a|1|one)|hosts?|(1st|first)team',
  ],
  away: [
    'away(team|side)?name|(team|side)(b|2|two)name',
    'away(team|side)?',
    '(team|side)(b|2|two)|visit(ors?|ingteam)|opponents?|opposition|(2nd|second)team',
  ],
  pairing: [
    'fixtures?|teams|matchup|match(details|name|title|between|cent(er|re))',
    'match(es)?|game',
    'title|subject|summary',
  ],
  date: [`(match|start|day(and)?)?date((and)?(time|day))?${ZONE}`, `starts?(at)?${ZONE}|when`],
  time: [`(match|start|local)?time${ZONE}`, `starts?${ZONE}|${ZONE_NAMES}`, 'time(?!zone|stamp)[a-z]+'],
  zone: ['(time)?zone'],
  stage: ['stage', 'round(number|no)?', 'phase|match(type|desc(ription)?)'],
  label: ['(match|game)(number|no)', 'match|game|no'],
  sourceId: ['(match)?sourceid|cricsheet(id)?'],
};
export type Column = keyof typeof HEADINGS;

export const LAYOUT: Layout<Column> = {
  headings: HEADINGS,
  missing: (has) => [
    !has('date') && 'the date ("Date")',
    !has('pairing') &&
      !(has('home') && has('away')) &&
      'the two teams ("Home" and "Away", or "Match" as in "CSK v MI")',
  ],
  settle(places, placesOf) {
    const [team] = placesOf('team');
    if (places.has('away') && !places.has('home') && team !== undefined) places.set('home', team);
    if (places.has('home') && places.has('away')) places.delete('pairing');
  },
};
