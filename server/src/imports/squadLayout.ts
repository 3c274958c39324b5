import type { Layout } from './sheets/columns';

export const PLAYER_HEADINGS = {
  name: ['players?(full)?name|nameof(the)?player', 'fullname', 'players?|cricketer', 'names?'],
  team: [
    '(team|franchise|squad|club)(name)?',
    'sold(to|team)|(bought|purchased|retained|won)by|(winning|buying|new)(team|franchise)|buyer',
    '(ipl|current|national|players?)(team|franchise)(name)?|side|teams',
    'country|nation',
  ],
  // A bare "id" is nearly always a row number or another site's.
  sourceId: ['(player)?sourceid|cricsheet(id)?', 'identifier'],
};
/** Marks that lists put after a name: captain, keeper, Right to Match, overseas, not out. */
export const NAME_MARKS = /\s*(\((v?c|wk|w|capt(ain)?|rtm|[\s,/&.+])+\)|[*†✈]\ufe0f?)/giu;

/** "2026 Team" may be the side that a player has joined, or the one that let them go. */
const TEAM_OF_YEAR = '(ipl)?20\\d\\d(ipl)?(team|franchise)|(ipl)?(team|franchise)(in)?20\\d\\d';

const HEADINGS = {
  ...PLAYER_HEADINGS,
  team: [...PLAYER_HEADINGS.team, TEAM_OF_YEAR],
  firstName: ['firstname|givenname|forename'],
  lastName: ['lastname|surname|familyname'],
  teamCode: ['(short|team)code|(team)?abbr(eviation)?'],
  role: [
    '(playing|player|primary|main)?roles?',
    'special(i?ty|ism|i[sz]ation)|(primary)?skills?(et)?|designation|discipline',
    '(ipl)?role20\\d\\d|20\\d\\d(playing)?role',
    'position|(player)?type',
    '(player)?(category|class)',
  ],
  overseas: [
    '(is)?(overseas|foreign)(player|status)?|(indian|domestic|local)(or)?(overseas|foreign)|overseas(or)?indian',
    '(player)?origin',
    'nationality|country|nation',
  ],
  rank: ['(player|draft|overall)?rank(ing|no)?'],
  photo: ['(player)?(photo|image|picture|headshot)(url|link|file|path)?'],
};
export type Column = keyof typeof HEADINGS;

export const nameOf = ({ cells }: { cells: Record<Column, string> }) =>
  cells.name || `${cells.firstName} ${cells.lastName}`.trim();

export const LAYOUT: Layout<Column> = {
  headings: HEADINGS,
  missing: (has) => [
    !has('name') && !(has('firstName') && has('lastName')) && 'the player ("Name" or "Player")',
    !has('team') && !has('teamCode') && 'the team ("Team", "Franchise" or "Country")',
  ],
  settle(places, placesOf) {
    const rivals = [...placesOf(TEAM_OF_YEAR), ...placesOf('country|nation').slice(0, 1)];
    if (rivals.length > 1 && rivals.includes(places.get('team') ?? -1)) places.delete('team');
    // A side of countries has nobody from overseas.
    if (places.get('overseas') === places.get('team')) places.delete('overseas');
  },
};
